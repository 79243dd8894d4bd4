import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { useToast } from "react-native-toast-notifications";
import { useDispatch } from "react-redux";

import { pupilResultRemoved } from "../../context/pupilResultsSlice";
import { dispatchAndSave } from "../../context/storageStatusSlice";
import { Dialog } from "../Dialog";
import { PupilDetails } from "./PupilDetails";

const DETAILS_WIDTH = 720;

/** One pupil's details. The same Dialog confirms their removal, since iOS shows one modal at a time. */
export function PupilDialog({ result, questions, report, onClose }) {
  const { t } = useTranslation("report");
  const dispatch = useDispatch();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = <Text testID="user-text">{result.pupilLabel}</Text>;

  async function handleRemove() {
    onClose();
    const removal = dispatchAndSave(pupilResultRemoved(result.id), ["pupilResults"]);
    if (await dispatch(removal)) toast.show(t("removePupil.done"));
  }

  function handleCancel() {
    setIsConfirming(false);
  }

  if (isConfirming) {
    const actions = [
      { label: t("common:actions.cancel"), onPress: handleCancel },
      { label: t("actions.remove"), tone: "red", onPress: handleRemove },
    ];
    const message = t("removePupil.message");
    return <Dialog title={title} message={message} actions={actions} onDismiss={handleCancel} />;
  }

  const actions = [
    { label: t("removePupil.action"), onPress: () => setIsConfirming(true) },
    { label: t("common:actions.close"), tone: "green", onPress: onClose },
  ];
  return (
    <Dialog title={title} actions={actions} maxWidth={DETAILS_WIDTH} onDismiss={onClose}>
      <PupilDetails result={result} questions={questions} report={report} />
    </Dialog>
  );
}
