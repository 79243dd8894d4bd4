import { divideWithRemainder, listDivisors } from "../../arithmetic/divisors";
import { createDistractor, defineQuestion } from "./defineQuestion";

/** Tags with `misconception` those of `wrongChoices` that satisfy `isTypicalError`. */
function tagChoices(wrongChoices, misconception, isTypicalError) {
  return wrongChoices.map((choice) =>
    createDistractor(choice, isTypicalError(choice) ? misconception : null),
  );
}

/** Returns the distractors of a question that asks for a multiple of each of `numbers`. */
function listNonMultiples(wrongChoices, numbers) {
  return tagChoices(wrongChoices, "multipleDivisorSwap", (choice) =>
    numbers.every((n) => n % choice === 0),
  );
}

/** Returns the distractors of a question that asks for a divisor of each of `numbers`. */
function listNonDivisors(wrongChoices, numbers) {
  return tagChoices(wrongChoices, "multipleDivisorSwap", (choice) =>
    numbers.every((n) => choice % n === 0),
  );
}

function askMultiple(n, answer, wrongChoices) {
  return {
    kind: "multiple",
    values: { n, answer, factor: answer / n },
    answer,
    distractors: listNonMultiples(wrongChoices, [n]),
  };
}

function askDivisor(n, answer, wrongChoices) {
  return {
    kind: "divisor",
    values: { n, answer, factor: n / answer },
    answer,
    distractors: listNonDivisors(wrongChoices, [n]),
  };
}

function askEqualTeams(n, answer, wrongChoices) {
  return { ...askDivisor(n, answer, wrongChoices), kind: "equalTeams" };
}

function askMissingDivisor(n, answer, wrongChoices) {
  const question = askDivisor(n, answer, wrongChoices);
  const listedDivisors = listDivisors(n).filter((divisor) => divisor !== answer);
  return { ...question, kind: "missingDivisor", values: { ...question.values, listedDivisors } };
}

function askNonDivisor(n, answer, wrongChoices) {
  return {
    kind: "nonDivisor",
    values: divideWithRemainder(n, answer),
    answer,
    distractors: wrongChoices.map((choice) => createDistractor(choice, "incompleteDivisorList")),
  };
}

function askDivisorList(n, omittedDivisor) {
  const divisors = listDivisors(n);
  const incompleteList = divisors.filter((divisor) => divisor !== omittedDivisor);
  const multiples = divisors.map((_, index) => n * (index + 1));
  return {
    kind: "divisorList",
    values: { n, omittedDivisor, factor: n / omittedDivisor },
    answer: divisors,
    distractors: [
      createDistractor(divisors.slice(1, -1), "incompleteDivisorList"),
      createDistractor(multiples, "multipleDivisorSwap"),
      createDistractor(incompleteList, "incompleteDivisorList"),
    ],
  };
}

function askDivisorCount(n, wrongChoices) {
  const divisors = listDivisors(n);
  const answer = divisors.length;
  return {
    kind: "divisorCount",
    values: { n, divisors },
    answer,
    distractors: tagChoices(wrongChoices, "incompleteDivisorList", (count) => count < answer),
  };
}

function askMultipleList(n, factors) {
  const properDivisors = listDivisors(n).slice(0, -1);
  return {
    kind: "multipleList",
    values: { n, factors },
    answer: factors.map((factor) => n * factor),
    distractors: [
      createDistractor(properDivisors.slice(0, 3), "multipleDivisorSwap"),
      createDistractor([n, n + 10, n + 20]),
      createDistractor([properDivisors.at(-1), n, 2 * n], "multipleDivisorSwap"),
    ],
  };
}

function askLargestMultiple(n, limit, wrongChoices) {
  const factor = Math.floor(limit / n);
  const answer = n * factor;
  return {
    kind: "largestMultiple",
    values: { n, limit, answer, factor, nextMultiple: answer + n },
    answer,
    distractors: listNonMultiples(wrongChoices, [n]),
  };
}

function askCommonMultiple([a, b], answer, wrongChoices) {
  return {
    kind: "commonMultiple",
    values: { a, b, answer, aFactor: answer / a, bFactor: answer / b },
    answer,
    distractors: listNonMultiples(wrongChoices, [a, b]),
  };
}

