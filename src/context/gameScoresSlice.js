import { createSelector, createSlice } from "@reduxjs/toolkit";

import { appendToHistory, listBestGameScores } from "../domain/records/history";

export const gameScoresSlice = createSlice({
  name: "gameScores",
  initialState: [],
  reducers: {
    /** `gameScore` is `{ id, game, settingsKey, score, mode?, chain? }`. A repeated `id` is ignored. */
    gameFinished: {
      prepare: (gameScore) => ({
        payload: { mode: null, chain: null, ...gameScore, at: new Date().toISOString() },
      }),
      reducer: (gameScores, { payload }) =>
        appendToHistory(gameScores, payload, listBestGameScores),
    },
    bestScoresCleared: () => [],
  },
});

export const { gameFinished, bestScoresCleared } = gameScoresSlice.actions;

export const selectBestGameScores = createSelector(
  [(state) => state.gameScores],
  listBestGameScores,
);

/** Returns the best score for `game` and `settingsKey`, or `null` if there is none. */
export const selectBestScore = (state, game, settingsKey) =>
  selectBestGameScores(state).find(
    (record) => record.game === game && record.settingsKey === settingsKey,
  )?.score ?? null;
