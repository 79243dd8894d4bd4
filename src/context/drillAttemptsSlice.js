import { createSlice } from "@reduxjs/toolkit";

import { appendToHistory, listBestDrillAttempts } from "../domain/records/history";
import { pupilReset } from "./pupilSlice";

export const drillAttemptsSlice = createSlice({
  name: "drillAttempts",
  initialState: [],
  reducers: {
    /** `attempt` is `{ id, activity, correct, total }`. A repeated `id` is ignored. */
    drillFinished: {
      prepare: (attempt) => ({ payload: { ...attempt, at: new Date().toISOString() } }),
      reducer: (attempts, { payload }) => appendToHistory(attempts, payload, listBestDrillAttempts),
    },
  },
  extraReducers: (builder) => builder.addCase(pupilReset, () => []),
});

export const { drillFinished } = drillAttemptsSlice.actions;

export const selectBestDrillScore = (state, activity) =>
  listBestDrillAttempts(state.drillAttempts).find((attempt) => attempt.activity === activity)
    ?.correct ?? null;
