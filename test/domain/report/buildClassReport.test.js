import * as fc from "fast-check";

import { QUESTIONS, listShownQuestions } from "../../../src/domain/quiz/questionBank";
import { buildClassReport } from "../../../src/domain/report/buildClassReport";
import { en } from "../../../src/locales/en";
import { createClassResults } from "../../fixtures/createClassResults";
import { REFERENCE_SESSION } from "../../fixtures/referenceClass";

const SHOWN_QUESTIONS = listShownQuestions(REFERENCE_SESSION);

const classArbitrary = fc.array(
  fc.string({ unit: fc.constantFrom(..."ABCD-"), minLength: 6, maxLength: 6 }),
  { maxLength: 35 },
);

function buildReport(answerRows) {
  const entries = answerRows.map((letters, index) => [`Pupil ${index}`, letters]);
  return buildClassReport(SHOWN_QUESTIONS, createClassResults(REFERENCE_SESSION, entries));
}

test("an absent pupil changes no figure", () => {
  fc.assert(
    fc.property(classArbitrary, (answerRows) => {
      expect(buildReport([...answerRows, "------"])).toEqual(buildReport(answerRows));
    }),
  );
});

test("each spread adds up to the pupils present", () => {
  fc.assert(
    fc.property(classArbitrary, (answerRows) => {
      const { analyses, presentCount } = buildReport(answerRows);

      for (const { choiceCounts, unansweredCount } of analyses) {
        expect(choiceCounts.reduce((sum, count) => sum + count, unansweredCount)).toBe(
          presentCount,
        );
      }
    }),
  );
});

test("a question that nobody answered counts in no maximum score", () => {
  expect(buildReport(["AB-DA-"]).maxScores).toEqual({
    vocabulary: 2,
    divisors: 2,
    rules: 0,
    total: 4,
  });
});

test("a topic without a scored question has no success ratio", () => {
  const { topics } = buildReport(["AB-DB-"]);

  expect(topics.map(({ successRatio }) => successRatio)).toEqual([1, 0.5, null]);
});

test("a present pupil's missing answer counts as not correct", () => {
  expect(buildReport(["AB----", "-B----"]).analyses[0].successRatio).toBe(0.5);
});

test("the three least successful questions have priority, ties in quiz order", () => {
  const { priorityAnalyses } = buildReport(["BBAABB", "AAADBB"]);

  expect(priorityAnalyses.map(({ questionIndex }) => questionIndex)).toEqual([2, 4, 0]);
});

test("neither a fully correct nor an unanswered question has priority", () => {
  expect(buildReport(["ABCDA-"]).priorityAnalyses).toEqual([]);
});

test("a tie between wrong choices prefers the one with a misconception", () => {
  const question = { topic: "rules", correctIndex: 0, misconceptions: [null, null, "m", null] };

  const { analyses } = buildClassReport([question], [{ answers: [1] }, { answers: [2] }]);

  expect(analyses[0].topWrongChoice).toEqual({ choiceIndex: 2, pupilCount: 1, misconception: "m" });
});

test("the report describes exactly the misconceptions of the question bank", () => {
  const misconceptionIds = QUESTIONS.flatMap(({ misconceptions }) => misconceptions).filter(
    Boolean,
  );

  expect(new Set(Object.keys(en.report.misconceptions))).toEqual(new Set(misconceptionIds));
});
