import { divideWithRemainder } from "../arithmetic/divisors";

// A factor list is `[{ base, exponent }]`, in the order in which the pupil entered it.

const MAX_FACTOR_COUNT = 6;
const MAX_EXPONENT = 9;

export function canAppendFactor(factors) {
  return factors.length < MAX_FACTOR_COUNT;
}

export function canIncrementExponent(factors) {
  return factors.length > 0 && factors.at(-1).exponent < MAX_EXPONENT;
}

export function appendFactor(factors, base) {
  return canAppendFactor(factors) ? [...factors, { base, exponent: 1 }] : factors;
}

/** Adds `increment` to the last exponent, and removes the factor if that makes it 0. */
function addToLastExponent(factors, increment) {
  return factors
    .map((factor, index) =>
      index === factors.length - 1 ? { ...factor, exponent: factor.exponent + increment } : factor,
    )
    .filter(({ exponent }) => exponent > 0);
}

export function incrementLastExponent(factors) {
  return canIncrementExponent(factors) ? addToLastExponent(factors, 1) : factors;
}

export function removeLastFactor(factors) {
  return addToLastExponent(factors, -1);
}

/** Returns the bases of `factors`, each repeated `exponent` times. */
export function expandFactors(factors) {
  return factors.flatMap(({ base, exponent }) => Array(exponent).fill(base));
}

/** Divides `n` by each factor in turn, and stops after the first division with a remainder. */
export function listFactorDivisions(n, factors) {
  const divisions = [];
  for (const base of expandFactors(factors)) {
    const division = divideWithRemainder(divisions.at(-1)?.quotient ?? n, base);
    divisions.push(division);
    if (division.remainder !== 0) break;
  }
  return divisions;
}
