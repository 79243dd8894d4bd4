import { findSmallestPrimeFactor } from "./primes";

/** Returns the repeated division of `n` down to 1, as `[{ dividend, prime, quotient }]`. */
export function listDivisionSteps(n) {
  const divisionSteps = [];
  for (let dividend = n; dividend > 1;) {
    const prime = findSmallestPrimeFactor(dividend);
    divisionSteps.push({ dividend, prime, quotient: dividend / prime });
    dividend /= prime;
  }
  return divisionSteps;
}

/** Returns the prime factors of `n` in ascending order, with repeats. */
export function listPrimeFactors(n) {
  return listDivisionSteps(n).map(({ prime }) => prime);
}

/** Returns `[{ prime, exponent }]` by ascending prime; `[]` for 1. */
export function factorizeInteger(n) {
  const primeFactors = listPrimeFactors(n);
  return [...new Set(primeFactors)].map((prime) => ({
    prime,
    exponent: primeFactors.filter((factor) => factor === prime).length,
  }));
}
