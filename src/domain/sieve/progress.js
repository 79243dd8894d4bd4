import { ACTIVITY_STEP_COUNTS } from "../records/activityProgress";
import { createSieve, crossHighlightedNumbers, crossNumbers, tapNumber } from "./sieve";

/** Returns the number of whole quarters of the composites that are crossed. */
export function countCompletedSteps(sieve) {
  return Math.floor((sieve.crossedCount * ACTIVITY_STEP_COUNTS.sieve) / sieve.compositeCount);
}

/**
 * Returns the `grid` field of the sieve's progress record. `crossedMultiples` are those of the last
 * selected prime: a prime cannot be selected until the previous one's multiples are all crossed.
 */
export function serializeSieve({ maxNumber, cells, selectedPrimes }) {
  const lastPrime = selectedPrimes.at(-1);
  const crossedMultiples = cells
    .filter((cell) => cell.status === "crossed" && cell.prime === lastPrime)
    .map((cell) => cell.number);
  return { maxNumber, selectedPrimes, crossedMultiples };
}

/** Replays the moves of a result of `serializeSieve`. */
export function restoreSieve({ maxNumber, selectedPrimes, crossedMultiples }) {
  const sieve = selectedPrimes.reduce(
    (previousSieve, prime) => tapNumber(crossHighlightedNumbers(previousSieve), prime),
    createSieve(maxNumber),
  );
  return { ...crossNumbers(sieve, crossedMultiples), outcome: null };
}
