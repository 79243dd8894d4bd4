import * as fc from "fast-check";

import { factorizeInteger } from "../../../src/domain/arithmetic/factorization";
import {
  checkFactorization,
  multiplyFactors,
} from "../../../src/domain/fractions/checkFactorization";
import {
  cancelCommonFactors,
  checkReducedFraction,
  diagnoseAnswer,
  reduceFraction,
} from "../../../src/domain/fractions/reducedFraction";

const term = fc.integer({ min: 1, max: 100_000 });
const anyFraction = fc.record({ numerator: term, denominator: term });
const createFactor = (base, exponent = 1) => ({ base, exponent });

describe("checkFactorization", () => {
  test.each([
    ["powers", [createFactor(2, 2), createFactor(3, 2)], "correct"],
    ["repeats in any order", [3, 2, 3, 2].map((base) => createFactor(base)), "correct"],
    ["a missing factor", [createFactor(2, 2), createFactor(3)], "productMismatch"],
    ["a composite factor and a wrong product", [createFactor(9)], "productMismatch"],
    ["a product that overflows", [createFactor(999, 999)], "productMismatch"],
    ["a composite factor", [createFactor(2, 2), createFactor(9)], "nonPrimeFactor"],
    ["a factor of 1", [createFactor(1), createFactor(2, 2), createFactor(3, 2)], "nonPrimeFactor"],
    ["no factor", [], "invalid"],
  ])("36 with %s", (_description, factors, expectedVerdict) => {
    expect(checkFactorization(36, factors)).toBe(expectedVerdict);
  });

  test("accepts the prime factorisation of any integer", () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 1_000_000 }), (n) => {
        const factors = factorizeInteger(n).map(({ prime, exponent }) =>
          createFactor(prime, exponent),
        );
        expect(checkFactorization(n, factors.reverse())).toBe("correct");
      }),
    );
  });
});

describe("checkReducedFraction", () => {
  const fraction = { numerator: 84, denominator: 126 };

  test.each([
    [2, 3, "correct"],
    [6, 9, "reducible"],
    [84, 126, "reducible"],
    [3, 2, "notEqual"],
    [0, 3, "notEqual"],
    [2, 0, "invalid"],
    [-2, 3, "invalid"],
    [-2, -3, "invalid"],
  ])("%i over %i for 84 over 126 is %s", (numerator, denominator, expectedVerdict) => {
    expect(checkReducedFraction(fraction, { numerator, denominator })).toBe(expectedVerdict);
  });

  test.each([
    [2, 0, "zeroDenominator"],
    [2, -3, "negativeTerm"],
  ])("%i over %i is diagnosed as %s", (numerator, denominator, expectedCode) => {
    expect(diagnoseAnswer(fraction, { numerator, denominator }).code).toBe(expectedCode);
  });

  test("accepts the reduced form of any fraction", () => {
    fc.assert(
      fc.property(anyFraction, (source) => {
        expect(checkReducedFraction(source, reduceFraction(source))).toBe("correct");
      }),
    );
  });
});

test("the factors that cancelCommonFactors leaves form the reduced fraction", () => {
  const multiplyRemaining = (factors) =>
    multiplyFactors(factors.filter(({ isCancelled }) => !isCancelled));

  fc.assert(
    fc.property(anyFraction, (fraction) => {
      const { numerator, denominator } = cancelCommonFactors(fraction);
      expect({
        numerator: multiplyRemaining(numerator),
        denominator: multiplyRemaining(denominator),
      }).toEqual(reduceFraction(fraction));
    }),
  );
});
