import { createSelector, createSlice } from "@reduxjs/toolkit";

export const pupilResultsSlice = createSlice({
  name: "pupilResults",
  initialState: [],
  reducers: {
    sessionResultsReplaced: (results, { payload: { sessionId, sessionResults } }) => [
      ...results.filter((result) => result.sessionId !== sessionId),
      ...sessionResults,
    ],
    sessionResultsRemoved: (results, { payload: sessionId }) =>
      results.filter((result) => result.sessionId !== sessionId),
  },
});

export const { sessionResultsReplaced, sessionResultsRemoved } = pupilResultsSlice.actions;

export const selectPupilResults = (state) => state.pupilResults;

export const selectSessionResults = createSelector(
  [selectPupilResults, (_state, sessionId) => sessionId],
  (results, sessionId) => results.filter((result) => result.sessionId === sessionId),
);
