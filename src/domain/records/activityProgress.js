import { isPrime } from "../arithmetic/primes";
import { SIEVE_SIZES } from "../sieve/sieve";
import { isArrayOf, isCount, isObject, isString, isTimestamp } from "./fieldChecks";

/** Number of steps of each activity. A record's `step` is the number of steps completed. */
export const ACTIVITY_STEP_COUNTS = { sieve: 4, gears: 3, irreducibles: 4, syracuse: 10 };

function isSieveGrid(grid) {
  if (!isObject(grid) || !SIEVE_SIZES.includes(grid.maxNumber)) return false;
  const isInGrid = (number) => isCount(number) && number <= grid.maxNumber;
  return (
    isArrayOf(grid.selectedPrimes, (number) => isInGrid(number) && isPrime(number)) &&
    isArrayOf(grid.crossedMultiples, isInGrid)
  );
}

export function isActivityProgress(record) {
  return (
    isString(record.id) &&
    Object.keys(ACTIVITY_STEP_COUNTS).includes(record.activity) &&
    isCount(record.step) &&
    record.step <= ACTIVITY_STEP_COUNTS[record.activity] &&
    typeof record.completed === "boolean" &&
    isTimestamp(record.updatedAt) &&
    (record.grid === undefined || isSieveGrid(record.grid))
  );
}
