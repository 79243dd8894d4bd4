import {
  CHOICE_LETTERS,
  QUESTIONS,
  getQuestion,
  listShownQuestions,
} from "../../../src/domain/quiz/questionBank";
import { TOPICS } from "../../../src/domain/records/quizSession";
import { createSession } from "../../fixtures/createSession";
import PINNED_QUESTIONS from "../../fixtures/pinnedQuestions.json";

const MISCONCEPTIONS_BY_TOPIC = {
  vocabulary: [
    "decimalAsRemainder",
    "divisionTermSwap",
    "multipleDivisorSwap",
    "remainderTooLarge",
  ],
  divisors: ["incompleteDivisorList", "multipleDivisorSwap"],
  rules: ["digitSumRuleMisapplied", "falseConverse", "lastDigitRuleMisapplied"],
};

function listTopicQuestions(topic) {
  return QUESTIONS.filter((question) => question.topic === topic);
}

function serializeChoice(choice) {
  return choice.key ? [choice.key, ...Object.values(choice.values)].join(" ") : String(choice);
}

// Stored answers are choice indexes. Add lines to the fixture for new ids; never edit a line.
test("each question keeps its pinned id, choice order and correct index", () => {
  const entries = QUESTIONS.map(({ id, correctIndex, choices }) => [
    id,
    `${correctIndex}: ${choices.map(serializeChoice).join(" | ")}`,
  ]);

  expect(Object.fromEntries(entries)).toEqual(PINNED_QUESTIONS);
});

test("ids are unique", () => {
  expect(new Set(QUESTIONS.map(({ id }) => id)).size).toBe(QUESTIONS.length);
});

describe.each(TOPICS)("topic %s", (topic) => {
  const questions = listTopicQuestions(topic);

  test.each(CHOICE_LETTERS)("has at least ten questions whose answer is %s", (letter) => {
    const matches = questions.filter(({ correctIndex }) => CHOICE_LETTERS[correctIndex] === letter);

    expect(matches.length).toBeGreaterThanOrEqual(10);
  });

  test("tags distractors with the topic's misconceptions", () => {
    const tags = new Set(questions.flatMap(({ misconceptions }) => misconceptions));

    expect(tags).toEqual(new Set([null, ...MISCONCEPTIONS_BY_TOPIC[topic]]));
  });
});

test("no correct choice has a misconception", () => {
  const tags = QUESTIONS.map(({ misconceptions, correctIndex }) => misconceptions[correctIndex]);

  expect(new Set(tags)).toEqual(new Set([null]));
});

test.each([
  ["vocabulary-11", 4, "decimalAsRemainder"],
  ["vocabulary-11", 7, "remainderTooLarge"],
  ["vocabulary-11", 3, "divisionTermSwap"],
  ["divisors-01", 6, "multipleDivisorSwap"],
  ["divisors-01", 32, null],
  ["divisors-27", 4, "incompleteDivisorList"],
  ["rules-03", 413, "lastDigitRuleMisapplied"],
  ["rules-03", 820, null],
  ["rules-02", 573, "falseConverse"],
  ["rules-05", 253, "digitSumRuleMisapplied"],
  ["rules-28", 369, "digitSumRuleMisapplied"],
  ["rules-28", 529, null],
  ["rules-29", 153, "lastDigitRuleMisapplied"],
  ["rules-30", 451, null],
])("in %s, the choice %d is tagged %s", (id, choice, expectedMisconception) => {
  const { choices, misconceptions } = getQuestion(id);

  expect(misconceptions[choices.indexOf(choice)]).toBe(expectedMisconception);
});

test("listShownQuestions stops at the furthest question reached", () => {
  const session = createSession({ shownQuestionCount: 3, currentQuestionIndex: 0 });

  expect(listShownQuestions(session).map(({ id }) => id)).toEqual(session.questionIds.slice(0, 3));
});
