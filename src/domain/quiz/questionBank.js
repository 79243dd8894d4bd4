import { DIVISOR_QUESTIONS } from "./questions/divisors";
import { RULE_QUESTIONS } from "./questions/rules";
import { VOCABULARY_QUESTIONS } from "./questions/vocabulary";

export { CHOICE_LETTERS } from "./questions/defineQuestion";

const QUESTIONS_BY_TOPIC = {
  vocabulary: VOCABULARY_QUESTIONS,
  divisors: DIVISOR_QUESTIONS,
  rules: RULE_QUESTIONS,
};

/**
 * Each question is `{ id, topic, kind, values, choices, correctIndex, misconceptions }`, where
 * `misconceptions` has an id or `null` for each choice. Stored answers depend on `id`, the order of
 * `choices` and `correctIndex`, so a changed question needs a new id.
 */
export const QUESTIONS = Object.entries(QUESTIONS_BY_TOPIC).flatMap(([topic, questions]) =>
  questions.map((question) => ({ ...question, topic })),
);

const QUESTIONS_BY_ID = new Map(QUESTIONS.map((question) => [question.id, question]));

/** Returns `undefined` for an unknown `id`. */
export function getQuestion(id) {
  return QUESTIONS_BY_ID.get(id);
}

/** Returns the questions that the class has seen, in quiz order. */
export function listShownQuestions({ questionIds, shownQuestionCount }) {
  return questionIds.slice(0, shownQuestionCount).map(getQuestion);
}
