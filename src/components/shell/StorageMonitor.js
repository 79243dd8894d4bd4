import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useToast } from "react-native-toast-notifications";
import { useDispatch, useSelector } from "react-redux";

import { retryFailedWrites, selectWriteFailureCount } from "../../context/storageStatusSlice";

const TOAST_ID = "writeFailed";

/** Shows a toast when a write fails, and retries failed writes when the app leaves the foreground. */
export function StorageMonitor() {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useDispatch();
  const failureCount = useSelector(selectWriteFailureCount);

  const showFailure = useEffectEvent(() => {
    if (toast.isOpen(TOAST_ID)) return;
    toast.show(t("storage.writeFailed"), { id: TOAST_ID, type: "danger", duration: 6000 });
  });

  useEffect(() => {
    if (failureCount > 0) showFailure();
  }, [failureCount]);

  useEffect(() => {
    // iOS can terminate the app from the app switcher, where its state is "inactive".
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") dispatch(retryFailedWrites());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}
