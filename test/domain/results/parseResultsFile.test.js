import * as fc from "fast-check";

import { ResultsFileError } from "../../../src/domain/results/ResultsFileError";
import { formatColumnName } from "../../../src/domain/results/formatColumnName";
import { parseResultsFile } from "../../../src/domain/results/parseResultsFile";
import { readSampleText } from "../../fixtures/readSampleFile";
import EXPECTED_BY_FILE_NAME from "../../fixtures/results-files/expected.json";
import { LAYOUT_NAMES, createFileContent, writeResultsFile } from "../../fixtures/writeResultsFile";

const SAMPLES = Object.entries(EXPECTED_BY_FILE_NAME);
const VALID_SAMPLES = SAMPLES.filter(([, { errorCode }]) => !errorCode);
// `pickResultsFile` raises invalidEncoding, before there is any text to parse.
const INVALID_SAMPLES = SAMPLES.filter(
  ([, { errorCode }]) => errorCode && errorCode !== "invalidEncoding",
);

/** Returns each pupil as "label: letters", with "." for no answer. */
function parsePupils(lines, ...questionCounts) {
  return parseResultsFile(lines.join("\n"), ...questionCounts).rows.map(
    ({ pupilLabel, answers }) =>
      `${pupilLabel}: ${answers.map((answer) => "ABCD"[answer] ?? ".").join("")}`,
  );
}

/** Returns the code and details of the `ResultsFileError`, or `null` if the file is accepted. */
function getRefusal(lines, ...questionCounts) {
  try {
    parseResultsFile(lines.join("\n"), ...questionCounts);
    return null;
  } catch (error) {
    if (!(error instanceof ResultsFileError)) throw error;
    return { code: error.code, ...error.details };
  }
}

describe("samples", () => {
  test.each(VALID_SAMPLES)("%s is read", (fileName, expected) => {
    expect(parseResultsFile(readSampleText(fileName), 5)).toEqual(expected);
  });

  test.each(INVALID_SAMPLES)("%s is refused", (fileName, { errorCode }) => {
    expect(getRefusal([readSampleText(fileName)], 5).code).toBe(errorCode);
  });

  describe.each([
    ["carriage returns", (text) => text.replace(/\r?\n/g, "\r")],
    ["mixed line endings", (text) => text.replace(/\r?\n/g, "\r\n").replace("\r\n", "\n")],
    ["a byte order mark", (text) => `\uFEFF${text}`],
    ["decomposed accents", (text) => text.normalize("NFD")],
    ["a title row", (text) => `Quiz, 5e B; lundi\n\n${text}`],
    ["spaces around cells", (text) => text.replace(/[\t;]/g, " $& ")],
    ["an empty first column", (text) => text.replace(/^(?=.*([\t;]))/gm, "$1")],
    ["scores turned into dates", (text) => text.replace(/(\d)\/5/g, "0$1-mai")],
    ["NUL characters", (text) => text.replace("T.", "T.\0")],
  ])("with %s", (_name, transformText) => {
    test("every sample gives the same result", () => {
      for (const [fileName, expected] of VALID_SAMPLES) {
        const result = parseResultsFile(transformText(readSampleText(fileName)), 5);
        expect({ fileName, ...result }).toEqual({ fileName, ...expected });
      }
    });
  });
});

