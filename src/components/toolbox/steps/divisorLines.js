import { RULE_DIVISORS, applyDivisibilityRule } from "../../../domain/arithmetic/divisibilityRules";
import { summarizeList } from "../../../domain/arithmetic/summarizeList";
import { formatStopCondition, highlight } from "./lineFormat";

const PAIR_LIMITS = { maxCount: 24, headCount: 10, tailCount: 3 };

/** Returns the line that explains why the search for pairs stops. */
export function describePairSearchEnd(analysis, format) {
  return {
    equality: formatStopCondition(analysis, format),
    note: format.t("pairs.stop", { n: analysis.n }),
  };
}

/** `analysis` is the result of `analyzeDivisors`. */
export function describeDivisorPairs(analysis, format) {
  const { t, formatInteger, formatIntegerList } = format;
  const { n, divisors, sum, pairs } = analysis;
  const { head, omitted, tail } = summarizeList(pairs, PAIR_LIMITS);
  const isSummarized = omitted.length > 0;

  function describePair(pair) {
    const product = pair.map((divisor) => highlight(formatInteger(divisor))).join(" × ");
    return { equality: `${formatInteger(n)} = ${product}`, tones: ["blue", "blue"] };
  }

  return {
    question: t("pairs.question", { n }),
    lines: [
      ...head.map(describePair),
      ...(isSummarized ? [{ note: t("pairs.omitted", { pairCount: omitted.length }) }] : []),
      ...tail.map(describePair),
      describePairSearchEnd(analysis, format),
    ],
    conclusion: {
      expressions: isSummarized ? [] : [formatIntegerList(divisors)],
      sentence: t("pairs.conclusion", { n, count: divisors.length, sum }),
    },
  };
}

export function describeDivisibilityRules(n, { t, explainRule, formatIntegerList }) {
  const divisors = RULE_DIVISORS.filter((divisor) => applyDivisibilityRule(n, divisor).isDivisible);

  return {
    question: t("rules.question", { n }),
    lines: RULE_DIVISORS.map((divisor) => ({
      note: `${t("rules.prompt", { divisor })} ${explainRule(n, divisor)}`,
    })),
    conclusion: {
      expressions: [],
      sentence: t(divisors.length > 0 ? "rules.conclusion" : "rules.emptyConclusion", {
        n,
        divisors: formatIntegerList(divisors),
      }),
    },
  };
}
