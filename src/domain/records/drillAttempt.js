import { isCount, isString, isTimestamp } from "./fieldChecks";

export function isDrillAttempt(record) {
  return (
    isString(record.id) &&
    isString(record.activity) &&
    isCount(record.correct) &&
    isCount(record.total) &&
    isTimestamp(record.at)
  );
}
