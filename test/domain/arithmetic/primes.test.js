import * as fc from "fast-check";

import { listDivisors } from "../../../src/domain/arithmetic/divisors";
import { findNextPrime, isPrime, listPrimesBelow } from "../../../src/domain/arithmetic/primes";

const anyInput = fc.integer({ min: 2, max: 1e9 });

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
