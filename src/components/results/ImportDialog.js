import { useTranslation } from "react-i18next";

import { Dialog } from "../Dialog";
import { DuplicateList } from "./DuplicateList";
import { KeyDifferenceList } from "./KeyDifferenceList";
import { RefusalCause } from "./RefusalCause";

/** Shows a `prompt` of `useResultsImport`. Consecutive prompts share one mounted Dialog. */
export function ImportDialog({
  prompt,
  areNamesHidden,
  onConfirmKey,
  onResolveDuplicates,
  onDismiss,
}) {
  const { t } = useTranslation("resultsFile");
  const closeAction = { label: t("common:actions.close"), tone: "green", onPress: onDismiss };
  const cancelAction = { label: t("common:actions.cancel"), onPress: onDismiss };

  switch (prompt.kind) {
    case "refusal":
      return (
        <Dialog title={t("refusal.title")} actions={[closeAction]} onDismiss={onDismiss}>
          <RefusalCause error={prompt.error} areNamesHidden={areNamesHidden} />
        </Dialog>
      );
    case "storageFull":
      return (
        <Dialog
          title={t("storageFull.title")}
          message={t("storageFull.message")}
          actions={[closeAction]}
          onDismiss={onDismiss}
        />
      );
    case "keyMismatch":
      return (
        <Dialog
          title={t("keyMismatch.title", { count: prompt.differences.length })}
          message={t("keyMismatch.message")}
          actions={[
            cancelAction,
            { label: t("keyMismatch.confirm"), tone: "green", onPress: onConfirmKey },
          ]}
          onDismiss={onDismiss}
          maxWidth={600}
        >
          <KeyDifferenceList differences={prompt.differences} />
        </Dialog>
      );
    case "duplicates":
      return (
        <Dialog
          title={t("duplicates.title", { count: prompt.duplicates.length })}
          message={t("duplicates.message")}
          actions={[
            cancelAction,
            { label: t("duplicates.keepBoth"), onPress: () => onResolveDuplicates("keepBoth") },
            {
              label: t("duplicates.overwrite"),
              tone: "red",
              onPress: () => onResolveDuplicates("overwrite"),
            },
          ]}
          onDismiss={onDismiss}
          maxWidth={600}
        >
          <DuplicateList duplicates={prompt.duplicates} areNamesHidden={areNamesHidden} />
        </Dialog>
      );
  }
}
