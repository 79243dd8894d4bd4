import * as fc from "fast-check";

import { analyzePrimality } from "../../../src/domain/arithmetic/primality";
import { isPrime } from "../../../src/domain/arithmetic/primes";

const anyInput = fc.integer({ min: 2, max: 1e9 });
const listTrialPrimes = (n) => analyzePrimality(n).divisions.map(({ divisor }) => divisor);

test("the verdict agrees with isPrime", () => {
  fc.assert(
    fc.property(anyInput, (n) => analyzePrimality(n).isPrime === isPrime(n)),
    { examples: [[2], [31607 ** 2], [999999937]] },
  );
});

test.each([
  [2, []],
  [3, []],
  [49, [2, 3, 5, 7]],
  [97, [2, 3, 5, 7]],
  [1005, [2, 3]],
])("the test of %i divides by %j", (n, expected) => {
  expect(listTrialPrimes(n)).toEqual(expected);
});

test("the test of 999999937 takes 3,401 divisions", () => {
  expect(listTrialPrimes(999999937)).toHaveLength(3401);
});

test("only a composite has an exact trial division, which is the last", () => {
  fc.assert(
    fc.property(anyInput, (n) => {
      const { isPrime: isPrimeResult, divisions } = analyzePrimality(n);
      const exactIndex = divisions.findIndex(({ remainder }) => remainder === 0);
      expect(exactIndex).toBe(isPrimeResult ? -1 : divisions.length - 1);
    }),
  );
});

test("the test of a prime stops at the first prime above its square root", () => {
  expect(analyzePrimality(97).stopCandidate).toBe(11);
});

test("a prime too large for the trial primes is rejected", () => {
  expect(() => analyzePrimality(2 ** 31 - 1)).toThrow(RangeError);
});
