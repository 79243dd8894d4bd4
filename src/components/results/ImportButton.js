import { useTranslation } from "react-i18next";

import { useResultsImport } from "../../hooks/useResultsImport";
import { Button } from "../Button";
import { ImportDialog } from "./ImportDialog";

/** Imports a results file into `session`. With `areNamesHidden`, dialogs show names on request. */
export function ImportButton({ session, areNamesHidden, isIconOnly }) {
  const { t } = useTranslation("resultsFile");
  const { prompt, startImport, confirmKey, resolveDuplicates, dismissPrompt } =
    useResultsImport(session);

  return (
    <>
      <Button
        label={t("import")}
        icon="download-outline"
        tone="green"
        isIconOnly={isIconOnly}
        onPress={startImport}
      />
      {prompt && (
        <ImportDialog
          prompt={prompt}
          areNamesHidden={areNamesHidden}
          onConfirmKey={confirmKey}
          onResolveDuplicates={resolveDuplicates}
          onDismiss={dismissPrompt}
        />
      )}
    </>
  );
}
