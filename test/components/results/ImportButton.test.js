import { fireEvent, screen, within } from "@testing-library/react-native";

import { serializeCollection } from "../../../src/context/persistence/collections";
import { createClassResults } from "../../fixtures/createClassResults";
import { createSession } from "../../fixtures/createSession";
import { readSampleText } from "../../fixtures/readSampleFile";
import { SAMPLE_SESSION } from "../../fixtures/sampleSession";
import {
  PHONE,
  press,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const REPORT_URL = "/quiz/session-1";
const STORED_RESULTS = createClassResults(SAMPLE_SESSION, [
  ["Léa", "AAAAA"],
  ["Noé", "-----"],
]);

function writeTable(...lines) {
  return ["Nom;Q1;Q2;Q3;Q4;Q5", ...lines].join("\n");
}

function renderReport(text, { session = SAMPLE_SESSION, pupilResults = [], ...options } = {}) {
  return renderApp(REPORT_URL, {
    collections: { quizSessions: [session], pupilResults },
    pickResultsFile: jest.fn(async () => text),
    ...options,
  });
}

async function importText(text, options) {
  const services = await renderReport(text, options);
  await press(options?.language === "fr" ? "Importer" : "Import");
  return services;
}

function getDialog() {
  return within(screen.getByTestId("dialog"));
}

/** Returns each stored result as "label: total". */
function listStoredTotals(storage) {
  return storage
    .getCollection("pupilResults")
    .map(({ pupilLabel, total }) => `${pupilLabel}: ${total}`);
}

describe("a valid file", () => {
  test("is saved without a question, and confirmed", async () => {
    const { storage } = await importText(readSampleText("zipgrade.csv"));

    expect(listStoredTotals(storage)).toEqual(["Zoé T.: 4", "Noé X.: 2"]);
    expect(screen.getByText("2 results imported")).toBeOnTheScreen();
  });

  test("is cut to the questions shown before Finish now", async () => {
    const session = { ...SAMPLE_SESSION, shownQuestionCount: 3, currentQuestionIndex: 2 };
    const { storage } = await importText(writeTable("Zoé;A;C;B;D;A"), { session });

    expect(storage.getCollection("pupilResults")).toMatchObject([{ answers: [0, 2, 1], total: 3 }]);
  });

  test("leaves another quiz's pupil of the same name alone", async () => {
    const pupilResults = createClassResults({ ...SAMPLE_SESSION, id: "other" }, [["Léa", "AAAAA"]]);
    const { storage } = await importText(writeTable("Léa;A;C;B;D;A"), { pupilResults });

    expect(listStoredTotals(storage)).toEqual(["Léa: 2", "Léa: 5"]);
  });

  test("says so when it has no new answers", async () => {
    await importText(writeTable("Léa;;;;;"), { pupilResults: STORED_RESULTS });

    expect(screen.getByText("This file has no new answers.")).toBeOnTheScreen();
  });
});

describe("the picker", () => {
  test("does nothing when it is cancelled", async () => {
    const { storage } = await importText(null);

    expect(screen.queryByTestId("dialog")).toBeNull();
    expect(listStoredTotals(storage)).toEqual([]);
  });

  test("opens once on a double tap", async () => {
    const { pickResultsFile } = await renderReport(null);

    fireEvent.press(screen.getByLabelText("Import"));
    await press("Import");

    expect(pickResultsFile).toHaveBeenCalledTimes(1);
  });

  test("reports a failed read", async () => {
    await importText(null, { pickResultsFile: () => Promise.reject(new Error("Read failure.")) });

    expect(getDialog().getByText("File not recognised")).toBeOnTheScreen();
    expect(getDialog().getByText("The file could not be read.")).toBeOnTheScreen();
  });
});

describe("a refusal", () => {
  test.each(
    [
      [
        readSampleText("invalid-letter.csv"),
        "Row 3, column C: the answer to question 2 is not valid.",
      ],
      [readSampleText("invalid-missing-label.csv"), "Row 3: the pupil’s name is missing."],
      [
        readSampleText("invalid-four-questions.csv"),
        "Number of questions: 4 in the file, 5 in the quiz.",
      ],
      [readSampleText("invalid-header-only.csv"), "The file has no pupils."],
      [writeTable('"Zoé;A'), "Row 2: a quotation mark is not closed properly."],
      ["Qui;Q1;Q2", "Row 1: the header has no column for names."],
      ["Nom;Q1;Q1", "Row 1: question 1 has two columns."],
      ["Nom;Q1;Q2;Q4;Q5;Q6\nZoé", "Question 3 has no column."],
      [writeTable("Zoé;A;A;A;A;A;A"), "Row 2: the cells do not line up with the other rows."],
      ["id;Nom;Q1;Score\n1;Zoé;A;B;1", /shifted the answers \(extra columns: 1\)/],
      ["Name,Stu1,Key1\nZoé,A,A\nNoé,A,B", /^Row 3: the answer key differs/],
      [writeTable(...Array(501).fill("Zoé")), "The file has 501 pupils; the limit is 500."],
      [" ".repeat(2 ** 21), "The file is larger than 1 MB."],
    ].map(([text, cause]) => ({ text, cause })),
  )("gives the cause: $cause", async ({ text, cause }) => {
    const { storage } = await importText(text);

    expect(getDialog().getByText(cause)).toBeOnTheScreen();
    expect(listStoredTotals(storage)).toEqual([]);
  });

  test("is in French on a French phone", async () => {
    await importText(readSampleText("invalid-letter.csv"), { language: "fr", windowSize: PHONE });

    expect(getDialog().getByText("Fichier non reconnu")).toBeOnTheScreen();
    expect(getDialog().getByText(/^Ligne 3, colonne C/)).toBeOnTheScreen();
  });

  test("shows the invalid cell as text", async () => {
    await importText(writeTable("Zoé;{{rowNumber}}"));

    expect(getDialog().getByText("{{rowNumber}}")).toBeOnTheScreen();
  });

  test("omits the invalid cell while names are hidden", async () => {
    await renderReport(writeTable("T.;Camille;A;A;A;"));
    await press("Hide names");

    await press("Import");

    expect(getDialog().getByText(/^Row 2, column B/)).toBeOnTheScreen();
    expect(screen.queryByText("Camille")).toBeNull();
  });
});

describe("a different answer key", () => {
  const TEXT = writeTable("Corrigé;A;C;B;D;B", "Léa;A;C;B;D;B");

  test("is shown before anything is saved", async () => {
    const { storage } = await importText(TEXT);

    expect(screen.getByLabelText("Question 5: B in the file, A in the quiz")).toBeOnTheScreen();
    expect(listStoredTotals(storage)).toEqual([]);
  });

  test("saves nothing on Cancel", async () => {
    const { storage } = await importText(TEXT);

    await pressInDialog("Cancel");

    expect(screen.queryByTestId("dialog")).toBeNull();
    expect(listStoredTotals(storage)).toEqual([]);
  });

  test("is not used for the scores", async () => {
    const { storage } = await importText(TEXT);

    await pressInDialog("Import anyway");

    expect(listStoredTotals(storage)).toEqual(["Léa: 4"]);
  });

  test("is followed by the duplicate confirmation", async () => {
    await importText(TEXT, { pupilResults: STORED_RESULTS });

    await pressInDialog("Import anyway");

    expect(getDialog().getByText("1 duplicate name")).toBeOnTheScreen();
  });
});

describe("duplicate labels", () => {
  const TEXT = writeTable("Léa;A;C;B;D;A", "Zoé;A;;;;");
  const importDuplicates = () => importText(TEXT, { pupilResults: STORED_RESULTS });

  test.each([
    ["Cancel", ["Léa: 2", "Noé: 0"]],
    ["Replace", ["Léa: 5", "Noé: 0", "Zoé: 1"]],
    ["Keep both", ["Léa: 2", "Noé: 0", "Léa (2): 5", "Zoé: 1"]],
  ])("%s stores %j", async (label, expectedTotals) => {
    const { storage } = await importDuplicates();

    await pressInDialog(label);

    expect(listStoredTotals(storage)).toEqual(expectedTotals);
    expect(screen.queryByTestId("dialog")).toBeNull();
  });

  test("a double tap on Keep both imports once", async () => {
    const { storage } = await importDuplicates();

    fireEvent.press(screen.getByLabelText("Keep both"));
    await pressInDialog("Keep both");

    expect(listStoredTotals(storage)).toHaveLength(4);
  });

  test("the confirmation survives a rotation", async () => {
    await importDuplicates();

    await resizeWindow(PHONE);

    expect(getDialog().getByText("Léa")).toBeOnTheScreen();
  });

  test("a catch-up file leaves the rest of the class alone", async () => {
    const text = writeTable("Léa;;;;;", "Noé;A;C;B;;");
    const { storage } = await importText(text, { pupilResults: STORED_RESULTS });

    expect(getDialog().queryByText("Léa")).toBeNull();
    await pressInDialog("Replace");

    expect(listStoredTotals(storage)).toEqual(["Léa: 2", "Noé: 3"]);
  });

  test("the confirmation names a pupil whose answer the teacher corrected", async () => {
    const pupilResults = STORED_RESULTS.with(0, {
      ...STORED_RESULTS[0],
      correctedQuestionIndexes: [1],
    });
    await importText(writeTable("Léa;A", "Noé;A"), { pupilResults });

    const warning = within(screen.getByTestId("corrected-pupils"));
    expect(warning.getByText(/erase your corrections for 1 pupil\./)).toBeOnTheScreen();
    expect(warning.getAllByTestId("user-text").map(({ props }) => props.children)).toEqual(["Léa"]);
  });

  test("hidden names are listed only on request", async () => {
    await renderReport(TEXT, { pupilResults: STORED_RESULTS });
    await press("Hide names");
    await press("Import");
    expect(screen.queryByText("Léa")).toBeNull();

    await pressInDialog("Show the names");

    expect(getDialog().getByText("Léa")).toBeOnTheScreen();
  });

  test("labels that look like markup stay text in the report and the confirmation", async () => {
    const labels = ["{{count}}", "$t(x)", "<b>", "__proto__"];
    await importText(writeTable(...labels.map((label) => `${label};A`)));

    await press("Import");

    expect(labels.map((label) => screen.getAllByText(label).length)).toEqual([2, 2, 2, 2]);
  });
});

describe("a failed write", () => {
  async function importWithFailingWrites() {
    const { storage } = await renderReport(writeTable("Zoé;A;C;B;D;A"));
    const setValue = jest.spyOn(storage, "set").mockRejectedValue(new Error("Write failure."));
    await press("Import");
    return { storage, restoreWrites: () => setValue.mockRestore() };
  }

  test("keeps the results on screen under a banner", async () => {
    await importWithFailingWrites();

    expect(screen.getByText("Results not saved")).toBeOnTheScreen();
    expect(screen.getByTestId("pupil-row")).toHaveTextContent(/Zoé/);
    expect(screen.queryByText("1 result imported")).toBeNull();
  });

  test("keeps the banner when Retry fails", async () => {
    await importWithFailingWrites();

    await press("Retry");

    expect(screen.getByText(/^Saving failed again/)).toBeOnTheScreen();
    expect(screen.getByText("Results not saved")).toBeOnTheScreen();
  });

  test("is saved by Retry, and found after a relaunch", async () => {
    const { storage, restoreWrites } = await importWithFailingWrites();
    restoreWrites();

    await press("Retry");

    expect(screen.queryByText("Results not saved")).toBeNull();
    await relaunchApp(REPORT_URL, { storage });
    expect(screen.getByTestId("pupil-row")).toHaveTextContent(/Zoé/);
  });
});

describe("the 1.8 MB storage limit", () => {
  const TEXT = writeTable("Zoé;A;C;B;D;A");

  /** Returns another quiz's results, which leave about `freeByteCount` bytes below the limit. */
  function fillStorage(freeByteCount) {
    const [result] = createClassResults(createSession({ id: "other" }), [["", "A".repeat(15)]]);
    const labelByteCount = 1800000 - freeByteCount - serializeCollection([result]).length;
    // "é" is one character but two UTF-8 bytes.
    return [{ ...result, pupilLabel: "é".repeat(Math.floor(labelByteCount / 2)) }];
  }

  test("refuses an import that exceeds it in UTF-8 bytes", async () => {
    const { storage } = await importText(TEXT, { pupilResults: fillStorage(100) });

    expect(getDialog().getByText(/^Delete old quizzes/)).toBeOnTheScreen();
    expect(screen.queryByTestId("pupil-row")).toBeNull();
    expect(storage.getCollection("pupilResults")).toHaveLength(1);
  });

  test("accepts an import that stays below it", async () => {
    const { storage } = await importText(TEXT, { pupilResults: fillStorage(300) });

    expect(storage.getCollection("pupilResults")).toHaveLength(2);
  });
});

test("the help card shows an accepted file and the supported apps", async () => {
  await renderReport(null);

  expect(screen.getByLabelText(/^Example table/)).toBeOnTheScreen();
  expect(screen.getByText("Plickers")).toBeOnTheScreen();
});
