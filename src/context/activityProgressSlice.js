import { createSlice } from "@reduxjs/toolkit";

import { ACTIVITY_STEP_COUNTS } from "../domain/records/activityProgress";
import { pupilReset } from "./pupilSlice";

function prepareRecord({ activity, step, ...fields }) {
  const completed = step === ACTIVITY_STEP_COUNTS[activity];
  const updatedAt = new Date().toISOString();
  return { payload: { id: activity, activity, step, completed, updatedAt, ...fields } };
}

function removeRecord(records, activity) {
  return records.filter((record) => record.activity !== activity);
}

function replaceRecord(records, record) {
  return [...removeRecord(records, record.activity), record];
}

export const activityProgressSlice = createSlice({
  name: "activityProgress",
  initialState: [],
  reducers: {
    /** Records that `step` steps of `activity` are completed. Progress never decreases. */
    activityStepCompleted: {
      prepare: prepareRecord,
      reducer(records, { payload: record }) {
        const isAlreadyCompleted = records.some(
          ({ activity, step }) => activity === record.activity && step >= record.step,
        );
        return isAlreadyCompleted ? records : replaceRecord(records, record);
      },
    },
    /** Records the sieve's `grid`, a result of `serializeSieve`, and the `step` that it reaches. */
    sieveGridChanged: {
      prepare: ({ step, grid }) => prepareRecord({ activity: "sieve", step, grid }),
      reducer: (records, { payload: record }) => replaceRecord(records, record),
    },
    activityRestarted: (records, { payload: activity }) => removeRecord(records, activity),
  },
  extraReducers: (builder) => builder.addCase(pupilReset, () => []),
});

export const { activityStepCompleted, sieveGridChanged, activityRestarted } =
  activityProgressSlice.actions;

/** Returns the progress record of `activity`, or `undefined` if it is not started. */
export const selectActivityProgress = (state, activity) =>
  state.activityProgress.find((record) => record.activity === activity);

export const selectCompletedStepCount = (state, activity) =>
  selectActivityProgress(state, activity)?.step ?? 0;
