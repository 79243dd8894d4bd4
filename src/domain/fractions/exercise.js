import { checkFactorization } from "./checkFactorization";
import { appendFactor, expandFactors, incrementLastExponent, removeLastFactor } from "./factorList";
import { diagnoseAnswer } from "./reducedFraction";

/**
 * One fraction per progress step: a simple case, repeated primes, a numerator that cancels
 * entirely, and a common prime (23) that has no tile.
 */
export const LESSON_FRACTIONS = [
  { numerator: 18, denominator: 30 },
  { numerator: 84, denominator: 126 },
  { numerator: 26, denominator: 156 },
  { numerator: 552, denominator: 621 },
];

/** The id under which lesson progress and drill attempts are stored. */
export const FRACTIONS_ACTIVITY = "irreducibles";

export const PRIME_TILES = [2, 3, 5, 7, 11, 13, 17, 19];

const OPPOSITE_TERMS = { numerator: "denominator", denominator: "numerator" };
const PHASES_AFTER_FACTORIZATION = { numerator: "denominator", denominator: "cancellation" };

/**
 * Returns the initial state of an exercise. `phase` goes through "numerator", "denominator",
 * "cancellation", "answer" and "solved". `selection` is the `{ term, index }` of the first factor
 * of a pair to cancel. `feedback` is `{ code, isCorrect?, ...values }`, about the latest action.
 */
export function createExercise(fraction) {
  return {
    fraction,
    phase: "numerator",
    factors: { numerator: [], denominator: [] },
    selection: null,
    feedback: null,
  };
}

function editFactors(exercise, edit) {
  const { phase: term, factors } = exercise;
  return { ...exercise, factors: { ...factors, [term]: edit(factors[term]) }, feedback: null };
}

function submitFactorization(exercise) {
  const { phase: term, fraction, factors } = exercise;
  const verdict = checkFactorization(fraction[term], factors[term]);
  if (verdict === "invalid") return exercise;

  const isCorrect = verdict === "correct";
  const code = isCorrect ? `${term}Factorized` : verdict;
  const feedback = { code, isCorrect, n: fraction[term], factors: factors[term] };
  if (!isCorrect) return { ...exercise, feedback };

  // Powers are written out, so that factors can be cancelled one by one.
  const primeFactors = expandFactors(factors[term]).map((base) => ({ base, exponent: 1 }));
  return {
    ...exercise,
    phase: PHASES_AFTER_FACTORIZATION[term],
    factors: { ...factors, [term]: primeFactors },
    feedback,
  };
}

function hasUncancelledFactor(factors, prime) {
  return factors.some(({ base, isCancelled }) => base === prime && !isCancelled);
}

function cancelFactor(factors, { term, index }) {
  const cancelAtIndex = (factor, factorIndex) =>
    factorIndex === index ? { ...factor, isCancelled: true } : factor;
  return { ...factors, [term]: factors[term].map(cancelAtIndex) };
}

function pressFactor(exercise, position) {
  const { factors, selection } = exercise;
  const { term, index } = position;
  const { base: prime, isCancelled } = factors[term][index];
  if (isCancelled) return exercise;

  if (selection !== null && selection.term !== term) {
    const selectedPrime = factors[selection.term][selection.index].base;
    if (prime !== selectedPrime) {
      return { ...exercise, feedback: { code: "differentFactors", prime, selectedPrime } };
    }
    return {
      ...exercise,
      factors: cancelFactor(cancelFactor(factors, selection), position),
      selection: null,
      feedback: { code: "pairCancelled", isCorrect: true, prime },
    };
  }

  if (!hasUncancelledFactor(factors[OPPOSITE_TERMS[term]], prime)) {
    return { ...exercise, selection: null, feedback: { code: "unpairedFactor", prime, term } };
  }
  return { ...exercise, selection: selection?.index === index ? null : position, feedback: null };
}

function submitCancellation(exercise) {
  const { numerator, denominator } = exercise.factors;
  const commonFactor = numerator.find(
    ({ base, isCancelled }) => !isCancelled && hasUncancelledFactor(denominator, base),
  );
  return commonFactor
    ? { ...exercise, feedback: { code: "commonFactorRemains", prime: commonFactor.base } }
    : { ...exercise, phase: "answer", feedback: null };
}

function submitAnswer(exercise, answer) {
  const feedback = diagnoseAnswer(exercise.fraction, answer);
  return { ...exercise, phase: feedback.isCorrect ? "solved" : "answer", feedback };
}

/** The actions that each phase accepts. */
const FACTORIZATION_HANDLERS = {
  factorAppended: (exercise, { base }) =>
    editFactors(exercise, (factors) => appendFactor(factors, base)),
  exponentIncremented: (exercise) => editFactors(exercise, incrementLastExponent),
  factorRemoved: (exercise) => editFactors(exercise, removeLastFactor),
  factorizationSubmitted: submitFactorization,
};
const HANDLERS = {
  numerator: FACTORIZATION_HANDLERS,
  denominator: FACTORIZATION_HANDLERS,
  cancellation: {
    factorPressed: (exercise, { term, index }) => pressFactor(exercise, { term, index }),
    cancellationSubmitted: submitCancellation,
  },
  answer: { answerSubmitted: (exercise, { answer }) => submitAnswer(exercise, answer) },
  solved: {},
};

/** The reducer of an exercise. An action that belongs to another phase changes nothing. */
export function updateExercise(exercise, action) {
  return HANDLERS[exercise.phase][action.type]?.(exercise, action) ?? exercise;
}
