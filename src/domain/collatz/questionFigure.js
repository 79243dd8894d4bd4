import { computeCollatzSequence } from "./sequence";

const CYCLE_LENGTH = 3;

/** Returns the first `knownCount` of `terms`, then `null` for the next one if there is one. */
function maskTerms(terms, knownCount) {
  return knownCount < terms.length ? [...terms.slice(0, knownCount), null] : terms;
}

/**
 * Returns what `question` shows during `attempt`, without the terms that are still to find.
 * `chains` (written out, with `null` for an unknown term) and `charts` are lists of lists of terms.
 */
export function getQuestionFigure({ id, parts, charts }, { status, partIndex, error }) {
  const isAnswered = status !== "answering";
  const [terms] = charts;

  switch (id) {
    case "singleStep": {
      const chains = parts.map(({ term, solutions }, index) => [
        term,
        index < partIndex ? solutions[0] : null,
      ]);
      return { chains, charts };
    }
    case "allTerms":
      return { chains: [maskTerms(terms, partIndex + 1)], charts: isAnswered ? charts : [] };
    case "stepCount":
    case "maxTerm":
      return { chains: charts, charts };
    case "cycle": {
      const indexOfOne = terms.indexOf(1);
      const cycleTerms = terms.slice(indexOfOne, indexOfOne + 2 * CYCLE_LENGTH + 1);
      return isAnswered
        ? { chains: [cycleTerms], charts }
        : { chains: [maskTerms(cycleTerms, 1)], charts: [terms.slice(0, indexOfOne + 1)] };
    }
    case "startSearch":
      if (isAnswered) return { chains: charts, charts };
      return { chains: [], charts: error ? [computeCollatzSequence(error.answer).terms] : [] };
    case "doubledStart":
      return { chains: [], charts: isAnswered ? charts : [terms] };
    default:
      return { chains: [], charts };
  }
}
