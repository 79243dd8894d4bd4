import { listDivisorPairs } from "./divisors";
import { findSmallestPrimeFactor, isPrime } from "./primes";

/** The worked steps of an integer with more prime factors than this start collapsed. */
export const MAX_SHORT_FACTOR_COUNT = 12;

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

export function hasLongFactorization(n) {
  return listPrimeFactors(n).length > MAX_SHORT_FACTOR_COUNT;
}

/** Returns `[{ prime, exponent }]` by ascending prime; `[]` for 1. */
export function factorizeInteger(n) {
  const primeFactors = listPrimeFactors(n);
  return [...new Set(primeFactors)].map((prime) => ({
    prime,
    exponent: primeFactors.filter((factor) => factor === prime).length,
  }));
}

/** Returns the primes of `factorization`, each repeated according to its exponent. */
export function expandFactorization(factorization) {
  return factorization.flatMap(({ prime, exponent }) => Array(exponent).fill(prime));
}

/**
 * Returns the factor tree `{ value, children }` of `n`. Each composite splits into its two
 * closest factors, which keeps the tree balanced. A prime has no children, nor has a node at
 * `maxDepth`.
 */
export function buildFactorTree(n, maxDepth = Infinity) {
  const factors = maxDepth === 0 || n === 1 || isPrime(n) ? [] : listDivisorPairs(n).at(-1);
  return { value: n, children: factors.map((factor) => buildFactorTree(factor, maxDepth - 1)) };
}

/** Returns the nodes of `tree` that have children, in depth-first order. */
export function listTreeSplits(tree) {
  return tree.children.length === 0 ? [] : [tree, ...tree.children.flatMap(listTreeSplits)];
}
