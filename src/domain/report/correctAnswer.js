import { scoreAnswers } from "../quiz/scoreAnswers";

/** Returns `result`, rescored, with `answer` (a choice index or `null`) at `questionIndex`. */
export function correctAnswer(result, questions, questionIndex, answer) {
  if (result.answers[questionIndex] === answer) return result;

  const answers = questions.map((_question, index) =>
    index === questionIndex ? answer : (result.answers[index] ?? null),
  );
  const correctedIndexes = new Set(result.correctedQuestionIndexes).add(questionIndex);
  return {
    ...result,
    answers,
    ...scoreAnswers(answers, questions),
    correctedQuestionIndexes: [...correctedIndexes].sort((a, b) => a - b),
  };
}
