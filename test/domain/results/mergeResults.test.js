import * as fc from "fast-check";

import { isAbsent } from "../../../src/domain/quiz/scoreAnswers";
import { findKeyDifferences } from "../../../src/domain/results/findKeyDifferences";
import { findDuplicates, mergeResults } from "../../../src/domain/results/mergeResults";

const QUESTIONS = [
  { topic: "vocabulary", correctIndex: 0 },
  { topic: "rules", correctIndex: 1 },
];

let idCount = 0;

/** Converts "label: letters", with "." for no answer, to a parsed row. */
function createRow(text) {
  const [pupilLabel, letters] = text.split(": ");
  const answers = [...letters].map((letter) => (letter === "." ? null : "ABCD".indexOf(letter)));
  return { pupilLabel, answers };
}

function formatResult({ pupilLabel, answers }) {
  return `${pupilLabel}: ${answers.map((answer) => "ABCD"[answer] ?? ".").join("")}`;
}

function createStoredResults(texts) {
  return texts.map((text, index) => ({ id: `stored-${index}`, ...createRow(text) }));
}

function mergeRows(storedResults, rowTexts, duplicateStrategy = "overwrite") {
  return mergeResults(storedResults, {
    rows: rowTexts.map(createRow),
    sessionId: "session-1",
    questions: QUESTIONS,
    duplicateStrategy,
    createId: () => `new-${(idCount += 1)}`,
  });
}

describe("mergeResults", () => {
  test("a new row is scored with the quiz's key", () => {
    expect(mergeRows([], ["Zoé: AC"]).sessionResults).toEqual([
      {
        id: expect.stringMatching(/^new-/),
        sessionId: "session-1",
        pupilLabel: "Zoé",
        answers: [0, 2],
        scoreByTopic: { vocabulary: 1, rules: 0 },
        total: 1,
      },
    ]);
  });

  test.each([
    ["replaces a pupil in position", ["Léa: AA", "Zoé: BB"], ["Léa: CC"], ["Léa: CC", "Zoé: BB"]],
    ["ignores letter case", ["LÉA: AA"], ["Léa: CC"], ["Léa: CC"]],
    ["keeps the last of two rows", [], ["Léa: AA", "Léa: BB"], ["Léa: BB"]],
    ["keeps stored answers against an empty row", ["Léa: AA"], ["Léa: .."], ["Léa: AA"]],
    ["keeps an earlier row against an empty row", [], ["Léa: AA", "Léa: .."], ["Léa: AA"]],
    [
      "matches a repeated label with its numbered pupil",
      ["Léa: AA", "Léa (2): .."],
      ["Léa: ..", "Léa: BB"],
      ["Léa: AA", "Léa (2): BB"],
    ],
    ["accepts __proto__ as a label", ["__proto__: AA"], ["__proto__: BB"], ["__proto__: BB"]],
  ])("overwrite %s", (_name, storedTexts, rowTexts, expectedTexts) => {
    const { sessionResults } = mergeRows(createStoredResults(storedTexts), rowTexts);
    expect(sessionResults.map(formatResult)).toEqual(expectedTexts);
  });

  test.each([
    ["numbers the new pupil", ["Léa: AA"], ["Léa: BB"], ["Léa: AA", "Léa (2): BB"]],
    ["numbers an absent namesake", [], ["Léa: AA", "Léa: .."], ["Léa: AA", "Léa (2): .."]],
    ["adds no empty copy of a stored pupil", ["Léa: AA"], ["Léa: .."], ["Léa: AA"]],
    [
      "skips a number that a later row uses",
      ["Léa: AA"],
      ["Léa: BB", "Léa (2): CC"],
      ["Léa: AA", "Léa (3): BB", "Léa (2): CC"],
    ],
    [
      "continues the numbering of two stored namesakes",
      ["Léa: AA", "Léa (2): BB"],
      ["Léa: CC", "Léa: DD"],
      ["Léa: AA", "Léa (2): BB", "Léa (3): CC", "Léa (4): DD"],
    ],
  ])("keepBoth %s", (_name, storedTexts, rowTexts, expectedTexts) => {
    const { sessionResults } = mergeRows(createStoredResults(storedTexts), rowTexts, "keepBoth");
    expect(sessionResults.map(formatResult)).toEqual(expectedTexts);
  });

  test("an overwritten result keeps its id and loses its corrections", () => {
    const storedResult = { id: "a", ...createRow("Léa: AA"), correctedQuestionIndexes: [1] };
    const [result] = mergeRows([storedResult], ["Léa: BB"]).sessionResults;

    expect(result.id).toBe("a");
    expect(result).not.toHaveProperty("correctedQuestionIndexes");
  });

  test("importedCount leaves out the rows that change nothing", () => {
    const storedResults = createStoredResults(["Léa: AA", "Noé: .."]);
    expect(mergeRows(storedResults, ["Léa: ..", "Noé: AB", "Zoé: BB"]).importedCount).toBe(2);
  });

  describe("for any two files", () => {
    const rowTextsArbitrary = fc.array(
      fc
        .tuple(
          fc.constantFrom("Léa", "léa", "Léa (2)", "Léa (3)", "Noé"),
          fc.constantFrom("..", "AB", "C."),
        )
        .map((parts) => parts.join(": ")),
    );
    const storedResultsArbitrary = rowTextsArbitrary.map(
      (rowTexts) => mergeRows([], rowTexts, "keepBoth").sessionResults,
    );
    const countPresent = (results) => results.filter((result) => !isAbsent(result)).length;

    test("keepBoth loses no answers", () => {
      fc.assert(
        fc.property(storedResultsArbitrary, rowTextsArbitrary, (storedResults, rowTexts) => {
          const { sessionResults } = mergeRows(storedResults, rowTexts, "keepBoth");
          expect(countPresent(sessionResults)).toBe(
            countPresent([...storedResults, ...rowTexts.map(createRow)]),
          );
        }),
      );
    });

    test("overwrite changes only the pupils that findDuplicates lists", () => {
      fc.assert(
        fc.property(storedResultsArbitrary, rowTextsArbitrary, (storedResults, rowTexts) => {
          const toKey = ({ pupilLabel }) => pupilLabel.toLowerCase();
          const listedKeys = findDuplicates(storedResults, rowTexts.map(createRow)).map(toKey);
          const unlistedResults = storedResults.filter((row) => !listedKeys.includes(toKey(row)));

          expect(mergeRows(storedResults, rowTexts).sessionResults).toEqual(
            expect.arrayContaining(unlistedResults),
          );
        }),
      );
    });
  });
});

