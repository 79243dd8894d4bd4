import { useTranslation } from "react-i18next";

import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { ScreenHeader } from "../ScreenHeader";

/** The header of a game. It has a Rules button if `onShowRules` is given. */
export function JuniperHeader({ mode, gridSize, onShowRules }) {
  const { t } = useTranslation("juniper");
  const { isWide } = useLayout();

  return (
    <ScreenHeader
      navigation="close"
      title={t("title")}
      subtitle={t("settingsSummary", { mode: t(`modes.${mode}`), gridSize })}
    >
      {onShowRules && (
        <Button
          label={t("common:setup.rules")}
          icon="book-outline"
          isIconOnly={!isWide}
          onPress={onShowRules}
        />
      )}
    </ScreenHeader>
  );
}
