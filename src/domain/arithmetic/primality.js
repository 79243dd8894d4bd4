import { divideWithRemainder } from "./divisors";
import { findNextPrime, listPrimesBelow } from "./primes";
import { MAX_INPUT } from "./toolInputs";

/** The primes up to the first one above √MAX_INPUT, sieved once rather than for every test. */
const TRIAL_PRIMES = listPrimesBelow(findNextPrime(Math.floor(Math.sqrt(MAX_INPUT))) + 1);

/**
 * Returns the Primes tool's result and its steps, for `n` from 2 to `MAX_INPUT`. `divisions` are the
 * trial divisions by primes up to √n, ending at the first exact one. A prime also has
 * `stopCandidate`, the first prime above √n.
 */
export function analyzePrimality(n) {
  const divisions = [];
  for (const prime of TRIAL_PRIMES) {
    if (prime * prime > n) return { n, isPrime: true, divisions, stopCandidate: prime };

    const division = divideWithRemainder(n, prime);
    divisions.push(division);
    if (division.remainder === 0) return { n, isPrime: false, divisions };
  }
  throw new RangeError(`n must be at most ${MAX_INPUT}; received ${n}.`);
}
