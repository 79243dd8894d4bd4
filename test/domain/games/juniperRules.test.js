import {
  MAX_CHAIN_LENGTHS,
  checkMove,
  computePosition,
  getWinner,
  listAdjacentNumbers,
  listLegalMoves,
} from "../../../src/domain/games/juniperRules";

test.each([
  [[], 8, "legal"],
  [[], 7, "oddOpening"],
  [[8], 4, "legal"],
  [[8], 16, "legal"],
  [[8], 12, "notDivisorOrMultiple"],
  [[8], 24, "outOfRange"],
  [[8], 0, "outOfRange"],
  [[8], 8, "alreadyUsed"],
  [[8, 4], 8, "alreadyUsed"],
])("on grid 20, after %j, %i is %s", (usedNumbers, number, expectedVerdict) => {
  expect(checkMove(20, usedNumbers, number)).toBe(expectedVerdict);
});

test("the legal moves are the unused divisors and multiples", () => {
  expect(listLegalMoves(20, [12, 6])).toEqual([1, 2, 3, 18]);
});

test("the adjacent numbers exclude the number itself", () => {
  expect(listAdjacentNumbers(20, 9)).toEqual([1, 3, 18]);
});

test.each([
  ["duo", [], { current: null, turn: 1, status: "playing" }],
  ["duo", [8], { current: 8, turn: 2, status: "playing" }],
  ["solo", [8], { current: 8, turn: 1, status: "playing" }],
  ["duo", [8, 1, 17], { current: 17, turn: 2, status: "over" }],
])("the %s position after %j is %j", (mode, used, expectedFields) => {
  expect(computePosition({ mode, gridSize: 20 }, used)).toEqual({ used, ...expectedFields });
});

test.each([
  [[8, 1, 17], 1],
  [[8, 4, 1, 17], 2],
])("the chain %j is won by player %i", (used, expectedWinner) => {
  expect(getWinner({ mode: "duo", used })).toBe(expectedWinner);
});

test("the maximum chain length of grid 20 matches an exhaustive search", () => {
  const findMaxLength = (chain) =>
    Math.max(chain.length, ...listLegalMoves(20, chain).map((n) => findMaxLength([...chain, n])));

  expect(findMaxLength([])).toBe(MAX_CHAIN_LENGTHS[20]);
});
