import * as fc from "fast-check";

import { drawQuestionIds } from "../../../src/domain/quiz/drawQuestionIds";
import { getQuestion } from "../../../src/domain/quiz/questionBank";
import { TOPICS } from "../../../src/domain/records/quizSession";

const setupArbitrary = fc.record({
  topics: fc.subarray(TOPICS, { minLength: 1 }),
  questionCount: fc.integer({ min: 5, max: 30 }),
  seed: fc.nat(),
});

function checkEveryDraw(check) {
  fc.assert(
    fc.property(setupArbitrary, (setup) => check(drawQuestionIds(setup).map(getQuestion), setup)),
  );
}

test("draws questionCount distinct questions", () => {
  checkEveryDraw((questions, { questionCount }) => {
    expect(questions).toHaveLength(questionCount);
    expect(new Set(questions).size).toBe(questionCount);
  });
});

test("alternates between the chosen topics", () => {
  checkEveryDraw((questions, { topics }) => {
    questions.forEach(({ topic }, index) => expect(topic).toBe(topics[index % topics.length]));
  });
});

test("spreads the answer key evenly over A to D", () => {
  checkEveryDraw((questions) => {
    const counts = [0, 0, 0, 0];
    for (const { correctIndex } of questions) counts[correctIndex] += 1;

    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
  });
});

test("the default quiz repeats no kind of question", () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const ids = drawQuestionIds({ topics: TOPICS, questionCount: 15, seed });

      expect(new Set(ids.map((id) => getQuestion(id).kind)).size).toBe(15);
    }),
  );
});

test("the seed determines the draw", () => {
  const drawWithSeed = (seed) => drawQuestionIds({ topics: TOPICS, questionCount: 15, seed });

  expect(drawWithSeed(1)).toEqual(drawWithSeed(1));
  expect(drawWithSeed(1)).not.toEqual(drawWithSeed(2));
});
