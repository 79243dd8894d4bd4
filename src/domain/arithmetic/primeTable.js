import { findNextPrime, findSmallestPrimeFactor, listPrimesBelow } from "./primes";

export const PRIME_TABLE_LIMIT = 10000;

export const PRIME_TABLE = listPrimesBelow(PRIME_TABLE_LIMIT);

/**
 * Looks up `n`, from 2 to `PRIME_TABLE_LIMIT`. `index` is the position in `PRIME_TABLE` of `n` if it
 * is prime, and otherwise of `previousPrime`. `nextPrime` can be beyond the table.
 */
export function searchPrimeTable(n) {
  const index = PRIME_TABLE.findLastIndex((prime) => prime <= n);
  if (PRIME_TABLE[index] === n) return { n, index, isPrime: true };

  const smallestFactor = findSmallestPrimeFactor(n);
  return {
    n,
    index,
    isPrime: false,
    factors: [smallestFactor, n / smallestFactor],
    previousPrime: PRIME_TABLE[index],
    nextPrime: findNextPrime(n),
  };
}
