import { createSlice } from "@reduxjs/toolkit";

export const pupilSlice = createSlice({
  name: "pupil",
  initialState: { resetCount: 0 },
  reducers: {
    /** Also handled by the activity progress and drill attempt slices, which it empties. */
    pupilReset(pupil) {
      pupil.resetCount += 1;
    },
  },
});

export const { pupilReset } = pupilSlice.actions;

export const selectPupilResetCount = (state) => state.pupil.resetCount;
