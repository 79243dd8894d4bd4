import { applyDivisibilityRule } from "../../arithmetic/divisibilityRules";
import { createDistractor, createPhrase, defineQuestion } from "./defineQuestion";

/** The divisors that a pupil who reverses an implication takes as proof of each key. */
const WEAKER_DIVISORS = { 9: [3], 10: [2, 5] };

function isDigitSumRule(divisor) {
  return applyDivisibilityRule(divisor, divisor).kind === "digitSum";
}

/** Returns the misconception of a pupil who applies the other kind of rule to `divisor`. */
function getMisappliedRule(divisor) {
  return isDigitSumRule(divisor) ? "lastDigitRuleMisapplied" : "digitSumRuleMisapplied";
}

function isAcceptedByOtherRule(n, divisor) {
  const { testedValue } = applyDivisibilityRule(n, isDigitSumRule(divisor) ? 10 : 9);
  return testedValue > 0 && testedValue % divisor === 0;
}

/** Returns the misconception under which the non-multiple `n` seems divisible by `divisor`, if any. */
function findMisconception(n, divisor) {
  if (isAcceptedByOtherRule(n, divisor)) return getMisappliedRule(divisor);
  return WEAKER_DIVISORS[divisor]?.some((weaker) => n % weaker === 0) ? "falseConverse" : null;
}

function askDivisibleNumber(divisor, answer, wrongChoices) {
  return {
    kind: "divisibleNumber",
    values: { divisor },
    rule: { n: answer, divisor },
    answer,
    distractors: wrongChoices.map((n) => createDistractor(n, findMisconception(n, divisor))),
  };
}

function askNonDivisibleNumber(divisor, answer, wrongChoices) {
  return {
    kind: "nonDivisibleNumber",
    values: { divisor },
    rule: { n: answer, divisor },
    answer,
    distractors: wrongChoices.map((n) =>
      createDistractor(n, isAcceptedByOtherRule(n, divisor) ? null : getMisappliedRule(divisor)),
    ),
  };
}

function askTestedDigits(divisor, example) {
  const [correctKey, wrongKey] = isDigitSumRule(divisor)
    ? ["digitSum", "lastDigit"]
    : ["lastDigit", "digitSum"];
  return {
    kind: "testedDigits",
    values: { divisor, example },
    rule: { n: example, divisor },
    answer: createPhrase(correctKey),
    distractors: [
      createDistractor(createPhrase("firstDigit")),
      createDistractor(createPhrase(wrongKey), getMisappliedRule(divisor)),
      createDistractor(createPhrase("digitCount")),
    ],
  };
}

function askLastDigit(prefix, divisor, answer, wrongChoices) {
  return {
    kind: "lastDigit",
    values: { prefix, divisor },
    rule: { n: 10 * prefix + answer, divisor },
    answer,
    distractors: wrongChoices.map((digit) =>
      createDistractor(digit, findMisconception(10 * prefix + digit, divisor)),
    ),
  };
}

function askRuleDivisor(n, answer, wrongChoices) {
  return {
    kind: "ruleDivisor",
    values: { n },
    rule: { n, divisor: answer },
    answer,
    distractors: wrongChoices.map((divisor) =>
      createDistractor(divisor, findMisconception(n, divisor)),
    ),
  };
}

/** `a` has a last-digit rule and `b` a digit-sum rule. */
function askBothDivisors([a, b], answer, wrongChoices) {
  const digitSum = applyDivisibilityRule(answer, b).testedValue;

  // No single misconception explains a number that is divisible by neither.
  function findFailedRuleMisconception(n) {
    if (n % a === 0) return findMisconception(n, b);
    return n % b === 0 ? findMisconception(n, a) : null;
  }

  return {
    kind: "bothDivisors",
    values: { a, b, answer, digitSum, lastDigit: answer % 10 },
    answer,
    distractors: wrongChoices.map((n) => createDistractor(n, findFailedRuleMisconception(n))),
  };
}

function askCounterexample([a, b], answer, wrongChoices) {
  const isOtherRuleAnswer = (n) => isAcceptedByOtherRule(n, a) && !isAcceptedByOtherRule(n, b);
  return {
    kind: "counterexample",
    values: { a, b, answer, factor: answer / a },
    rule: { n: answer, divisor: b },
    answer,
    distractors: wrongChoices.map((n) =>
      createDistractor(n, isOtherRuleAnswer(n) ? getMisappliedRule(a) : null),
    ),
  };
}

function askImpliedDivisor(divisor, answer, wrongChoices) {
  return {
    kind: "impliedDivisor",
    values: { divisor, answer, factor: divisor / answer },
    answer,
    distractors: wrongChoices.map((choice) =>
      createDistractor(choice, choice % divisor === 0 ? "falseConverse" : null),
    ),
  };
}

