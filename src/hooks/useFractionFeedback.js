import { useTranslation } from "react-i18next";

import { findSmallestPrimeFactor } from "../domain/arithmetic/primes";
import { findNonPrimeBase, multiplyFactors } from "../domain/fractions/checkFactorization";
import { computeFractionGcd } from "../domain/fractions/reducedFraction";
import { useFormat } from "./useFormat";

const NO_BREAK_SPACE = "\u00A0";
const MAX_SHOWN_PRODUCT = 1_000_000_000;

/** Answers that are true, but unfinished. */
const WARNING_CODES = ["nonPrimeFactor", "commonFactorRemains", "reducible"];

function getFeedbackKind({ code, isCorrect }) {
  if (isCorrect) return "correct";
  return WARNING_CODES.includes(code) ? "warning" : "incorrect";
}

/** Returns a function that turns the feedback of an exercise or a drill into Feedback props. */
export function useFractionFeedback() {
  const { t } = useTranslation("fractions");
  const { formatInteger, formatPower, formatProduct } = useFormat();

  const formatFactors = (factors) =>
    factors.map(({ base, exponent }) => formatPower(base, exponent)).join(" × ");
  const formatMultiplication = (a, b) =>
    `${formatProduct([a, b])} = ${formatInteger(a * b)}`.replaceAll(" ", NO_BREAK_SPACE);

  /** Returns the translation key of `feedback`, and the values of its placeholders. */
  function selectText({ code, n, factors, fraction, answer, term, prime, selectedPrime }) {
    switch (code) {
      case "numeratorFactorized":
        return [code, { n, expression: formatFactors(factors) }];
      case "productMismatch": {
        const product = multiplyFactors(factors);
        return [product > MAX_SHOWN_PRODUCT ? "productTooLarge" : code, { n, product }];
      }
      case "nonPrimeFactor": {
        const base = findNonPrimeBase(factors);
        if (base === 1) return ["unitFactor"];
        const factor = findSmallestPrimeFactor(base);
        return [code, { base, expression: formatProduct([factor, base / factor]) }];
      }
      case "unpairedFactor":
        return [`${code}.${term}`, { prime }];
      case "correct": {
        const gcd = computeFractionGcd(fraction);
        return [gcd === 1 ? "alreadyReduced" : code, { ...fraction, gcd }];
      }
      case "reducible":
        return [code, { ...answer, prime: findSmallestPrimeFactor(computeFractionGcd(answer)) }];
      case "notEqual": {
        const left = formatMultiplication(fraction.numerator, answer.denominator);
        const right = formatMultiplication(fraction.denominator, answer.numerator);
        return [code, { left, right }];
      }
      default:
        return [code, { prime, selectedPrime }];
    }
  }

  return (feedback) => {
    const [key, values] = selectText(feedback);
    return {
      kind: getFeedbackKind(feedback),
      title: t(`feedback.${key}.title`, values),
      message: t(`feedback.${key}.message`, values),
    };
  };
}
