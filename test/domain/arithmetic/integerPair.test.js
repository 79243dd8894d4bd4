import * as fc from "fast-check";

import { analyzeIntegerPair } from "../../../src/domain/arithmetic/integerPair";

const anyInput = fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 1e9 }));
const anyAnalysis = fc.tuple(anyInput, anyInput).map(([a, b]) => analyzeIntegerPair(a, b));

function multiplyFactors(...factorizations) {
  return factorizations
    .flat()
    .reduce((product, { prime, exponent }) => product * BigInt(prime) ** BigInt(exponent), 1n);
}

test("the common divisors are the divisors of the GCD", () => {
  expect(analyzeIntegerPair(36, 60).commonDivisors).toEqual([1, 2, 3, 4, 6, 12]);
});

test.each([
  [35, 24, true],
  [1, 1, true],
  [7, 7, false],
])("coprimality of %i and %i is %s", (a, b, expected) => {
  expect(analyzeIntegerPair(a, b).isCoprime).toBe(expected);
});

test("the Bézout products add up to the GCD", () => {
  fc.assert(
    fc.property(
      anyAnalysis,
      ({ gcd, bezoutProducts: [first, second] }) => first + second === BigInt(gcd),
    ),
  );
});

test("each circle of the Venn diagram multiplies to its integer", () => {
  fc.assert(
    fc.property(
      anyAnalysis,
      ({ a, b, primeFactors: { onlyA, common, onlyB } }) =>
        multiplyFactors(onlyA, common) === BigInt(a) &&
        multiplyFactors(common, onlyB) === BigInt(b),
    ),
  );
});

test("the intersection of the Venn diagram multiplies to the GCD", () => {
  fc.assert(
    fc.property(
      anyAnalysis,
      ({ gcd, primeFactors }) => multiplyFactors(primeFactors.common) === BigInt(gcd),
    ),
  );
});

test("the union of the Venn diagram multiplies to the LCM", () => {
  fc.assert(
    fc.property(
      anyAnalysis,
      ({ lcm, primeFactors }) => multiplyFactors(primeFactors.union) === lcm,
    ),
  );
});
