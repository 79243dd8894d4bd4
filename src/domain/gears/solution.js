import { divideWithRemainder } from "../arithmetic/divisors";
import { computeLcm } from "../arithmetic/gcd";

export const ROTATION_COUNT_RANGE = { min: 1, max: 999 };

/** Returns `{ lcm, rotationCounts }` for the first time that every marker is back at its start. */
export function solveExercise(toothCounts) {
  const lcm = toothCounts.reduce((a, b) => Number(computeLcm(a, b)));
  return { lcm, rotationCounts: toothCounts.map((toothCount) => lcm / toothCount) };
}

function hasEqualProducts(toothCounts, rotationCounts) {
  const products = toothCounts.map((toothCount, index) => toothCount * rotationCounts[index]);
  return products.every((product) => product === products[0]);
}

/** Whether the counts agree once the largest is given to the smallest gear, and so on. */
function hasEqualProductsInOrder(toothCounts, rotationCounts) {
  return hasEqualProducts(
    [...toothCounts].sort((a, b) => a - b),
    [...rotationCounts].sort((a, b) => b - a),
  );
}

function classifyAnswer(toothCounts, rotationCounts, passedToothCount) {
  const { lcm } = solveExercise(toothCounts);
  if (hasEqualProducts(toothCounts, rotationCounts)) {
    return passedToothCount === lcm ? "correct" : "nonMinimalMultiple";
  }
  if (hasEqualProductsInOrder(toothCounts, rotationCounts)) return "rotationCountSwap";
  return passedToothCount % lcm === 0 ? "rotationCountMismatch" : "markerMisaligned";
}

/**
 * Runs the pupil's `rotationCounts` with the first gear driving, and returns
 * `{ verdict, passedToothCount, outcomes }`. `verdict` is "correct", "nonMinimalMultiple",
 * "rotationCountSwap", "rotationCountMismatch" (the markers return, but a count is wrong) or
 * "markerMisaligned". In a gear's outcome, `division` has its complete rotations as quotient and
 * its extra teeth as remainder.
 */
export function evaluateAnswer(toothCounts, rotationCounts) {
  const passedToothCount = toothCounts[0] * rotationCounts[0];
  const outcomes = toothCounts.map((toothCount, index) => ({
    enteredRotationCount: rotationCounts[index],
    division: divideWithRemainder(passedToothCount, toothCount),
    isAsEntered: toothCount * rotationCounts[index] === passedToothCount,
  }));
  const verdict = classifyAnswer(toothCounts, rotationCounts, passedToothCount);
  return { verdict, passedToothCount, outcomes };
}
