import * as fc from "fast-check";

import { isActivityProgress } from "../../../src/domain/records/activityProgress";
import {
  countCompletedSteps,
  restoreSieve,
  serializeSieve,
} from "../../../src/domain/sieve/progress";
import {
  SIEVE_SIZES,
  createSieve,
  crossHighlightedNumbers,
  tapNumber,
} from "../../../src/domain/sieve/sieve";

/** A move is a number to tap, or `null` to cross every highlighted number. */
function applyMove(sieve, move) {
  return move === null ? crossHighlightedNumbers(sieve) : tapNumber(sieve, move);
}

const sieveArbitrary = fc.constantFrom(...SIEVE_SIZES).chain((size) => {
  const moveArbitrary = fc.oneof(
    fc.constant(null),
    fc.integer({ min: 2, max: 20 }),
    fc.integer({ min: 2, max: size }),
  );
  return fc
    .array(moveArbitrary, { size: "medium" })
    .map((moves) => moves.reduce(applyMove, createSieve(size)));
});

function createRecord(grid) {
  const updatedAt = "2027-01-11T08:00:00.000Z";
  return { id: "sieve", activity: "sieve", step: 0, completed: false, updatedAt, grid };
}

test("a restored sieve equals the saved one, without its wrong taps and its outcome", () => {
  fc.assert(
    fc.property(sieveArbitrary, (sieve) => {
      const cells = sieve.cells.map((cell) => ({ ...cell, errorCount: 0 }));

      expect(restoreSieve(serializeSieve(sieve))).toEqual({ ...sieve, cells, outcome: null });
    }),
  );
});

test("any saved grid is a valid record", () => {
  fc.assert(
    fc.property(sieveArbitrary, (sieve) => isActivityProgress(createRecord(serializeSieve(sieve)))),
  );
});

test.each([
  { maxNumber: 50 },
  { selectedPrimes: [1] },
  { selectedPrimes: [9] },
  { selectedPrimes: [101] },
  { crossedMultiples: null },
  { crossedMultiples: ["4"] },
])("a grid with %j is an invalid record", (fields) => {
  const grid = { maxNumber: 100, selectedPrimes: [2], crossedMultiples: [4], ...fields };

  expect(isActivityProgress(createRecord(grid))).toBe(false);
});

test.each([
  [18, 0],
  [19, 1],
  [37, 2],
  [73, 3],
  [74, 4],
])("%i of 74 composites crossed is step %i", (crossedCount, expectedStep) => {
  expect(countCompletedSteps({ ...createSieve(100), crossedCount })).toBe(expectedStep);
});
