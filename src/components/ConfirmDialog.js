import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";

/** A Dialog with Cancel and one confirming action, destructive by default. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  tone = "red",
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const actions = [
    { label: cancelLabel ?? t("actions.cancel"), onPress: onCancel },
    { label: confirmLabel, tone, onPress: onConfirm },
  ];
  return <Dialog actions={actions} onDismiss={onCancel} {...dialogProps} />;
}
