import { isArrayOf, isCount, isObject, isString } from "./fieldChecks";

function isAnswer(value) {
  return value === null || value === 0 || value === 1 || value === 2 || value === 3;
}

export function isPupilResult(record) {
  return (
    isString(record.id) &&
    isString(record.sessionId) &&
    isString(record.pupilLabel) &&
    isArrayOf(record.answers, isAnswer) &&
    isObject(record.scoreByTopic) &&
    isCount(record.total) &&
    (record.correctedQuestionIndexes === undefined ||
      isArrayOf(record.correctedQuestionIndexes, isCount))
  );
}