describe("plain table", () => {
  test("questions are ordered by their numbers", () => {
    expect(parsePupils(["Q3,Q1,Pupil,Q2", "C,A,Zoé,B"], 3)).toEqual(["Zoé: ABC"]);
  });

  test("bare numbers title the questions", () => {
    expect(parsePupils(["Élève;1;2", "Zoé;A;B"], 2)).toEqual(["Zoé: AB"]);
  });

  test("a bare number beside Q titles is not a question", () => {
    expect(parsePupils(["Nom;Q1;Q2;20", "Zoé;A;B;15"], 2)).toEqual(["Zoé: AB"]);
  });

  test("the label starts with the first name", () => {
    expect(parsePupils(["Nom;Prénom;Q1", "T.;Zoé;A"], 1)).toEqual(["Zoé T.: A"]);
  });

  test("an untitled first column holds the labels", () => {
    expect(parsePupils([";Q1;Q2", "Zoé;A;B"], 2)).toEqual(["Zoé: AB"]);
  });

  test("commas in labels do not change the delimiter", () => {
    expect(parsePupils(["Nom, Prénom;Q1", "T., Zoé, Léa;A"], 1)).toEqual(["T., Zoé, Léa: A"]);
  });

  test("a remark that lists questions is not a header", () => {
    const lines = ["Nom;Q1;Remarque", "Zoé;A;revoir Q1, Q2, Q3"];
    expect(parsePupils(lines, 1)).toEqual(["Zoé: A"]);
  });

  test.each(["Corrigé", "Bonnes réponses", "ANSWER KEY"])("%s labels the key row", (label) => {
    expect(parseResultsFile(`Nom;Q1;Q2\nZoé;A;A\n${label};B;C`, 2)).toEqual({
      answerKey: [1, 2],
      rows: [{ pupilLabel: "Zoé", answers: [0, 0] }],
    });
  });

  test.each(["Moyenne", "Averages", "Totaux"])("%s is not a pupil", (label) => {
    expect(parsePupils(["Nom;Q1", "Zoé;A", `${label};50 %`], 1)).toEqual(["Zoé: A"]);
  });

  test("a prefilled row number without a name is skipped", () => {
    expect(parsePupils(["N°;Nom;Q1", "1;Zoé;A", "2;;"], 1)).toEqual(["Zoé: A"]);
  });

  test("a run of combining marks is cut to 30", () => {
    const lines = ["Nom;Q1", `x${"\u0316".repeat(1000)};A`];
    expect(parsePupils(lines, 1)).toEqual([`x${"\u0316".repeat(30)}: A`]);
  });

  test("equal labels are both returned", () => {
    expect(parsePupils(["Nom;Q1", "Léa;A", "Léa;B"], 1)).toEqual(["Léa: A", "Léa: B"]);
  });

  test.each(["-", "–", "abs", "ABS", "E", "A,C", "BD", "a c"])("%s is no answer", (cell) => {
    expect(parsePupils(["Nom;Q1;Q2", `Zoé;${cell};B`], 2)).toEqual(["Zoé: .B"]);
  });
});

describe("table without a header", () => {
  test("an absent first pupil is kept", () => {
    expect(parsePupils(["Maël;;", "Zoé;A;B"], 2)).toEqual(["Maël: ..", "Zoé: AB"]);
  });

  test("a padded title followed by an empty row is not a pupil", () => {
    expect(parsePupils(["Quiz 5e B;;", ";;", "Zoé;A;B"], 2)).toEqual(["Zoé: AB"]);
  });

  test("an invalid answer in the first row does not make it a title", () => {
    expect(getRefusal(["Zoé;F;B", "Noé;A;B"], 2)).toMatchObject({ code: "invalidAnswer" });
  });

  test("an unknown header is refused", () => {
    const lines = ["Qui;Groupe;Reste de 47", "Zoé;A;B"];
    expect(getRefusal(lines, 2)).toEqual({ code: "unknownFormat" });
  });

  test("rows of letters without labels are refused", () => {
    expect(getRefusal(["A;B;C", "B;B;D"], 2)).toEqual({ code: "unknownFormat" });
  });
});

describe("QCMCam 1", () => {
  const HEADER = "id;Nom;Q1;Q2;Q3;Q4;Q5;Score";

  test("two separate undisplayed questions are both realigned", () => {
    expect(parsePupils([HEADER, "1;Zoé;A;;;B;;;C;3"], 5)).toEqual(["Zoé: A.B.C"]);
  });

  test("a displayed question that nobody answered keeps its column", () => {
    expect(parsePupils([HEADER, "1;Zoé;A;;B;;;C;3"], 5)).toEqual(["Zoé: A.B.C"]);
  });

  test("a surplus that fits two runs is refused", () => {
    const refusal = getRefusal([HEADER, "1;Zoé;;;A;B;;;2"], 5);
    expect(refusal).toEqual({ code: "ambiguousColumns", surplusCount: 1 });
  });

  test("a surplus that fits no run is refused", () => {
    expect(getRefusal([HEADER, "1;Zoé;A;B;C;D;A;B;3"], 5).code).toBe("ambiguousColumns");
  });

  test("scores in different columns are refused", () => {
    const refusal = getRefusal([HEADER, "1;Zoé;A;;;B;C;D;3", "2;Noé;A;;B;C;D;3"], 5);
    expect(refusal).toEqual({ code: "misalignedRow", rowNumber: 3 });
  });

  test("an absent pupil added without a score fits shifted rows", () => {
    const lines = [HEADER, "1;Zoé;A;;;B;C;D;3", ";Noé"];
    expect(parsePupils(lines, 5)).toEqual(["Zoé: A.BCD", "Noé: ....."]);
  });

  test("a pupil added without an id is not the key row", () => {
    const lines = [HEADER, "1;Zoé;A;B;C;D;A;3", ";Noé;B;B;B;B;B"];
    expect(parsePupils(lines, 5)).toEqual(["Zoé: ABCDA", "Noé: BBBBB"]);
  });
});

