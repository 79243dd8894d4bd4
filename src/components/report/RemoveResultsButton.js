import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useToast } from "react-native-toast-notifications";
import { useDispatch } from "react-redux";

import { sessionResultsRemoved } from "../../context/pupilResultsSlice";
import { dispatchAndSave } from "../../context/storageStatusSlice";
import { Button } from "../Button";
import { ConfirmDialog } from "../ConfirmDialog";

/** Removes all of a session's results after a confirmation, to undo a wrong import. */
export function RemoveResultsButton({ sessionId }) {
  const { t } = useTranslation("report");
  const dispatch = useDispatch();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    const removal = dispatchAndSave(sessionResultsRemoved(sessionId), ["pupilResults"]);
    if (await dispatch(removal)) toast.show(t("removeAll.done"));
  }

  return (
    <>
      <Button
        label={t("removeAll.action")}
        icon="close-circle-outline"
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("removeAll.title")}
          message={t("removeAll.message")}
          confirmLabel={t("actions.remove")}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: "auto" } });
