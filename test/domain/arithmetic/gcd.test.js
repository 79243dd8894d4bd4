import * as fc from "fast-check";

import { listDivisors } from "../../../src/domain/arithmetic/divisors";
import {
  computeExtendedGcd,
  computeGcd,
  computeLcm,
  listBezoutSteps,
  listEuclidSteps,
} from "../../../src/domain/arithmetic/gcd";

const anyInput = fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 1e9 }));

/** The textbook forward form of the extended Euclidean algorithm, as an independent reference. */
function computeForwardExtendedGcd(a, b) {
  let previous = { gcd: a, u: 1, v: 0 };
  let current = { gcd: b, u: 0, v: 1 };
  while (current.gcd !== 0) {
    const quotient = Math.floor(previous.gcd / current.gcd);
    const reduceField = (name) => previous[name] - quotient * current[name];
    [previous, current] = [
      current,
      { gcd: reduceField("gcd"), u: reduceField("u"), v: reduceField("v") },
    ];
  }
  return previous;
}

test.each([
  [240, 46, { gcd: 2, u: -9, v: 47 }],
  [46, 240, { gcd: 2, u: 47, v: -9 }],
  [12, 12, { gcd: 12, u: 0, v: 1 }],
  [36, 12, { gcd: 12, u: 0, v: 1 }],
  [12, 36, { gcd: 12, u: 1, v: 0 }],
  [1, 1, { gcd: 1, u: 0, v: 1 }],
])("the extended GCD of %i and %i is %j", (a, b, expected) => {
  expect(computeExtendedGcd(a, b)).toEqual(expected);
});

test("back-substitution reaches the u and v of the forward algorithm", () => {
  fc.assert(
    fc.property(anyInput, anyInput, (a, b) => {
      expect(computeExtendedGcd(a, b)).toEqual(computeForwardExtendedGcd(a, b));
    }),
  );
});

test("every back-substitution step equals the GCD", () => {
  fc.assert(
    fc.property(anyInput, anyInput, (a, b) =>
      listBezoutSteps(a, b).every(
        ({ dividend, divisor, u, v }) =>
          BigInt(dividend) * BigInt(u) + BigInt(divisor) * BigInt(v) === BigInt(computeGcd(a, b)),
      ),
    ),
  );
});

test("the GCD is the greatest divisor of a that divides b", () => {
  fc.assert(
    fc.property(anyInput, anyInput, (a, b) => {
      expect(computeGcd(a, b)).toBe(listDivisors(a).findLast((divisor) => b % divisor === 0));
    }),
  );
});

test("the GCD of a and 0 is a", () => {
  expect(computeGcd(12, 0)).toBe(12);
});

test("the largest consecutive Fibonacci inputs take 42 divisions", () => {
  expect(listEuclidSteps(701408733, 433494437)).toHaveLength(42);
});

test("an 18-digit LCM is exact", () => {
  expect(String(computeLcm(999999937, 999999893))).toBe("999999830000006741");
});