describe("findDuplicates", () => {
  test("lists stored and repeated labels once each", () => {
    const rows = ["Léa: AA", "Léa: BB", "Zoé: AA", "Noé: AA", "Noé: BB"].map(createRow);

    expect(findDuplicates(createStoredResults(["Léa: CC"]), rows)).toEqual([
      { pupilLabel: "Léa", hasCorrections: false },
      { pupilLabel: "Noé", hasCorrections: false },
    ]);
  });

  test("ignores a stored pupil's row without answers", () => {
    expect(findDuplicates(createStoredResults(["Léa: CC"]), [createRow("Léa: ..")])).toEqual([]);
  });

  test("marks a pupil who has corrections", () => {
    const storedResult = { ...createRow("Léa: AA"), correctedQuestionIndexes: [0] };

    expect(findDuplicates([storedResult], [createRow("Léa: BB")])).toEqual([
      { pupilLabel: "Léa", hasCorrections: true },
    ]);
  });
});

describe("findKeyDifferences", () => {
  test("lists the letters that differ", () => {
    expect(findKeyDifferences([0, 3], QUESTIONS)).toEqual([
      { questionIndex: 1, fileChoiceIndex: 3, correctIndex: 1 },
    ]);
  });

  test.each([[null], [[null, 1]]])("finds no difference in the key %j", (answerKey) => {
    expect(findKeyDifferences(answerKey, QUESTIONS)).toEqual([]);
  });
});
