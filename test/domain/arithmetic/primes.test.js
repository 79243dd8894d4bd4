import * as fc from "fast-check";

import { listDivisors } from "../../../src/domain/arithmetic/divisors";
import {
  analyzePrimality,
  findNextPrime,
  isPrime,
  listPrimesBelow,
} from "../../../src/domain/arithmetic/primes";

const anyInput = fc.integer({ min: 2, max: 1e9 });
const listTrialPrimes = (n) => analyzePrimality(n).divisions.map(({ divisor }) => divisor);

test.each([0, 1, 4, 91, 31607 ** 2])("%i is not prime", (n) => {
  expect(isPrime(n)).toBe(false);
});

test("a prime has exactly two divisors", () => {
  fc.assert(fc.property(anyInput, (n) => isPrime(n) === (listDivisors(n).length === 2)));
});

test("the sieve excludes its limit", () => {
  expect(listPrimesBelow(13)).toEqual([2, 3, 5, 7, 11]);
});

test("the sieve agrees with trial division", () => {
  const integers = Array.from({ length: 10000 }, (_, index) => index);

  expect(listPrimesBelow(10000)).toEqual(integers.filter(isPrime));
});

test.each([
  [1, 2],
  [7, 11],
  [9973, 10007],
])("the prime after %i is %i", (n, expected) => {
  expect(findNextPrime(n)).toBe(expected);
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
