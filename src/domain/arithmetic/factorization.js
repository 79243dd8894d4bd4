import { listDivisorPairs } from "./divisors";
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

/** Returns the primes of `factorization`, each repeated according to its exponent. */
export function expandFactorization(factorization) {
  return factorization.flatMap(({ prime, exponent }) => Array(exponent).fill(prime));
}

/**
 * Returns the factor tree `{ value, children }` of `n` ≥ 2. Each composite splits into its two
 * closest factors, which keeps the tree balanced. A prime has no children.
 */
export function buildFactorTree(n) {
  const closestPair = listDivisorPairs(n).at(-1);
  return { value: n, children: closestPair[0] === 1 ? [] : closestPair.map(buildFactorTree) };
}

/** Returns the nodes of `tree` that have children, in depth-first order. */
export function listTreeSplits(tree) {
  return tree.children.length === 0 ? [] : [tree, ...tree.children.flatMap(listTreeSplits)];
}
