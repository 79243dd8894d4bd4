import { divideWithRemainder } from "./divisors";

/** In the last division the divisor is the GCD, so gcd = dividend × 0 + divisor × 1. */
const LAST_DIVISION_COEFFICIENTS = { u: 0, v: 1 };

/** Returns the divisions of Euclid's algorithm on positive `a` and `b`; the last has remainder 0. */
export function listEuclidSteps(a, b) {
  const step = divideWithRemainder(a, b);
  return step.remainder === 0 ? [step] : [step, ...listEuclidSteps(b, step.remainder)];
}

export function computeGcd(a, b) {
  return b === 0 ? a : listEuclidSteps(a, b).at(-1).divisor;
}

/** Returns a bigint, because the result can exceed `Number.MAX_SAFE_INTEGER`. */
export function computeLcm(a, b) {
  return BigInt(a / computeGcd(a, b)) * BigInt(b);
}

/**
 * Returns the back-substitution of Euclid's algorithm: its divisions from the last non-zero
 * remainder up to the first, each with the `u` and `v` such that gcd = dividend × u + divisor × v.
 * The list is empty when `b` divides `a`.
 */
export function listBezoutSteps(a, b) {
  const bezoutSteps = [];
  for (const division of listEuclidSteps(a, b).slice(0, -1).reverse()) {
    const { u, v } = bezoutSteps.at(-1) ?? LAST_DIVISION_COEFFICIENTS;
    bezoutSteps.push({ ...division, u: v, v: u - division.quotient * v });
  }
  return bezoutSteps;
}

/** Returns `{ gcd, u, v }` such that a × u + b × v = gcd, for positive `a` and `b`. */
export function computeExtendedGcd(a, b) {
  const { u, v } = listBezoutSteps(a, b).at(-1) ?? LAST_DIVISION_COEFFICIENTS;
  return { gcd: computeGcd(a, b), u, v };
}
