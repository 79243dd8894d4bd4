import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "react-native-toast-notifications";
import { useStore } from "react-redux";

import { deleteQuiz } from "../../context/deleteQuiz";
import { selectSession } from "../../context/quizSessionsSlice";
import { useFormat } from "../../hooks/useFormat";
import { AppText } from "../AppText";
import { ConfirmDialog } from "../ConfirmDialog";
import { Feedback } from "../Feedback";

/**
 * Confirms, then deletes `session` and its results. `onDeleted` is called once the session has left
 * the store. If a storage failure stops the deletion before that, the dialog stays open and says so.
 */
export function DeleteQuizDialog({ session, onCancel, onDeleted }) {
  const { t } = useTranslation("quiz");
  const { formatDate } = useFormat();
  const store = useStore();
  const toast = useToast();
  const [hasFailed, setHasFailed] = useState(false);

  async function handleConfirm() {
    const isStored = await store.dispatch(deleteQuiz(session.id));
    if (selectSession(store.getState(), session.id)) {
      setHasFailed(true);
      return;
    }
    if (isStored) toast.show(t("deletion.done"));
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={t("deletion.title")}
      message={t("deletion.message")}
      confirmLabel={t("common:actions.delete")}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <AppText weight="extraBold" testID="user-text">
        {`${session.classLabel} · ${formatDate(session.createdAt)}`}
      </AppText>
      {hasFailed && <Feedback kind="incorrect" message={t("deletion.failed")} />}
    </ConfirmDialog>
  );
}
