import { listShownQuestions } from "../../../src/domain/quiz/questionBank";
import { correctAnswer } from "../../../src/domain/report/correctAnswer";
import { createClassResults } from "../../fixtures/createClassResults";
import { REFERENCE_SESSION } from "../../fixtures/referenceClass";

const questions = listShownQuestions(REFERENCE_SESSION);
const [result] = createClassResults(REFERENCE_SESSION, [["Léa", "ABA---"]]);

test("a correction rescores the topic and the total", () => {
  expect(correctAnswer(result, questions, 2, 2)).toMatchObject({
    answers: [0, 1, 2, null, null, null],
    scoreByTopic: { vocabulary: 1, divisors: 1, rules: 1 },
    total: 3,
  });
});

test("each corrected question is recorded once, in quiz order", () => {
  let correctedResult = correctAnswer(result, questions, 4, 0);
  correctedResult = correctAnswer(correctedResult, questions, 0, null);
  correctedResult = correctAnswer(correctedResult, questions, 4, 1);

  expect(correctedResult.correctedQuestionIndexes).toEqual([0, 4]);
});

test("choosing the current answer is not a correction", () => {
  expect(correctAnswer(result, questions, 0, 0)).toBe(result);
});
