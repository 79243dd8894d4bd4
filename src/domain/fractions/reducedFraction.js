import { listPrimeFactors } from "../arithmetic/factorization";
import { computeGcd } from "../arithmetic/gcd";

export const TERMS = ["numerator", "denominator"];

export function computeFractionGcd({ numerator, denominator }) {
  return computeGcd(numerator, denominator);
}

export function reduceFraction(fraction) {
  const gcd = computeFractionGcd(fraction);
  return { numerator: fraction.numerator / gcd, denominator: fraction.denominator / gcd };
}

/**
 * Checks `answer` as the reduced form of the positive `fraction`. Returns "correct", "reducible"
 * (equal, but not reduced), "notEqual" or "invalid" (a negative term or a zero denominator).
 */
export function checkReducedFraction(fraction, answer) {
  if (answer.numerator < 0 || answer.denominator <= 0) return "invalid";

  const expected = reduceFraction(fraction);
  const reducedAnswer = reduceFraction(answer);
  if (TERMS.some((term) => reducedAnswer[term] !== expected[term])) return "notEqual";
  return answer.denominator === expected.denominator ? "correct" : "reducible";
}

/**
 * Returns the feedback `{ code, isCorrect, fraction, answer }` on `answer`. `code` is the result
 * of `checkReducedFraction`, with "invalid" split into "zeroDenominator" and "negativeTerm".
 */
export function diagnoseAnswer(fraction, answer) {
  const verdict = checkReducedFraction(fraction, answer);
  const invalidCode = answer.denominator === 0 ? "zeroDenominator" : "negativeTerm";
  const code = verdict === "invalid" ? invalidCode : verdict;
  return { code, isCorrect: code === "correct", fraction, answer };
}

/** Returns the prime factors of each term as `[{ base, exponent: 1, isCancelled }]`. */
export function cancelCommonFactors(fraction) {
  const gcd = computeFractionGcd(fraction);

  function listFactors(n) {
    let remainingGcd = gcd;
    return listPrimeFactors(n).map((base) => {
      const isCancelled = remainingGcd % base === 0;
      if (isCancelled) remainingGcd /= base;
      return { base, exponent: 1, isCancelled };
    });
  }

  return {
    numerator: listFactors(fraction.numerator),
    denominator: listFactors(fraction.denominator),
  };
}
