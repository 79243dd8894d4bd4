import { summarizeList } from "../../../domain/arithmetic/summarizeList";
import { formatDivisionStep, formatStopCondition } from "./lineFormat";

const DIVISION_LIMITS = { maxCount: 12, headCount: 6, tailCount: 2 };

/** `analysis` is the result of `analyzePrimality`. */
export function describeTrialDivisions(analysis, format) {
  const { t } = format;
  const { n, isPrime, divisions } = analysis;
  const { head, omitted, tail } = summarizeList(divisions, DIVISION_LIMITS);

  function describeDivision(division) {
    const isExact = division.remainder === 0;
    return {
      equality: formatDivisionStep(division, format),
      note: t(isExact ? "trialDivision.exact" : "trialDivision.inexact", division),
      tones: [isExact ? "green" : "yellow"],
    };
  }

  const lines = head.map(describeDivision);
  if (omitted.length > 0) {
    const note = t("trialDivision.omitted", {
      primeCount: omitted.length,
      firstPrime: omitted[0].divisor,
      lastPrime: omitted.at(-1).divisor,
    });
    lines.push({ note }, ...tail.map(describeDivision));
  }
  if (isPrime) {
    const note = t(divisions.length > 0 ? "trialDivision.stop" : "trialDivision.noCandidate", {
      n,
    });
    lines.push({ equality: formatStopCondition(analysis, format), note });
  }

  return {
    question: t("trialDivision.question", { n }),
    lines,
    conclusion: {
      expressions: isPrime ? [] : [format.formatDivision(divisions.at(-1))],
      sentence: t(isPrime ? "prime" : "composite", { n }),
    },
  };
}
