import { useTranslation } from "react-i18next";

import { SIEVE_SIZES } from "../../domain/sieve/sieve";
import { SegmentedControl } from "../SegmentedControl";

export function SieveSizePicker({ size, onChange }) {
  const { t } = useTranslation("sieve");
  const options = SIEVE_SIZES.map((value) => ({ value, label: t("size.option", { value }) }));

  return (
    <SegmentedControl label={t("size.label")} options={options} value={size} onChange={onChange} />
  );
}
