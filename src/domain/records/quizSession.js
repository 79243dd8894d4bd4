import { getQuestion } from "../quiz/questionBank";
import { isArrayOf, isCount, isString, isTimestamp } from "./fieldChecks";

export const TOPICS = ["vocabulary", "divisors", "rules"];

const STATUSES = ["draft", "running", "finished"];

export function isQuizSession(record) {
  return (
    isString(record.id) &&
    isString(record.classLabel) &&
    isTimestamp(record.createdAt) &&
    isArrayOf(record.topics, (topic) => TOPICS.includes(topic)) &&
    isArrayOf(record.questionIds, (id) => getQuestion(id) !== undefined) &&
    STATUSES.includes(record.status) &&
    isCount(record.currentQuestionIndex) &&
    record.currentQuestionIndex < record.questionIds.length &&
    isCount(record.shownQuestionCount) &&
    record.shownQuestionCount <= record.questionIds.length
  );
}
