import { createRandom } from "../random";
import { solveExercise } from "./solution";

const MIN_TOOTH_COUNT = 8;
const MAX_TOOTH_COUNT = 60;
const MAX_SOLUTION_ROTATION_COUNT = 30;

/** The tooth counts of the fixed exercises, by step. The next step is the random challenge. */
export const GUIDED_EXERCISES = {
  1: [
    [12, 18],
    [20, 8],
  ],
  2: [[12, 18, 24]],
};

export const CHALLENGE_STEP = 3;

function hasDivisiblePair(toothCounts) {
  return toothCounts.some((a, index) =>
    toothCounts.slice(index + 1).some((b) => a % b === 0 || b % a === 0),
  );
}

function isValidChallenge(toothCounts) {
  return (
    !hasDivisiblePair(toothCounts) &&
    Math.max(...solveExercise(toothCounts).rotationCounts) <= MAX_SOLUTION_ROTATION_COUNT
  );
}

/** Draws three tooth counts, none dividing another, whose solution has at most 30 rotations. */
export function generateChallenge(seed) {
  const { drawInteger } = createRandom(seed);
  let toothCounts;
  do {
    toothCounts = Array.from({ length: 3 }, () => drawInteger(MIN_TOOTH_COUNT, MAX_TOOTH_COUNT));
  } while (!isValidChallenge(toothCounts));
  return toothCounts;
}
