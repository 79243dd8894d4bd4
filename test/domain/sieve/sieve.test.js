import * as fc from "fast-check";

import { listPrimesBelow } from "../../../src/domain/arithmetic/primes";
import {
  SIEVE_SIZES,
  canCrossRemainingMultiples,
  createSieve,
  crossHighlightedNumbers,
  crossNumbers,
  crossRemainingMultiples,
  findStoppingPrime,
  findSuggestedPrime,
  isSieveFinished,
  listNumbersWithStatus,
  tapNumber,
} from "../../../src/domain/sieve/sieve";

function tapNumbers(numbers, sieve = createSieve(100)) {
  return numbers.reduce(tapNumber, sieve);
}

function followSuggestions(initialSieve) {
  let sieve = crossHighlightedNumbers(initialSieve);
  while (!isSieveFinished(sieve)) {
    sieve = crossHighlightedNumbers(tapNumber(sieve, findSuggestedPrime(sieve)));
  }
  return sieve;
}

test.each([
  [100, 25, 74],
  [200, 46, 153],
  [400, 78, 321],
])("the sieve up to %i ends with %i primes and %i crossed", (size, primeCount, crossedCount) => {
  const sieve = followSuggestions(createSieve(size));

  expect(listNumbersWithStatus(sieve, "prime")).toHaveLength(primeCount);
  expect(sieve.crossedCount).toBe(crossedCount);
});

test.each([
  [100, 11],
  [200, 17],
  [400, 23],
])("the sieve up to %i can stop at %i", (size, expectedPrime) => {
  expect(findStoppingPrime(size)).toBe(expectedPrime);
});

test("after any taps, the suggestions lead to exactly the primes", () => {
  const gameArbitrary = fc
    .constantFrom(...SIEVE_SIZES)
    .chain((size) =>
      fc.tuple(fc.constant(size), fc.array(fc.integer({ min: 2, max: size }), { size: "medium" })),
    );

  fc.assert(
    fc.property(gameArbitrary, ([size, numbers]) => {
      const sieve = followSuggestions(tapNumbers(numbers, createSieve(size)));

      expect(listNumbersWithStatus(sieve, "prime")).toEqual(listPrimesBelow(size + 1));
    }),
  );
});

test("any prime is accepted first, and highlights its multiples", () => {
  expect(listNumbersWithStatus(tapNumbers([23]), "highlighted")).toEqual([46, 69, 92]);
});

test("a prime with no multiple to cross is found at once", () => {
  expect(tapNumbers([97])).toMatchObject({
    activePrime: null,
    outcome: { code: "noMultipleLeft" },
  });
});

test("a composite is rejected with its smallest prime factor", () => {
  expect(tapNumbers([91]).outcome).toMatchObject({
    code: "notPrime",
    division: { divisor: 7, quotient: 13, remainder: 0 },
  });
});

test("a number that is not a multiple of the active prime is rejected with its remainder", () => {
  expect(tapNumbers([3, 22]).outcome).toMatchObject({
    code: "notMultiple",
    division: { divisor: 3, quotient: 7, remainder: 1 },
  });
});

test.each([
  ["a crossed number", 94],
  ["a found prime", 47],
  ["the active prime", 3],
])("a tap on %s changes no cell", (_description, number) => {
  const sieve = tapNumbers([47, 94, 3]);

  expect(tapNumber(sieve, number).cells).toBe(sieve.cells);
});

test("a common multiple keeps the prime that crossed it first", () => {
  const { cells } = tapNumbers([47, 94, 2]);

  expect(cells.find((cell) => cell.number === 94)).toMatchObject({ status: "crossed", prime: 47 });
});

test("crossing a number keeps the identity of every other cell", () => {
  const sieve = tapNumbers([2]);

  const changedCells = tapNumber(sieve, 8).cells.filter((cell) => !sieve.cells.includes(cell));

  expect(changedCells.map((cell) => cell.number)).toEqual([8]);
});

test("crossNumbers ignores numbers that are not highlighted", () => {
  const sieve = tapNumbers([5]);

  expect(crossNumbers(sieve, [1, 5, 6, 7])).toBe(sieve);
});

test("the remaining multiples cannot be crossed after four", () => {
  const sieve = tapNumbers([2, 4, 6, 8, 10]);

  expect(crossRemainingMultiples(sieve)).toBe(sieve);
});

test("the remaining multiples can be crossed after five", () => {
  expect(crossRemainingMultiples(tapNumbers([2, 4, 6, 8, 10, 12])).crossedCount).toBe(49);
});

test("the count of five starts again with each prime", () => {
  const sieve = tapNumbers([3, 9], crossHighlightedNumbers(tapNumbers([2])));

  expect(canCrossRemainingMultiples(sieve)).toBe(false);
});
