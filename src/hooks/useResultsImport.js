import { use, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "react-native-toast-notifications";
import { useDispatch, useStore } from "react-redux";

import { ServicesContext } from "../context/ServicesContext";
import { importResults } from "../context/importResults";
import { selectSessionResults } from "../context/pupilResultsSlice";
import { listShownQuestions } from "../domain/quiz/questionBank";
import { ResultsFileError } from "../domain/results/ResultsFileError";
import { findKeyDifferences } from "../domain/results/findKeyDifferences";
import { findDuplicates } from "../domain/results/mergeResults";
import { parseResultsFile } from "../domain/results/parseResultsFile";

/** Resolves to `{ file }`, to `{ error }`, or to `{}` if the picker is cancelled. Never rejects. */
async function readResultsFile(pickResultsFile, { shownQuestionCount, questionIds }) {
  try {
    const text = await pickResultsFile();
    if (text === null) return {};
    return { file: parseResultsFile(text, shownQuestionCount, questionIds.length) };
  } catch (error) {
    return {
      error: error instanceof ResultsFileError ? error : new ResultsFileError("readFailed"),
    };
  }
}

/**
 * Imports a results file into `session`. `prompt` is `null`, or what the teacher must see next:
 * - `{ kind: "refusal", error }` and `{ kind: "storageFull" }` end the import;
 * - `{ kind: "keyMismatch", differences }` continues with `confirmKey()`;
 * - `{ kind: "duplicates", duplicates }` continues with `resolveDuplicates(duplicateStrategy)`.
 */
export function useResultsImport(session) {
  const { t } = useTranslation("resultsFile");
  const { pickResultsFile } = use(ServicesContext);
  const toast = useToast();
  const store = useStore();
  const dispatch = useDispatch();
  const [prompt, setPrompt] = useState(null);
  // Ignores a second tap while the picker is open or a write is pending.
  const isBusyRef = useRef(false);

  async function saveRows(rows, duplicateStrategy) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const { status, importedCount } = await dispatch(
      importResults({ session, rows, duplicateStrategy }),
    );
    isBusyRef.current = false;

    // The dialog stayed open until now, because iOS cannot present a modal while dismissing another.
    setPrompt(status === "storageFull" ? { kind: "storageFull" } : null);
    if (status === "saved") toast.show(t("toast.saved", { count: importedCount }));
    if (status === "unchanged") toast.show(t("toast.unchanged"));
  }

  function checkDuplicates(rows) {
    const duplicates = findDuplicates(selectSessionResults(store.getState(), session.id), rows);
    if (duplicates.length > 0) setPrompt({ kind: "duplicates", duplicates, rows });
    else saveRows(rows, "overwrite");
  }

  function checkAnswerKey({ answerKey, rows }) {
    const differences = findKeyDifferences(answerKey, listShownQuestions(session));
    if (differences.length > 0) setPrompt({ kind: "keyMismatch", differences, rows });
    else checkDuplicates(rows);
  }

  async function startImport() {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const { file, error } = await readResultsFile(pickResultsFile, session);
    isBusyRef.current = false;

    if (error) setPrompt({ kind: "refusal", error });
    if (file) checkAnswerKey(file);
  }

  return {
    prompt,
    startImport,
    confirmKey: () => checkDuplicates(prompt.rows),
    resolveDuplicates: (duplicateStrategy) => saveRows(prompt.rows, duplicateStrategy),
    dismissPrompt: () => setPrompt(null),
  };
}
