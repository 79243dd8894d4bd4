import { isPrime } from "../arithmetic/primes";

/** Returns the product of `factors`, which are `[{ base, exponent }]`. */
export function multiplyFactors(factors) {
  return factors.reduce((product, { base, exponent }) => product * base ** exponent, 1);
}

/** Returns the first base of `factors` that is not prime, or `undefined`. */
export function findNonPrimeBase(factors) {
  return factors.find(({ base }) => !isPrime(base))?.base;
}

/**
 * Checks `factors`, `[{ base, exponent }]` in any order, as the prime factorisation of `n`.
 * Returns "correct", "productMismatch", "nonPrimeFactor" (the product is right) or "invalid" (empty).
 */
export function checkFactorization(n, factors) {
  if (factors.length === 0) return "invalid";
  if (multiplyFactors(factors) !== n) return "productMismatch";
  return findNonPrimeBase(factors) === undefined ? "correct" : "nonPrimeFactor";
}
