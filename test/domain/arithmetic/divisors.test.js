import * as fc from "fast-check";

import {
  analyzeDivisors,
  divideWithRemainder,
  listDivisorPairs,
  listDivisors,
} from "../../../src/domain/arithmetic/divisors";

const anyInput = fc.integer({ min: 1, max: 1e9 });

test.each([
  [1, [1]],
  [36, [1, 2, 3, 4, 6, 9, 12, 18, 36]],
  [999999937, [1, 999999937]],
])("the divisors of %i are %j", (n, expected) => {
  expect(listDivisors(n)).toEqual(expected);
});

test("listDivisors agrees with testing every candidate", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), (n) => {
      const candidates = Array.from({ length: n }, (_, index) => index + 1);
      expect(listDivisors(n)).toEqual(candidates.filter((candidate) => n % candidate === 0));
    }),
  );
});

test("every pair multiplies to n", () => {
  fc.assert(fc.property(anyInput, (n) => listDivisorPairs(n).every(([a, b]) => a * b === n)));
});

test("735134400 has 1,344 divisors", () => {
  expect(analyzeDivisors(735134400).divisors).toHaveLength(1344);
});

test("the sum of the divisors is exact beyond 32 bits", () => {
  // σ(2⁶ × 3³ × 5² × 7 × 11 × 13 × 17), by the product formula.
  expect(analyzeDivisors(735134400).sum).toBe(127 * 40 * 31 * 8 * 12 * 14 * 18);
});

test("the search stops at the first integer whose square exceeds n", () => {
  fc.assert(
    fc.property(anyInput, (n) => {
      const { stopCandidate } = analyzeDivisors(n);
      return (stopCandidate - 1) ** 2 <= n && n < stopCandidate ** 2;
    }),
    { examples: [[1], [36], [31622 ** 2], [31622 ** 2 - 1]] },
  );
});

test("a Euclidean division is exact, with a remainder below the divisor", () => {
  fc.assert(
    fc.property(anyInput, anyInput, (dividend, divisor) => {
      const { quotient, remainder } = divideWithRemainder(dividend, divisor);
      return divisor * quotient + remainder === dividend && remainder < divisor;
    }),
  );
});
