import { isCount, isString, isTimestamp } from "./fieldChecks";

/** Number of steps of each activity. A record's `step` is the number of steps completed. */
export const ACTIVITY_STEP_COUNTS = { sieve: 4, gears: 3, irreducibles: 4, syracuse: 10 };

export function isActivityProgress(record) {
  return (
    isString(record.id) &&
    Object.keys(ACTIVITY_STEP_COUNTS).includes(record.activity) &&
    isCount(record.step) &&
    record.step <= ACTIVITY_STEP_COUNTS[record.activity] &&
    typeof record.completed === "boolean" &&
    isTimestamp(record.updatedAt)
  );
}
