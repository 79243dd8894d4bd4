import { createAction } from "@reduxjs/toolkit";

/** Resets activity progress and drill attempts. */
export const pupilReset = createAction("pupil/reset");
