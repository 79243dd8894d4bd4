import { listDivisors } from "./divisors";
import { factorizeInteger } from "./factorization";
import { computeExtendedGcd, computeLcm, listBezoutSteps, listEuclidSteps } from "./gcd";

/**
 * Returns the factorizations of `a` and `b`, the three regions of their Venn diagram (`onlyA`,
 * `common`, `onlyB`) and their `union`, each as `[{ prime, exponent }]`.
 */
function comparePrimeFactors(a, b) {
  const ofA = factorizeInteger(a);
  const ofB = factorizeInteger(b);
  const primes = [...new Set([...ofA, ...ofB].map(({ prime }) => prime))].sort((p, q) => p - q);
  const getExponent = (factorization, prime) =>
    factorization.find((factor) => factor.prime === prime)?.exponent ?? 0;
  const combineExponents = (combine) =>
    primes
      .map((prime) => ({
        prime,
        exponent: combine(getExponent(ofA, prime), getExponent(ofB, prime)),
      }))
      .filter(({ exponent }) => exponent > 0);

  return {
    ofA,
    ofB,
    onlyA: combineExponents((exponentA, exponentB) => exponentA - exponentB),
    common: combineExponents(Math.min),
    onlyB: combineExponents((exponentA, exponentB) => exponentB - exponentA),
    union: combineExponents(Math.max),
  };
}

/** Returns the Two integers tool's results and steps. `lcm` and `bezoutProducts` are bigints. */
export function analyzeIntegerPair(a, b) {
  const { gcd, u, v } = computeExtendedGcd(a, b);

  return {
    a,
    b,
    gcd,
    u,
    v,
    isCoprime: gcd === 1,
    lcm: computeLcm(a, b),
    commonDivisors: listDivisors(gcd),
    bezoutProducts: [BigInt(a) * BigInt(u), BigInt(b) * BigInt(v)],
    euclidSteps: listEuclidSteps(a, b),
    bezoutSteps: listBezoutSteps(a, b),
    primeFactors: comparePrimeFactors(a, b),
  };
}