function askDigitSumDivisor(digitSum, answer, wrongChoices) {
  function findSumMisconception(divisor) {
    if (divisor === 9) return "falseConverse";
    return digitSum % divisor === 0 ? "digitSumRuleMisapplied" : null;
  }
  return {
    kind: "digitSumDivisor",
    values: { digitSum, answer },
    answer,
    distractors: wrongChoices.map((choice) =>
      createDistractor(choice, findSumMisconception(choice)),
    ),
  };
}

export const RULE_QUESTIONS = [
  defineQuestion("rules-01", "A", askDivisibleNumber(3, 852, [623, 716, 949])),
  defineQuestion("rules-02", "B", askDivisibleNumber(9, 486, [219, 573, 829])),
  defineQuestion("rules-03", "C", askDivisibleNumber(3, 741, [413, 512, 820])),
  defineQuestion("rules-04", "D", askDivisibleNumber(9, 2754, [1309, 1923, 2519])),
  defineQuestion("rules-05", "A", askDivisibleNumber(5, 170, [253, 451, 558])),
  defineQuestion("rules-06", "B", askDivisibleNumber(2, 358, [247, 463, 821])),
  defineQuestion("rules-07", "C", askDivisibleNumber(10, 2370, [1005, 1234, 4015])),
  defineQuestion("rules-08", "D", askDivisibleNumber(5, 935, [352, 507, 753])),
  defineQuestion("rules-09", "A", askNonDivisibleNumber(3, 233, [252, 471, 705])),
  defineQuestion("rules-10", "B", askNonDivisibleNumber(9, 519, [432, 675, 801])),
  defineQuestion("rules-11", "C", askNonDivisibleNumber(2, 643, [250, 476, 918])),
  defineQuestion("rules-12", "D", askNonDivisibleNumber(3, 926, [111, 345, 582])),
  defineQuestion("rules-13", "A", askTestedDigits(3, 471)),
  defineQuestion("rules-14", "B", askTestedDigits(5, 385)),
  defineQuestion("rules-15", "C", askTestedDigits(9, 738)),
  defineQuestion("rules-16", "D", askTestedDigits(2, 596)),
  defineQuestion("rules-17", "A", askLastDigit(52, 9, 2, [5, 7, 9])),
  defineQuestion("rules-18", "B", askLastDigit(71, 3, 4, [3, 6, 9])),
  defineQuestion("rules-19", "C", askLastDigit(43, 5, 5, [2, 3, 8])),
  defineQuestion("rules-20", "D", askLastDigit(64, 9, 8, [9, 2, 5])),
  defineQuestion("rules-21", "A", askRuleDivisor(514, 2, [3, 5, 10])),
  defineQuestion("rules-22", "B", askRuleDivisor(129, 3, [2, 5, 9])),
  defineQuestion("rules-23", "C", askRuleDivisor(235, 5, [2, 3, 10])),
  defineQuestion("rules-24", "D", askRuleDivisor(783, 9, [2, 10, 5])),
  defineQuestion("rules-25", "A", askBothDivisors([2, 3], 114, [123, 206, 316])),
  defineQuestion("rules-26", "B", askBothDivisors([5, 9], 405, [195, 459, 505])),
  defineQuestion("rules-27", "C", askBothDivisors([5, 3], 525, [235, 353, 753])),
  defineQuestion("rules-28", "D", askBothDivisors([2, 9], 738, [246, 369, 529])),
  defineQuestion("rules-29", "A", askCounterexample([3, 9], 132, [153, 223, 369])),
  defineQuestion("rules-30", "B", askCounterexample([5, 10], 345, [230, 451, 500])),
  defineQuestion("rules-31", "C", askCounterexample([2, 10], 456, [170, 341, 820])),
  defineQuestion("rules-32", "D", askCounterexample([3, 9], 831, [413, 522, 716])),
  defineQuestion("rules-33", "A", askImpliedDivisor(9, 3, [6, 18, 27])),
  defineQuestion("rules-34", "B", askImpliedDivisor(10, 5, [4, 20, 100])),
  defineQuestion("rules-35", "C", askImpliedDivisor(6, 3, [12, 4, 9])),
  defineQuestion("rules-36", "D", askImpliedDivisor(15, 5, [30, 10, 9])),
  defineQuestion("rules-37", "A", askDigitSumDivisor(15, 3, [5, 9, 10])),
  defineQuestion("rules-38", "B", askDigitSumDivisor(12, 3, [2, 5, 9])),
  defineQuestion("rules-39", "C", askDigitSumDivisor(18, 9, [2, 5, 10])),
  defineQuestion("rules-40", "D", askDigitSumDivisor(30, 3, [10, 5, 2])),
];
