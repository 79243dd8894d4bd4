import { useTranslation } from "react-i18next";

import { Button } from "../Button";

export function CheckButton({ tone = "green", disabled, onPress }) {
  const { t } = useTranslation();
  const label = t("actions.validate");
  return (
    <Button label={label} icon="checkmark" tone={tone} disabled={disabled} onPress={onPress} />
  );
}
