import * as fc from "fast-check";

import { generateChallenge } from "../../../src/domain/gears/exercises";
import { evaluateAnswer, solveExercise } from "../../../src/domain/gears/solution";

function assertForEveryChallenge(predicate) {
  fc.assert(fc.property(fc.nat().map(generateChallenge), predicate));
}

test("a challenge has three tooth counts from 8 to 60", () => {
  assertForEveryChallenge(
    (toothCounts) => toothCounts.filter((count) => count >= 8 && count <= 60).length === 3,
  );
});

test("no tooth count of a challenge divides another", () => {
  assertForEveryChallenge((toothCounts) =>
    toothCounts.every((a) => toothCounts.filter((b) => b % a === 0).length === 1),
  );
});

test("no gear of a challenge makes more than 30 rotations", () => {
  assertForEveryChallenge(
    (toothCounts) => Math.max(...solveExercise(toothCounts).rotationCounts) <= 30,
  );
});

test("a challenge accepts its own solution", () => {
  assertForEveryChallenge((toothCounts) => {
    const { rotationCounts } = solveExercise(toothCounts);
    return evaluateAnswer(toothCounts, rotationCounts).verdict === "correct";
  });
});

test("a class code draws the same challenge on every device", () => {
  expect([42, 2027].map(generateChallenge)).toEqual([
    [12, 26, 39],
    [15, 24, 18],
  ]);
});
