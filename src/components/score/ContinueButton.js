import { useTranslation } from "react-i18next";

import { GuardedButton } from "../GuardedButton";

/** Replaces a CheckButton, on which a double tap must not skip the feedback. `label` is optional. */
export function ContinueButton({ label, onPress }) {
  const { t } = useTranslation();

  return (
    <GuardedButton
      label={label ?? t("actions.continue")}
      icon="arrow-forward"
      tone="green"
      onPress={onPress}
    />
  );
}
