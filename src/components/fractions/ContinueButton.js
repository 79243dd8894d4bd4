import { useTranslation } from "react-i18next";

import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { Button } from "../Button";

/** Appears in the position of the Check button; a double tap on that must not skip the feedback. */
export function ContinueButton({ onPress }) {
  const { t } = useTranslation();
  const handlePress = useDoubleTapGuard(onPress);

  return (
    <Button label={t("actions.continue")} icon="arrow-forward" tone="green" onPress={handlePress} />
  );
}
