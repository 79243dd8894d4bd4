import { useTranslation } from "react-i18next";

import { useNumberEntry } from "../../hooks/useNumberEntry";
import { Dialog } from "../Dialog";
import { Keypad } from "../Keypad";
import { NumberField } from "../NumberField";

const RANGES = { base: { min: 1, max: 999 } };

/** Asks for a factor that has no tile. */
export function TypedFactorDialog({ onSubmit, onCancel }) {
  const { t } = useTranslation("fractions");
  const { fields, values, pressKey } = useNumberEntry(RANGES);

  function handleSubmit() {
    if (values !== null) onSubmit(values.base);
  }

  const actions = [
    { label: t("common:actions.cancel"), onPress: onCancel },
    { label: t("pad.add"), tone: "green", disabled: values === null, onPress: handleSubmit },
  ];

  return (
    <Dialog title={t("pad.other")} actions={actions} maxWidth={420} onDismiss={onCancel}>
      <NumberField {...fields.base} label={t("pad.factor")} onSubmit={handleSubmit} />
      <Keypad onKeyPress={pressKey} />
    </Dialog>
  );
}
