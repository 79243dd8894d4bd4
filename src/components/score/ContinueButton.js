import { useTranslation } from "react-i18next";

import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { Button } from "../Button";

/** Replaces a CheckButton, on which a double tap must not skip the feedback. `label` is optional. */
export function ContinueButton({ label, onPress }) {
  const { t } = useTranslation();
  const handlePress = useDoubleTapGuard(onPress);

  return (
    <Button
      label={label ?? t("actions.continue")}
      icon="arrow-forward"
      tone="green"
      onPress={handlePress}
    />
  );
}
