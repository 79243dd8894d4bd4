export const START_VALUE_RANGE = { min: 1, max: 1000000 };

// Terms exceed 2³², so parity and halving use no bitwise operator.
export function getParity(term) {
  return term % 2 === 0 ? "even" : "odd";
}

export function computeNextTerm(term) {
  return term % 2 === 0 ? term / 2 : 3 * term + 1;
}

/** Returns the terms from `startValue` to 1. `isTruncated` if `maxStepCount` steps do not reach 1. */
export function computeCollatzSequence(startValue, maxStepCount = 10000) {
  const terms = [startValue];
  let term = startValue;
  while (term !== 1 && terms.length <= maxStepCount) {
    term = computeNextTerm(term);
    terms.push(term);
  }
  return {
    terms,
    stepCount: terms.length - 1,
    maxTerm: Math.max(...terms),
    isTruncated: term !== 1,
  };
}

/** Returns the start values that reach 1 in exactly `stepCount` steps. None exceeds 2^stepCount. */
export function listStartValuesWithStepCount(stepCount) {
  return Array.from({ length: 2 ** stepCount }, (_, index) => index + 1).filter(
    (startValue) => computeCollatzSequence(startValue).stepCount === stepCount,
  );
}