describe("Plickers", () => {
  const HEADER_LINES = ["Card #;Student Name;Answered;Un;Deux", ";;;A;B"];

  test("equal labels get their card numbers", () => {
    const lines = [...HEADER_LINES, "3;Léa;2;A;B", "17;Léa;2;C;D"];
    expect(parsePupils(lines, 2)).toEqual(["Léa (3): AB", "Léa (17): CD"]);
  });

  test("a card number with a decimal part still marks an absent pupil", () => {
    expect(parsePupils([...HEADER_LINES, "1,0;Maël;0;-;-"], 2)).toEqual(["Maël: .."]);
  });

  test("a pupil added without a card number is kept", () => {
    const lines = [...HEADER_LINES, "1;Zoé;2;A;B", ";Noé;;C;D"];
    expect(parsePupils(lines, 2)).toEqual(["Zoé: AB", "Noé: CD"]);
  });

  test("a last question without a title is read", () => {
    expect(parsePupils(["Card #;Name;Answered;Un;", "1;Zoé;2;A;B"], 2)).toEqual(["Zoé: AB"]);
  });
});

describe("ZipGrade", () => {
  const HEADER = "FirstName,LastName,Stu1,Stu2,Stu3,Key1,Key2,Key3";

  test("the key is read from Key columns, without the empty padding question", () => {
    expect(parseResultsFile(`${HEADER}\nZoé,T.,A,B,,C,D,`, 2).answerKey).toEqual([2, 3]);
  });

  test("papers marked with different keys are refused", () => {
    const refusal = getRefusal([HEADER, "Zoé,T.,A,B,,C,D,", "Noé,X.,A,B,,D,C,"], 2);
    expect(refusal).toEqual({ code: "multipleAnswerKeys", rowNumber: 3 });
  });
});

describe("question counts", () => {
  const LINES = ["Nom;Q1;Q2;Q3;Q4", "Zoé;A;B;C;-"];

  test("answers are cut to the shown questions", () => {
    expect(parsePupils(LINES, 2, 3)).toEqual(["Zoé: AB"]);
  });

  test("the file needs only the shown questions", () => {
    expect(parsePupils(LINES, 4, 15)).toEqual(["Zoé: ABC."]);
  });

  test.each([
    ["fewer questions than were shown", 5, 4],
    ["answers beyond the quiz", 2, 3],
  ])(
    "a file with %s is refused with both counts",
    (_name, quizQuestionCount, fileQuestionCount) => {
      expect(getRefusal(LINES, quizQuestionCount)).toEqual({
        code: "questionCountMismatch",
        fileQuestionCount,
        quizQuestionCount,
      });
    },
  );
});

