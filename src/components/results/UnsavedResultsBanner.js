import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToast } from "react-native-toast-notifications";
import { useDispatch, useSelector, useStore } from "react-redux";

import { retryFailedWrites, selectIsUnsaved } from "../../context/storageStatusSlice";
import { spacing } from "../../helpers/theme";
import { Button } from "../Button";
import { Feedback } from "../Feedback";

const selectAreResultsUnsaved = (state) => selectIsUnsaved(state, "pupilResults");

/** Offers to retry while the last write of pupil results has failed; otherwise renders nothing. */
export function UnsavedResultsBanner() {
  const { t } = useTranslation("resultsFile");
  const toast = useToast();
  const store = useStore();
  const dispatch = useDispatch();
  const isUnsaved = useSelector(selectAreResultsUnsaved);
  if (!isUnsaved) return null;

  async function handleRetry() {
    await dispatch(retryFailedWrites());
    if (selectAreResultsUnsaved(store.getState())) {
      toast.show(t("unsaved.retryFailed"), { type: "danger" });
    } else {
      toast.show(t("unsaved.retrySucceeded"));
    }
  }

  return (
    <View style={styles.banner}>
      <Feedback
        kind="warning"
        title={t("unsaved.title")}
        message={t("unsaved.message")}
        style={styles.message}
      />
      <Button
        label={t("common:actions.retry")}
        icon="refresh"
        tone="yellow"
        onPress={handleRetry}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  message: { flexGrow: 12, flexShrink: 1, flexBasis: 320 },
  button: { flexGrow: 1 },
});
