import {
  computeStarCount,
  countPointsToNextStar,
  isNewBestScore,
} from "../../../src/domain/games/stars";

test.each([
  [2, 0],
  [3, 1],
  [6, 2],
  [9, 3],
  [14, 3],
])("%i against a target of 10 earns %i stars", (score, expectedCount) => {
  expect(computeStarCount(score, 10)).toBe(expectedCount);
});

test.each([
  [0, 2],
  [2, 2],
  [5, 1],
  [6, null],
])("%i against a target of 6 lacks %p points for the next star", (score, expectedCount) => {
  expect(countPointsToNextStar(score, 6)).toBe(expectedCount);
});

test.each([
  [1, null, true],
  [0, null, false],
  [5, 5, false],
  [6, 5, true],
])("a score of %i after a best of %p is a record: %p", (score, bestScore, expected) => {
  expect(isNewBestScore(score, bestScore)).toBe(expected);
});
