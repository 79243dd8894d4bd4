import { divideWithRemainder } from "../../arithmetic/divisors";
import { createDistractor, createPhrase, defineQuestion } from "./defineQuestion";

const TERMS = ["dividend", "divisor", "quotient", "remainder"];

function listTermDistractors(correctTerm, getChoice) {
  return TERMS.filter((term) => term !== correctTerm).map((term) =>
    createDistractor(getChoice(term), "divisionTermSwap"),
  );
}

/** Returns the only digit after the decimal point of the division's exact quotient. */
function getDecimalDigit({ divisor, remainder }) {
  return (10 * remainder) / divisor;
}

function askTermName(dividend, divisor, term) {
  const division = divideWithRemainder(dividend, divisor);
  return {
    kind: "termName",
    values: { ...division, n: division[term], term: createPhrase(term) },
    answer: createPhrase(term),
    distractors: listTermDistractors(term, (otherTerm) => createPhrase(otherTerm)),
  };
}

function askTermValue(dividend, divisor, term) {
  const division = divideWithRemainder(dividend, divisor);
  return {
    kind: "termValue",
    values: { ...division, term: createPhrase(term) },
    answer: division[term],
    distractors: listTermDistractors(term, (otherTerm) => division[otherTerm]),
  };
}

function askRemainder(dividend, divisor) {
  const division = divideWithRemainder(dividend, divisor);
  return {
    kind: "remainder",
    values: division,
    answer: division.remainder,
    distractors: [
      createDistractor(getDecimalDigit(division), "decimalAsRemainder"),
      createDistractor(division.quotient, "divisionTermSwap"),
      createDistractor(division.remainder + divisor, "remainderTooLarge"),
    ],
  };
}

function askLeftoverCards(dividend, divisor) {
  return { ...askRemainder(dividend, divisor), kind: "leftoverCards" };
}

function askFullBoxes(dividend, divisor) {
  const division = divideWithRemainder(dividend, divisor);
  return {
    kind: "fullBoxes",
    values: division,
    answer: division.quotient,
    distractors: [
      createDistractor(division.remainder, "divisionTermSwap"),
      createDistractor(division.quotient - 1, "remainderTooLarge"),
      createDistractor(division.quotient + 1),
    ],
  };
}

function askDivisionResult(dividend, divisor) {
  const division = divideWithRemainder(dividend, divisor);
  const { quotient, remainder } = division;
  const createResult = (q, r) => createPhrase("divisionResult", { quotient: q, remainder: r });
  return {
    kind: "divisionResult",
    values: division,
    answer: createResult(quotient, remainder),
    distractors: [
      createDistractor(createResult(quotient - 1, remainder + divisor), "remainderTooLarge"),
      createDistractor(createResult(remainder, quotient), "divisionTermSwap"),
      createDistractor(createResult(quotient, getDecimalDigit(division)), "decimalAsRemainder"),
    ],
  };
}

function askEquality(dividend, divisor) {
  const division = divideWithRemainder(dividend, divisor);
  const { quotient, remainder } = division;
  const createEquality = (key, q, r) =>
    createPhrase(key, { dividend, divisor, quotient: q, remainder: r });
  const oversizedRemainder = remainder + divisor;
  return {
    kind: "equality",
    values: division,
    answer: createEquality("sum", quotient, remainder),
    distractors: [
      createDistractor(createEquality("sum", remainder, quotient), "divisionTermSwap"),
      createDistractor(
        createEquality("sum", quotient - 1, oversizedRemainder),
        "remainderTooLarge",
      ),
      createDistractor(createEquality("difference", quotient + 1, divisor - remainder)),
    ],
  };
}

function askDividend(dividend, divisor) {
  const division = divideWithRemainder(dividend, divisor);
  const { quotient, remainder } = division;
  return {
    kind: "dividend",
    values: division,
    answer: dividend,
    distractors: [
      createDistractor(divisor * remainder + quotient, "divisionTermSwap"),
      createDistractor(divisor * quotient),
      createDistractor(quotient * remainder + divisor, "divisionTermSwap"),
    ],
  };
}

function askPossibleRemainder(divisor, answer, wrongChoices) {
  return {
    kind: "possibleRemainder",
    values: { divisor, maxRemainder: divisor - 1 },
    answer,
    distractors: wrongChoices.map((choice) => createDistractor(choice, "remainderTooLarge")),
  };
}

function askExactRemainder(dividend, divisor) {
  const division = divideWithRemainder(dividend, divisor);
  return {
    kind: "exactRemainder",
    values: division,
    answer: 0,
    distractors: [
      createDistractor(1),
      createDistractor(divisor, "remainderTooLarge"),
      createDistractor(division.quotient, "divisionTermSwap"),
    ],
  };
}

