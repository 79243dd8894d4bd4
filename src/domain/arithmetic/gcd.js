import { divideWithRemainder } from "./divisors";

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
