import { createRandom } from "../random";
import { checkReducedFraction, computeFractionGcd, diagnoseAnswer } from "./reducedFraction";

/** The reducible fractions, by rising GCD. The larger reduced term is `minTerm` to `maxTerm`. */
const LEVELS = [
  { gcds: [2, 3], minTerm: 3, maxTerm: 5 },
  { gcds: [4, 5], minTerm: 3, maxTerm: 7 },
  { gcds: [6, 7], minTerm: 4, maxTerm: 7 },
  { gcds: [8, 9, 10], minTerm: 5, maxTerm: 9 },
  { gcds: [12, 14, 15], minTerm: 5, maxTerm: 9 },
  { gcds: [18, 20, 21], minTerm: 7, maxTerm: 11 },
  { gcds: [22, 26, 28], minTerm: 7, maxTerm: 12 },
  { gcds: [30, 33, 35], minTerm: 9, maxTerm: 14 },
  { gcds: [42, 45, 55, 63], minTerm: 11, maxTerm: 15 },
];

/** Terms of the irreducible fraction. All are composite, so that it looks like the others. */
const COMPOSITE_TERMS = [16, 21, 22, 25, 26, 27, 28, 33, 35, 39, 40, 44, 45, 49, 55, 63];
const IRREDUCIBLE_INDEX_RANGE = [2, 7];

export const DRILL_LENGTH = LEVELS.length + 1;

/** Returns every irreducible fraction with both terms in `terms`, except whole numbers. */
function listReducedFractions(terms) {
  return terms
    .flatMap((numerator) => terms.map((denominator) => ({ numerator, denominator })))
    .filter((fraction) => fraction.denominator > 1 && computeFractionGcd(fraction) === 1);
}

const MAX_REDUCED_TERM = LEVELS.at(-1).maxTerm;

/** Returns the fractions of a drill. They have distinct values, and exactly one is irreducible. */
export function generateDrillFractions(seed) {
  const { drawInteger, pickItem } = createRandom(seed);
  const smallTerms = Array.from({ length: MAX_REDUCED_TERM }, (_, index) => index + 1);
  const unusedFractions = new Set(listReducedFractions(smallTerms));

  const fractions = LEVELS.map(({ gcds, minTerm, maxTerm }) => {
    const candidates = [...unusedFractions].filter(({ numerator, denominator }) => {
      const largerTerm = Math.max(numerator, denominator);
      return largerTerm >= minTerm && largerTerm <= maxTerm;
    });
    const reduced = pickItem(candidates);
    unusedFractions.delete(reduced);
    const gcd = pickItem(gcds);
    return { numerator: reduced.numerator * gcd, denominator: reduced.denominator * gcd };
  });

  const irreducibleFraction = pickItem(listReducedFractions(COMPOSITE_TERMS));
  fractions.splice(drawInteger(...IRREDUCIBLE_INDEX_RANGE), 0, irreducibleFraction);
  return fractions;
}

/**
 * Returns the initial state of a drill. `results` holds the feedback on each scored answer, and
 * `feedback` that on the latest answer to the fraction at `index`.
 */
export function createDrill(seed) {
  return { fractions: generateDrillFractions(seed), index: 0, results: [], feedback: null };
}

export function isCurrentFractionAnswered({ index, results }) {
  return results.length > index;
}

/** Scores the first valid `answer` to the current fraction. An invalid one can be corrected. */
export function answerFraction(drill, answer) {
  if (isCurrentFractionAnswered(drill)) return drill;

  const fraction = drill.fractions[drill.index];
  const feedback = diagnoseAnswer(fraction, answer);
  const isScored = checkReducedFraction(fraction, answer) !== "invalid";
  return { ...drill, feedback, results: isScored ? [...drill.results, feedback] : drill.results };
}

/** Moves past the current fraction if it is answered. After the last, `index` is `DRILL_LENGTH`. */
export function advanceDrill(drill) {
  if (!isCurrentFractionAnswered(drill)) return drill;
  return { ...drill, index: drill.index + 1, feedback: null };
}
