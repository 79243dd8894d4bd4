import { useTranslation } from "react-i18next";

import { useHasElapsed } from "../../hooks/useHasElapsed";
import { Button } from "../Button";

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Replaces the Check button. It starts disabled, so that a double tap cannot skip the feedback. */
export function ContinueButton({ onPress }) {
  const { t } = useTranslation();
  const isEnabled = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);

  return (
    <Button
      label={t("actions.continue")}
      icon="arrow-forward"
      tone="green"
      disabled={!isEnabled}
      onPress={onPress}
    />
  );
}
