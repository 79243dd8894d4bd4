import * as fc from "fast-check";

import {
  buildFactorTree,
  expandFactorization,
  factorizeInteger,
  listDivisionSteps,
  listPrimeFactors,
  listTreeSplits,
} from "../../../src/domain/arithmetic/factorization";
import { isPrime } from "../../../src/domain/arithmetic/primes";

const anyInput = fc.integer({ min: 2, max: 1e9 });

const listLeaves = ({ value, children }) =>
  children.length === 0 ? [value] : children.flatMap(listLeaves);
const measureDepth = ({ children }) =>
  Math.max(0, ...children.map((child) => measureDepth(child) + 1));

test("1 has no prime factors", () => {
  expect(factorizeInteger(1)).toEqual([]);
});

test("360 is 2³ × 3² × 5", () => {
  expect(factorizeInteger(360)).toEqual([
    { prime: 2, exponent: 3 },
    { prime: 3, exponent: 2 },
    { prime: 5, exponent: 1 },
  ]);
});

test("the factorization multiplies back to n", () => {
  fc.assert(
    fc.property(anyInput, (n) => {
      const primes = expandFactorization(factorizeInteger(n));
      expect(primes.reduce((product, prime) => product * prime)).toBe(n);
    }),
  );
});

test("every factor is prime", () => {
  fc.assert(fc.property(anyInput, (n) => listPrimeFactors(n).every(isPrime)));
});

test("repeated division passes each quotient to the next step, from n to 1", () => {
  fc.assert(
    fc.property(anyInput, (n) => {
      const steps = listDivisionSteps(n);
      const dividends = steps.map(({ dividend }) => dividend);
      expect([n, ...steps.map(({ quotient }) => quotient)]).toEqual([...dividends, 1]);
    }),
  );
});

test("the tree splits a number into its closest factors", () => {
  expect(buildFactorTree(360).children.map(({ value }) => value)).toEqual([18, 20]);
});

test("the tree of 2²⁹ is balanced", () => {
  expect(measureDepth(buildFactorTree(2 ** 29))).toBe(5);
});

test("each split of the tree is a true product", () => {
  fc.assert(
    fc.property(anyInput, (n) =>
      listTreeSplits(buildFactorTree(n)).every(
        ({ value, children: [left, right] }) => left.value * right.value === value,
      ),
    ),
  );
});

test("the leaves of the tree are the prime factors", () => {
  fc.assert(
    fc.property(anyInput, (n) => {
      expect(listLeaves(buildFactorTree(n)).sort((a, b) => a - b)).toEqual(listPrimeFactors(n));
    }),
  );
});