function askTrueSentence(dividend, divisor, correctRelation) {
  const descending = { a: dividend, b: divisor };
  const ascending = { a: divisor, b: dividend };
  const trueOperands = {
    isMultiple: descending,
    isDivisor: ascending,
    isDivisible: descending,
    divides: ascending,
  };
  const distractors = Object.entries(trueOperands)
    .filter(([relation]) => relation !== correctRelation)
    .map(([relation, { a, b }]) =>
      createDistractor(createPhrase(relation, { a: b, b: a }), "multipleDivisorSwap"),
    );
  return {
    kind: "trueSentence",
    values: divideWithRemainder(dividend, divisor),
    answer: createPhrase(correctRelation, trueOperands[correctRelation]),
    distractors,
  };
}

export const VOCABULARY_QUESTIONS = [
  defineQuestion("vocabulary-01", "A", askTermName(68, 7, "dividend")),
  defineQuestion("vocabulary-02", "B", askTermName(38, 4, "divisor")),
  defineQuestion("vocabulary-03", "C", askTermName(47, 5, "quotient")),
  defineQuestion("vocabulary-04", "D", askTermName(59, 8, "remainder")),
  defineQuestion("vocabulary-05", "A", askTermValue(53, 6, "remainder")),
  defineQuestion("vocabulary-06", "B", askTermValue(75, 9, "quotient")),
  defineQuestion("vocabulary-07", "C", askTermValue(31, 4, "divisor")),
  defineQuestion("vocabulary-08", "D", askTermValue(44, 7, "dividend")),
  defineQuestion("vocabulary-09", "A", askRemainder(34, 5)),
  defineQuestion("vocabulary-10", "B", askRemainder(27, 6)),
  defineQuestion("vocabulary-11", "C", askRemainder(17, 5)),
  defineQuestion("vocabulary-12", "D", askRemainder(38, 4)),
  defineQuestion("vocabulary-13", "A", askLeftoverCards(30, 4)),
  defineQuestion("vocabulary-14", "C", askLeftoverCards(52, 8)),
  defineQuestion("vocabulary-15", "B", askFullBoxes(50, 6)),
  defineQuestion("vocabulary-16", "D", askFullBoxes(100, 12)),
  defineQuestion("vocabulary-17", "A", askDivisionResult(37, 5)),
  defineQuestion("vocabulary-18", "B", askDivisionResult(26, 4)),
  defineQuestion("vocabulary-19", "C", askDivisionResult(45, 6)),
  defineQuestion("vocabulary-20", "D", askDivisionResult(60, 8)),
  defineQuestion("vocabulary-21", "A", askEquality(58, 7)),
  defineQuestion("vocabulary-22", "B", askEquality(29, 3)),
  defineQuestion("vocabulary-23", "C", askEquality(67, 9)),
  defineQuestion("vocabulary-24", "D", askEquality(43, 5)),
  defineQuestion("vocabulary-25", "A", askDividend(46, 6)),
  defineQuestion("vocabulary-26", "B", askDividend(43, 8)),
  defineQuestion("vocabulary-27", "C", askDividend(39, 4)),
  defineQuestion("vocabulary-28", "D", askDividend(65, 7)),
  defineQuestion("vocabulary-29", "A", askPossibleRemainder(7, 6, [7, 8, 14])),
  defineQuestion("vocabulary-30", "B", askPossibleRemainder(4, 0, [4, 5, 8])),
  defineQuestion("vocabulary-31", "C", askPossibleRemainder(9, 8, [10, 18, 9])),
  defineQuestion("vocabulary-32", "D", askPossibleRemainder(12, 11, [15, 12, 13])),
  defineQuestion("vocabulary-33", "A", askExactRemainder(91, 7)),
  defineQuestion("vocabulary-34", "B", askExactRemainder(72, 6)),
  defineQuestion("vocabulary-35", "C", askExactRemainder(120, 8)),
  defineQuestion("vocabulary-36", "D", askExactRemainder(56, 4)),
  defineQuestion("vocabulary-37", "A", askTrueSentence(24, 6, "isMultiple")),
  defineQuestion("vocabulary-38", "B", askTrueSentence(35, 7, "isDivisor")),
  defineQuestion("vocabulary-39", "C", askTrueSentence(54, 9, "isDivisible")),
  defineQuestion("vocabulary-40", "D", askTrueSentence(48, 8, "divides")),
];
