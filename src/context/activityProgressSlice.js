import { createSlice } from "@reduxjs/toolkit";

import { ACTIVITY_STEP_COUNTS } from "../domain/records/activityProgress";
import { pupilReset } from "./pupilSlice";

export const activityProgressSlice = createSlice({
  name: "activityProgress",
  initialState: [],
  reducers: {
    /** Records that `step` steps of `activity` are completed. Progress never decreases. */
    activityStepCompleted: {
      prepare: ({ activity, step }) => ({
        payload: { activity, step, updatedAt: new Date().toISOString() },
      }),
      reducer(records, { payload: { activity, step, updatedAt } }) {
        if (records.some((record) => record.activity === activity && record.step >= step)) {
          return records;
        }
        const completed = step === ACTIVITY_STEP_COUNTS[activity];
        return [
          ...records.filter((record) => record.activity !== activity),
          { id: activity, activity, step, completed, updatedAt },
        ];
      },
    },
    activityRestarted: (records, { payload: activity }) =>
      records.filter((record) => record.activity !== activity),
  },
  extraReducers: (builder) => builder.addCase(pupilReset, () => []),
});

export const { activityStepCompleted, activityRestarted } = activityProgressSlice.actions;

/** Returns the progress record of `activity`, or `undefined` if it is not started. */
export const selectActivityProgress = (state, activity) =>
  state.activityProgress.find((record) => record.activity === activity);