function askCommonDivisor([a, b], answer, wrongChoices) {
  return {
    kind: "commonDivisor",
    values: { a, b, answer, aFactor: a / answer, bFactor: b / answer },
    answer,
    distractors: listNonDivisors(wrongChoices, [a, b]),
  };
}

export const DIVISOR_QUESTIONS = [
  defineQuestion("divisors-01", "A", askMultiple(12, 36, [6, 32, 4])),
  defineQuestion("divisors-02", "B", askMultiple(8, 56, [4, 28, 18])),
  defineQuestion("divisors-03", "C", askMultiple(15, 45, [5, 25, 55])),
  defineQuestion("divisors-04", "D", askMultiple(14, 42, [2, 7, 34])),
  defineQuestion("divisors-05", "A", askDivisor(42, 7, [8, 12, 84])),
  defineQuestion("divisors-06", "B", askDivisor(56, 8, [6, 16, 112])),
  defineQuestion("divisors-07", "C", askDivisor(45, 15, [4, 10, 90])),
  defineQuestion("divisors-08", "D", askDivisor(26, 13, [52, 6, 4])),
  defineQuestion("divisors-09", "A", askEqualTeams(28, 4, [5, 6, 8])),
  defineQuestion("divisors-10", "C", askEqualTeams(27, 9, [2, 7, 13])),
  defineQuestion("divisors-11", "B", askLargestMultiple(7, 60, [49, 57, 63])),
  defineQuestion("divisors-12", "D", askLargestMultiple(8, 100, [88, 98, 104])),
  defineQuestion("divisors-13", "A", askMissingDivisor(30, 6, [4, 12, 60])),
  defineQuestion("divisors-14", "B", askMissingDivisor(24, 8, [5, 9, 48])),
  defineQuestion("divisors-15", "C", askMissingDivisor(36, 12, [8, 72, 16])),
  defineQuestion("divisors-16", "D", askMissingDivisor(32, 16, [64, 6, 12])),
  defineQuestion("divisors-17", "A", askNonDivisor(30, 4, [1, 15, 30])),
  defineQuestion("divisors-18", "B", askNonDivisor(48, 9, [1, 16, 48])),
  defineQuestion("divisors-19", "C", askNonDivisor(40, 12, [1, 8, 40])),
  defineQuestion("divisors-20", "D", askNonDivisor(54, 12, [54, 27, 1])),
  defineQuestion("divisors-21", "A", askDivisorList(12, 4)),
  defineQuestion("divisors-22", "B", askDivisorList(18, 6)),
  defineQuestion("divisors-23", "C", askDivisorList(20, 5)),
  defineQuestion("divisors-24", "D", askDivisorList(16, 8)),
  defineQuestion("divisors-25", "A", askDivisorCount(25, [1, 2, 5])),
  defineQuestion("divisors-26", "B", askDivisorCount(15, [2, 5, 15])),
  defineQuestion("divisors-27", "C", askDivisorCount(28, [4, 5, 7])),
  defineQuestion("divisors-28", "D", askDivisorCount(40, [4, 6, 7])),
  defineQuestion("divisors-29", "A", askMultipleList(6, [2, 3, 5])),
  defineQuestion("divisors-30", "B", askMultipleList(8, [1, 3, 5])),
  defineQuestion("divisors-31", "C", askMultipleList(12, [2, 4, 5])),
  defineQuestion("divisors-32", "D", askMultipleList(15, [1, 2, 4])),
  defineQuestion("divisors-33", "A", askCommonMultiple([4, 6], 12, [2, 16, 18])),
  defineQuestion("divisors-34", "B", askCommonMultiple([6, 9], 18, [3, 24, 27])),
  defineQuestion("divisors-35", "C", askCommonMultiple([10, 15], 30, [5, 20, 45])),
  defineQuestion("divisors-36", "D", askCommonMultiple([8, 12], 48, [4, 32, 36])),
  defineQuestion("divisors-37", "A", askCommonDivisor([18, 30], 6, [9, 10, 90])),
  defineQuestion("divisors-38", "B", askCommonDivisor([14, 35], 7, [5, 14, 70])),
  defineQuestion("divisors-39", "C", askCommonDivisor([24, 40], 8, [5, 6, 120])),
  defineQuestion("divisors-40", "D", askCommonDivisor([27, 36], 9, [108, 4, 6])),
];
