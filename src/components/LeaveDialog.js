import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";

/** The confirmation for `guard`, the result of `useLeaveGuard`. Its default text is for games. */
export function LeaveDialog({ guard, title, message }) {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;

  return (
    <ConfirmDialog
      title={title ?? t("leaveGame.title")}
      message={message ?? t("leaveGame.message")}
      cancelLabel={t("actions.continue")}
      confirmLabel={t("actions.quit")}
      onCancel={guard.cancelLeave}
      onConfirm={guard.confirmLeave}
    />
  );
}
