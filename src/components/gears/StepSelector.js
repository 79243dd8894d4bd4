import { useTranslation } from "react-i18next";

import { useLayout } from "../../hooks/useLayout";
import { SegmentedControl } from "../SegmentedControl";

const STEPS = [1, 2, 3];

/** Any step can be opened, so that a whole class can go to the challenge. `step` is `null` on the summary. */
export function StepSelector({ step, onChange }) {
  const { t } = useTranslation("gears");
  const { isWide } = useLayout();
  const options = STEPS.map((value) => ({
    value,
    label: t(`${isWide ? "steps" : "shortSteps"}.${value}`),
  }));

  return (
    <SegmentedControl
      label={t("steps.label")}
      options={options}
      value={step}
      onChange={(value) => value !== step && onChange(value)}
    />
  );
}
