import { useTranslation } from "react-i18next";

import { useLayout } from "../../hooks/useLayout";
import { ScreenHeader } from "../ScreenHeader";

export function ToolHeader({ toolId, children }) {
  const { t } = useTranslation("toolbox");
  const { isWide } = useLayout();

  return (
    <ScreenHeader title={t(`${toolId}.title`)} subtitle={isWide && t(`${toolId}.subtitle`)}>
      {children}
    </ScreenHeader>
  );
}
