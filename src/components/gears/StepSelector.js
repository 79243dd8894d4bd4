import { useTranslation } from "react-i18next";

import { useLayout } from "../../hooks/useLayout";
import { SegmentedControl } from "../SegmentedControl";

const STEPS = [1, 2, 3];

/** A step can be opened once the previous one is completed. `step` is `null` on the summary. */
export function StepSelector({ step, completedStepCount, onChange }) {
  const { t } = useTranslation("gears");
  const { isWide } = useLayout();
  const options = STEPS.map((value) => ({
    value,
    label: t(`${isWide ? "steps" : "shortSteps"}.${value}`),
    disabled: value > completedStepCount + 1,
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