describe("refusals", () => {
  test.each([
    [
      ["Quiz", "", "Q2;Nom;Q1", "A;Zoé;1"],
      { code: "invalidAnswer", rowNumber: 4, columnNumber: 3, questionNumber: 1, value: "1" },
    ],
    [["Nom;Q1;Q2", "?;A;B"], { code: "missingPupilLabel", rowNumber: 2 }],
    [["Qui;Q2;Q1", "Zoé;A;B"], { code: "missingNameColumn", rowNumber: 1 }],
    [["Nom;Q1;Q1", "Zoé;A;B"], { code: "duplicateQuestion", rowNumber: 1, questionNumber: 1 }],
    [["Nom;Q1;Q3", "Zoé;A;B"], { code: "missingQuestion", questionNumber: 2 }],
    [["Nom,Q1,Q2", "Zoé,A,C,B"], { code: "misalignedRow", rowNumber: 2 }],
    [["Nom;Q1;Q2", "Léa;A;B", '"Zoé;A;B', "Noé;A;B"], { code: "unbalancedQuotes", rowNumber: 3 }],
    [[""], { code: "unknownFormat" }],
  ])("%j gives %j", (lines, expectedRefusal) => {
    expect(getRefusal(lines, 2)).toEqual(expectedRefusal);
  });

  test("the pupil limit is 500", () => {
    const writeClass = (count) => [writeResultsFile("plainTable", createFileContent([0], count))];

    expect(getRefusal(writeClass(500), 1)).toBeNull();
    expect(getRefusal(writeClass(501), 1)).toMatchObject({ code: "tooManyRows", pupilCount: 501 });
  });

  test("text above 1 MB is refused", () => {
    expect(getRefusal([" ".repeat(1024 * 1024 + 1)], 1)).toEqual({ code: "fileTooLarge" });
  });

  test("a line can have 4,000 quotes", () => {
    const writeLines = (quoteCount) => ["Nom;Q1", `Zoé;A${';""'.repeat(quoteCount / 2)}`];

    expect(getRefusal(writeLines(4000), 1)).toBeNull();
    expect(getRefusal(writeLines(4002), 1)).toEqual({ code: "unknownFormat" });
  });

  test("columns are named as in a spreadsheet", () => {
    expect([1, 26, 27, 52, 703].map(formatColumnName)).toEqual(["A", "Z", "AA", "AZ", "AAA"]);
  });
});

describe("properties", () => {
  const LABELS = ["Zoé", "O’Neil, Jo", 'Jo "Jojo"', "a;b", "李", "{{count}}", "$t(x)", "<b>"];
  const choiceArbitrary = fc.integer({ min: 0, max: 3 });
  const contentArbitrary = fc.integer({ min: 5, max: 30 }).chain((questionCount) => {
    const length = { minLength: questionCount, maxLength: questionCount };
    const rowArbitrary = fc.record({
      pupilLabel: fc.oneof(
        fc.constantFrom("__proto__", "constructor", ...LABELS),
        fc.nat().map((number) => `Élève ${number}`),
      ),
      answers: fc.oneof(
        fc.array(fc.option(choiceArbitrary), length),
        fc.constant(Array(questionCount).fill(null)),
      ),
    });
    return fc.record({
      answerKey: fc.array(choiceArbitrary, length),
      rows: fc.uniqueArray(rowArbitrary, {
        minLength: 1,
        maxLength: 35,
        size: "max",
        selector: ({ pupilLabel }) => pupilLabel,
      }),
    });
  });
  const csvOptionsArbitrary = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
    isPadded: fc.boolean(),
  });

  test.each(LAYOUT_NAMES)("a random class written as %s reads back the same", (layoutName) => {
    fc.assert(
      fc.property(contentArbitrary, csvOptionsArbitrary, ({ answerKey, rows }, csvOptions) => {
        const text = writeResultsFile(layoutName, { answerKey, rows }, csvOptions);
        expect(parseResultsFile(text, answerKey.length)).toEqual({
          answerKey: layoutName === "headerlessTable" ? null : answerKey,
          rows,
        });
      }),
    );
  });

  test("arbitrary text gives a result or a ResultsFileError", () => {
    const tokenArbitrary = fc.constantFrom(
      ...["Nom", "id", "Score", "Participant", "Scores", "--", "Card #", "Answered", "Corrigé"],
      ...["FirstName", "Stu1", "Key1", "Q1", "Q2", "1", "A", "-", "Zoé", '"', "", ""],
    );
    const tableArbitrary = fc
      .array(fc.array(tokenArbitrary))
      .map((table) => table.map((cells) => cells.join(";")).join("\n"));
    const textArbitrary = fc.oneof(fc.string({ unit: "binary" }), tableArbitrary);

    fc.assert(
      fc.property(textArbitrary, (text) => void getRefusal([text], 1, 2)),
      { numRuns: 3000 },
    );
  });

  test("a damaged sample gives a result or a ResultsFileError", () => {
    const textArbitrary = fc.constantFrom(...VALID_SAMPLES.map(([name]) => readSampleText(name)));
    const insertionArbitrary = fc.constantFrom("", "\n", "\t", ";", ",", '"', "7", "B");

    fc.assert(
      fc.property(
        textArbitrary,
        fc.nat(),
        fc.nat(20),
        insertionArbitrary,
        (text, offset, length, insertion) => {
          const index = offset % text.length;
          getRefusal([text.slice(0, index) + insertion + text.slice(index + length)], 5);
        },
      ),
      { numRuns: 3000 },
    );
  });
});
