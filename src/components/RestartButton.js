import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

/** The header button of an activity that calls `onRestart` after a confirmation. */
export function RestartButton({ onRestart }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onRestart();
  }

  return (
    <>
      <Button
        isIconOnly
        icon="refresh"
        label={t("actions.restart")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("restartActivity.title")}
          message={t("restartActivity.message")}
          confirmLabel={t("actions.restart")}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
