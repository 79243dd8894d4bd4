import { createSelector, createSlice, freeze, original } from "@reduxjs/toolkit";

import { correctAnswer } from "../domain/report/correctAnswer";

/**
 * Returns a case reducer for `update(results, payload)`, which returns a new array. Immer would
 * otherwise draft each of up to 8,000 records that it reads, and traverse a result that is not frozen.
 */
function createPlainReducer(update) {
  return (draft, { payload }) => freeze(update(original(draft), payload));
}

function omitSessionResults(results, sessionId) {
  return results.filter((result) => result.sessionId !== sessionId);
}

export const pupilResultsSlice = createSlice({
  name: "pupilResults",
  initialState: [],
  reducers: {
    sessionResultsReplaced: createPlainReducer((results, { sessionId, sessionResults }) =>
      omitSessionResults(results, sessionId).concat(sessionResults),
    ),
    sessionResultsRemoved: createPlainReducer(omitSessionResults),
    pupilResultRemoved: createPlainReducer((results, resultId) =>
      results.filter(({ id }) => id !== resultId),
    ),
    answerCorrected: createPlainReducer((results, { resultId, questions, questionIndex, answer }) =>
      results.map((result) =>
        result.id === resultId ? correctAnswer(result, questions, questionIndex, answer) : result,
      ),
    ),
  },
});

export const {
  sessionResultsReplaced,
  sessionResultsRemoved,
  pupilResultRemoved,
  answerCorrected,
} = pupilResultsSlice.actions;

export const selectPupilResults = (state) => state.pupilResults;

export const selectSessionResults = createSelector(
  [selectPupilResults, (_state, sessionId) => sessionId],
  (results, sessionId) => results.filter((result) => result.sessionId === sessionId),
);
