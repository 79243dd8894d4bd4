import { nanoid } from "@reduxjs/toolkit";

import { listShownQuestions } from "../domain/quiz/questionBank";
import { MAX_STORED_BYTE_COUNT } from "../domain/results/limits";
import { mergeResults } from "../domain/results/mergeResults";
import { serializeCollection } from "./persistence/collections";
import {
  pupilResultsSlice,
  selectPupilResults,
  selectSessionResults,
  sessionResultsReplaced,
} from "./pupilResultsSlice";
import { dispatchAndSave } from "./storageStatusSlice";

function countStoredBytes(pupilResults) {
  return new TextEncoder().encode(serializeCollection(pupilResults)).length;
}

/**
 * Adds the parsed `rows` to the results of `session`, and resolves to `{ status, importedCount }`.
 * `status` is "saved", "unchanged", "unsaved" (kept in memory) or "storageFull" (refused).
 */
export const importResults =
  ({ session, rows, duplicateStrategy }) =>
  async (dispatch, getState) => {
    const { sessionResults, importedCount } = mergeResults(
      selectSessionResults(getState(), session.id),
      {
        rows,
        sessionId: session.id,
        questions: listShownQuestions(session),
        duplicateStrategy,
        createId: nanoid,
      },
    );
    if (importedCount === 0) return { status: "unchanged", importedCount };

    const action = sessionResultsReplaced({ sessionId: session.id, sessionResults });
    const nextResults = pupilResultsSlice.reducer(selectPupilResults(getState()), action);
    if (countStoredBytes(nextResults) > MAX_STORED_BYTE_COUNT) {
      return { status: "storageFull", importedCount: 0 };
    }

    const isSaved = await dispatch(dispatchAndSave(action, ["pupilResults"]));
    return { status: isSaved ? "saved" : "unsaved", importedCount };
  };
