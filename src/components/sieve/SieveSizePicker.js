import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SIEVE_SIZES } from "../../domain/sieve/sieve";
import { ConfirmDialog } from "../ConfirmDialog";
import { SegmentedControl } from "../SegmentedControl";

/** Calls `onChange` with another size, after a confirmation if `isInProgress`. */
export function SieveSizePicker({ size, isInProgress, onChange, style }) {
  const { t } = useTranslation("sieve");
  const [pendingSize, setPendingSize] = useState(null);

  function handleSelect(newSize) {
    if (newSize === size) return;
    if (isInProgress) setPendingSize(newSize);
    else onChange(newSize);
  }

  function handleConfirm() {
    setPendingSize(null);
    onChange(pendingSize);
  }

  return (
    <>
      <SegmentedControl
        label={t("size.label")}
        options={SIEVE_SIZES.map((value) => ({ value, label: t("size.option", { value }) }))}
        value={size}
        onChange={handleSelect}
        style={style}
      />
      {pendingSize !== null && (
        <ConfirmDialog
          title={t("size.confirmTitle", { value: pendingSize })}
          message={t("size.confirmMessage")}
          confirmLabel={t("size.confirm")}
          onConfirm={handleConfirm}
          onCancel={() => setPendingSize(null)}
        />
      )}
    </>
  );
}
