import {
  START_VALUE_RANGE,
  computeCollatzSequence,
  computeNextTerm,
  listStartValuesWithStepCount,
} from "./sequence";

const SEQUENCE_OF_6 = computeCollatzSequence(6);
const SEQUENCE_OF_7 = computeCollatzSequence(7);
const SEQUENCE_OF_27 = computeCollatzSequence(27);
const SEQUENCE_OF_54 = computeCollatzSequence(54);
const COMPARED_SEQUENCES = [26, 27, 28].map((startValue) => computeCollatzSequence(startValue));
const COMPARED_STEP_COUNTS = COMPARED_SEQUENCES.map(({ stepCount }) => stepCount);
const TARGET_STEP_COUNT = 5;
const TARGET_START_VALUES = listStartValuesWithStepCount(TARGET_STEP_COUNT);
const CYCLE_TERMS = computeCollatzSequence(computeNextTerm(1)).terms;
/** The start value up to a million that has the most steps. */
const LONGEST_SEQUENCE = computeCollatzSequence(837799);

function createNextTermPart(term) {
  return { type: "nextTerm", term, solutions: [computeNextTerm(term)] };
}

/** `type` is "stepCount" or "maxTerm". */
function createReadingPart(type, sequence) {
  return { type, solutions: [sequence[type]] };
}

function createYesNoPart(isYes) {
  return { type: "choice", choices: ["yes", "no"], solutions: [isYes ? "yes" : "no"] };
}

function isAscending(values) {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}

/**
 * The guided questions, in order. The `parts` of a question are answered one after the other, each
 * by one of its `solutions`: a number, or one of its `choices`. `values` are those that its texts
 * quote, and `charts` are the lists of terms that it draws.
 */
export const QUESTIONS = [
  {
    id: "singleStep",
    parts: [createNextTermPart(10), createNextTermPart(7)],
    values: { evenResult: computeNextTerm(10), oddResult: computeNextTerm(7) },
    charts: [],
  },
  {
    id: "allTerms",
    parts: SEQUENCE_OF_6.terms.slice(0, -1).map(createNextTermPart),
    values: {},
    charts: [SEQUENCE_OF_6.terms],
  },
  {
    id: "stepCount",
    parts: [createReadingPart("stepCount", SEQUENCE_OF_6)],
    values: { stepCount: SEQUENCE_OF_6.stepCount, termCount: SEQUENCE_OF_6.terms.length },
    charts: [SEQUENCE_OF_6.terms],
  },
  {
    id: "maxTerm",
    parts: [createReadingPart("maxTerm", SEQUENCE_OF_6)],
    values: { maxTerm: SEQUENCE_OF_6.maxTerm },
    charts: [SEQUENCE_OF_6.terms],
  },
  {
    id: "cycle",
    parts: [{ type: "choice", choices: ["constant", "cycle", "growth"], solutions: ["cycle"] }],
    values: { nextTerm: CYCLE_TERMS[0] },
    charts: [[...SEQUENCE_OF_6.terms, ...CYCLE_TERMS, ...CYCLE_TERMS, ...CYCLE_TERMS]],
  },
  {
    id: "chartReading",
    parts: ["stepCount", "maxTerm"].map((type) => createReadingPart(type, SEQUENCE_OF_7)),
    values: { stepCount: SEQUENCE_OF_7.stepCount, maxTerm: SEQUENCE_OF_7.maxTerm },
    charts: [SEQUENCE_OF_7.terms],
  },
  {
    id: "comparison",
    parts: [createYesNoPart(isAscending(COMPARED_STEP_COUNTS))],
    values: { stepCounts: COMPARED_STEP_COUNTS },
    charts: COMPARED_SEQUENCES.map(({ terms }) => terms),
  },
  {
    id: "startSearch",
    parts: [{ type: "startValue", solutions: TARGET_START_VALUES }],
    values: { stepCount: TARGET_STEP_COUNT, startValues: TARGET_START_VALUES },
    charts: TARGET_START_VALUES.map((startValue) => computeCollatzSequence(startValue).terms),
  },
  {
    id: "doubledStart",
    parts: [
      {
        type: "doubledStepCount",
        knownStepCount: SEQUENCE_OF_27.stepCount,
        solutions: [SEQUENCE_OF_54.stepCount],
      },
    ],
    values: { knownStepCount: SEQUENCE_OF_27.stepCount, stepCount: SEQUENCE_OF_54.stepCount },
    charts: [SEQUENCE_OF_27.terms, SEQUENCE_OF_54.terms],
  },
  {
    id: "proof",
    parts: [createYesNoPart(false)],
    values: { nextStartValue: START_VALUE_RANGE.max + 1 },
    charts: [LONGEST_SEQUENCE.terms],
  },
];
