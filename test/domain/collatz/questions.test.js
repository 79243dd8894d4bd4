import * as fc from "fast-check";

import { INITIAL_ATTEMPT, submitAnswer } from "../../../src/domain/collatz/attempt";
import { getQuestionFigure } from "../../../src/domain/collatz/questionFigure";
import { QUESTIONS } from "../../../src/domain/collatz/questions";
import { computeCollatzSequence } from "../../../src/domain/collatz/sequence";
import { ACTIVITY_STEP_COUNTS } from "../../../src/domain/records/activityProgress";

const QUESTIONS_BY_ID = Object.fromEntries(QUESTIONS.map((question) => [question.id, question]));

function submitAnswers(id, answers) {
  return answers.reduce(
    (attempt, answer) => submitAnswer(QUESTIONS_BY_ID[id], attempt, answer),
    INITIAL_ATTEMPT,
  );
}

test("there is one question per step of the activity", () => {
  expect(QUESTIONS).toHaveLength(ACTIVITY_STEP_COUNTS.syracuse);
});

test.each([
  ["singleStep", [5, 22]],
  ["allTerms", [3, 10, 5, 16, 8, 4, 2, 1]],
  ["stepCount", [8]],
  ["maxTerm", [16]],
  ["cycle", ["cycle"]],
  ["chartReading", [16, 52]],
  ["comparison", ["no"]],
  ["startSearch", [5]],
  ["startSearch", [32]],
  ["doubledStart", [112]],
  ["proof", ["no"]],
])("%s is solved by %j", (id, answers) => {
  expect(submitAnswers(id, answers).status).toBe("solved");
});

test.each([
  ["singleStep", [31], "evenTerm"],
  ["singleStep", [5, 3], "oddTerm"],
  ["singleStep", [5, 21], "missingIncrement"],
  ["stepCount", [9], "termsCounted"],
  ["stepCount", [7], "wrongStepCount"],
  ["maxTerm", [10], "wrongMaxTerm"],
  ["chartReading", [17], "termsCounted"],
  ["comparison", ["yes"], "wrongChoice"],
  ["doubledStart", [111], "firstStepOmitted"],
  ["doubledStart", [222], "firstStepIgnored"],
])("%s answered %j gives the error %s", (id, answers, expectedCode) => {
  expect(submitAnswers(id, answers).error.code).toBe(expectedCode);
});

test("a wrong answer keeps the parts already answered", () => {
  expect(submitAnswers("allTerms", [3, 10, 99]).partIndex).toBe(2);
});

test("a wrong start value is rejected with its own step count", () => {
  fc.assert(
    fc.property(fc.integer({ min: 33, max: 1000000 }), (startValue) => {
      const { error } = submitAnswers("startSearch", [startValue]);

      expect(error.count).toBe(computeCollatzSequence(startValue).stepCount);
    }),
  );
});

test.each([
  ["allTerms", [3], { chains: [[6, 3, null]], charts: [] }],
  ["cycle", [], { chains: [[1, null]], charts: [[6, 3, 10, 5, 16, 8, 4, 2, 1]] }],
  ["startSearch", [], { chains: [], charts: [] }],
  ["startSearch", [4], { chains: [], charts: [[4, 2, 1]] }],
  ["doubledStart", [], { chains: [], charts: [computeCollatzSequence(27).terms] }],
])("the figure of %s after %j hides the solution", (id, answers, expectedFigure) => {
  expect(getQuestionFigure(QUESTIONS_BY_ID[id], submitAnswers(id, answers))).toEqual(
    expectedFigure,
  );
});
