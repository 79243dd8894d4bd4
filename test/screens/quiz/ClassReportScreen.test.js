import { screen, within } from "@testing-library/react-native";

import {
  createClassResults,
  formatClassFile,
  simulateClassAnswers,
} from "../../fixtures/createClassResults";
import { createSession } from "../../fixtures/createSession";
import {
  REFERENCE_COLLECTIONS,
  REFERENCE_LABEL_PATTERN,
  REFERENCE_RESULTS,
  REFERENCE_SESSION,
} from "../../fixtures/referenceClass";
import {
  PHONE,
  press,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const REPORT_URL = "/quiz/session-1";

function renderReport(options) {
  return renderApp(REPORT_URL, { collections: REFERENCE_COLLECTIONS, ...options });
}

function renderClass(lettersByLabel, session = REFERENCE_SESSION) {
  const pupilResults = createClassResults(session, lettersByLabel);
  return renderReport({ collections: { quizSessions: [session], pupilResults } });
}

function listTexts(element) {
  return within(element)
    .getAllByText(/[\w—]/)
    .map(({ props }) => props.children);
}

function listRows() {
  return screen.getAllByTestId("pupil-row").map(listTexts);
}

function listLabels() {
  return listRows().map(([label]) => label);
}

function readAnswerKey() {
  const entries = screen.getAllByLabelText(/^Question \d: /);
  return entries.map(({ props }) => props["aria-label"].at(-1)).join("");
}

function expectNoName() {
  expect(screen.queryAllByText(REFERENCE_LABEL_PATTERN, { hidden: true })).toEqual([]);
  expect(screen.queryAllByLabelText(REFERENCE_LABEL_PATTERN, { hidden: true })).toEqual([]);
}

async function correctAnswer(pupilLabel, questionNumber, choiceLabel) {
  await press(pupilLabel);
  await press(`Correct the answer to question ${questionNumber}`);
  await pressInDialog(choiceLabel);
}

describe("without results", () => {
  test("an unknown session is not found", async () => {
    await renderApp("/quiz/unknown");

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  });

  test("a finished session explains the import", async () => {
    await renderClass([]);

    expect(screen.getByText("Import the class’s answers")).toBeOnTheScreen();
  });

  test("a finished session shows its answer key", async () => {
    await renderClass([]);

    expect(readAnswerKey()).toBe("ABCDAB");
  });

  test("an unfinished session has no report", async () => {
    await renderClass([], createSession({ status: "running", shownQuestionCount: 4 }));

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  });
});

describe("figures", () => {
  test("each pupil has a score per topic and a total, or is absent", async () => {
    await renderReport();

    expect(listRows()).toEqual([
      ["Adam", "1 / 2", "1 / 2", "0 / 1", "2 / 5"],
      ["Émile", "2 / 2", "1 / 2", "0 / 1", "3 / 5"],
      ["Inès", "2 / 2", "1 / 2", "0 / 1", "3 / 5"],
      ["Léa", "1 / 2", "0 / 2", "0 / 1", "1 / 5"],
      ["Noah", "Absent"],
      ["Zoé", "2 / 2", "2 / 2", "1 / 1", "5 / 5"],
    ]);
  });

  test("each topic shows the success of the pupils present", async () => {
    await renderReport({ language: "fr", windowSize: PHONE });

    expect(screen.getByLabelText("Vocabulaire de la division, 80 %")).toBeOnTheScreen();
    expect(screen.getByLabelText("Diviseurs et multiples, 50 %")).toBeOnTheScreen();
    expect(screen.getByLabelText("Critères de divisibilité, 20 %")).toBeOnTheScreen();
  });

  test("a topic with no shown question has a dash instead of a score", async () => {
    await renderClass([["Léa", "AB"]], { ...REFERENCE_SESSION, shownQuestionCount: 2 });

    expect(listRows()).toEqual([["Léa", "1 / 1", "1 / 1", "—", "2 / 2"]]);
  });

  test("the least successful question comes first, with its misconception", async () => {
    await renderReport();

    expect(screen.getByRole("radio", { name: "Q3" })).toBeChecked();
    expect(screen.getByText("3 pupils chose “413”.")).toBeOnTheScreen();
    expect(screen.getByText(/^Probably looking at the last digit/)).toBeOnTheScreen();
  });

  test("a wrong answer without a misconception shows the explanation instead", async () => {
    await renderReport();

    await press("Q5");

    expect(screen.getByText("2 pupils chose “5”.")).toBeOnTheScreen();
    expect(screen.getByText(/^28 = 4 × 7/)).toBeOnTheScreen();
  });

  test("a class without errors has nothing to go over", async () => {
    await renderClass([["Léa", "ABCDAB"]]);

    expect(screen.getByText("Nothing to go over")).toBeOnTheScreen();
  });

  test("a class of absent pupils asks to check the file", async () => {
    await renderClass([["Léa", "------"]]);

    expect(screen.getByText(/Every pupil is marked absent/)).toBeOnTheScreen();
  });

  test("a question shows its success and its spread", async () => {
    await renderReport();

    await press("By question");

    expect(screen.getByLabelText("Question 5")).toHaveTextContent(
      /40%.*A · 2B · 2C · 0D · 0No answer · 1$/,
    );
  });

  test("a question that nobody answered says that it is not scored", async () => {
    await renderReport();

    await press("By question");
    await press("Question 6");

    expect(screen.getByText(/this question counts in no score/)).toBeOnTheScreen();
  });

  test("support groups list the pupils below half on each topic", async () => {
    await renderReport();

    await press("Groups");

    const listMembers = (topic) =>
      within(screen.getByTestId(`support-group-${topic}`))
        .queryAllByTestId("user-text")
        .map(({ props }) => props.children);
    expect(["vocabulary", "divisors", "rules"].map(listMembers)).toEqual([
      [],
      ["Léa"],
      ["Adam", "Émile", "Inès", "Léa"],
    ]);
  });
});

describe("pupil table", () => {
  test("a column title sorts by that column", async () => {
    await renderReport();

    await press("Sort by: Divisors");

    expect(listLabels()).toEqual(["Léa", "Adam", "Émile", "Inès", "Zoé", "Noah"]);
  });

  test("a second press reverses the order", async () => {
    await renderReport();

    await press("Sort by: Total");
    await press("Sort by: Total");

    expect(listLabels()).toEqual(["Zoé", "Émile", "Inès", "Adam", "Léa", "Noah"]);
  });

  test("a change of window size keeps the order", async () => {
    await renderReport();
    await press("Sort by: Pupil");

    await resizeWindow(PHONE);

    expect(listLabels()[0]).toBe("Zoé");
  });

  test("a large class is shown a page at a time", async () => {
    await renderClass(simulateClassAnswers(REFERENCE_SESSION, 45));
    expect(screen.getAllByTestId("pupil-row")).toHaveLength(40);

    await press("Show more (5)");

    expect(screen.getAllByTestId("pupil-row")).toHaveLength(45);
  });

  test.each(["{{count}}", "$t(x)", "<b>", "__proto__", "*Léa*"])(
    "the label %s stays text in the table, the groups and the dialog",
    async (label) => {
      await renderClass([[label, "B-----"]]);
      expect(listLabels()).toEqual([label]);

      await press("Groups");
      await press(label);

      expect(within(screen.getByTestId("dialog")).getByText(label)).toBeOnTheScreen();
    },
  );
});

describe("answer correction", () => {
  test("a pupil's details show a wrong answer beside the expected one", async () => {
    await renderReport();

    await press("Léa");

    expect(screen.getByLabelText("Correct the answer to question 3")).toHaveTextContent(
      /A · 413Expected answer: C · 741/,
    );
  });

  test("a correction updates the pupil's scores and the class's success", async () => {
    await renderReport();

    await correctAnswer("Léa", 3, "C");
    await pressInDialog("Close");

    expect(listRows()).toContainEqual(["Léa", "1 / 2", "0 / 2", "1 / 1", "2 / 5"]);
    expect(screen.getByLabelText("Divisibility rules, 40%")).toBeOnTheScreen();
  });

  test("a corrected answer is still marked after a relaunch", async () => {
    const { storage } = await renderReport();
    await correctAnswer("Léa", 3, "No answer");

    await relaunchApp(REPORT_URL, { storage });
    await press("Léa");

    expect(screen.getByLabelText("Correct the answer to question 3")).toHaveTextContent(
      /No answer.*Corrected by hand/,
    );
  });

  test("an answer entered for an absent pupil gives them a score", async () => {
    await renderReport();

    await correctAnswer("Noah", 1, "A");
    await pressInDialog("Close");

    expect(listRows()).toContainEqual(["Noah", "1 / 2", "0 / 2", "0 / 1", "1 / 5"]);
  });
});

describe("Hide names", () => {
  test("stays on after a return from the answer key", async () => {
    await renderReport();
    await press("Hide names");
    await press("Answer key");

    await press("Go to the results");

    expectNoName();
  });

  test("covers the table", async () => {
    await renderReport();

    await press("Hide names");

    expectNoName();
  });

  test("covers the support groups", async () => {
    await renderReport();

    await press("Hide names");
    await press("Groups");

    expectNoName();
  });

  test("covers a pupil's details and the removal confirmation", async () => {
    await renderReport();
    await press("Hide names");

    await press("Anonymous 1");
    expectNoName();
    await pressInDialog("Remove pupil");
    expectNoName();
  });

  test("covers the confirmation of an import that overwrites pupils", async () => {
    const text = formatClassFile(REFERENCE_SESSION, [["Léa", "ABCDAB"]]);
    await renderReport({ pickResultsFile: async () => text });
    await press("Hide names");

    await press("Import");

    expect(screen.getByTestId("dialog")).toBeOnTheScreen();
    expectNoName();
  });

  test("leaves the stored labels unchanged by a correction", async () => {
    const { storage } = await renderReport();
    await press("Hide names");

    await correctAnswer("Anonymous 1", 6, "B");

    const getLabel = ({ pupilLabel }) => pupilLabel;
    expect(storage.getCollection("pupilResults").map(getLabel)).toEqual(
      REFERENCE_RESULTS.map(getLabel),
    );
  });
});

describe("removal", () => {
  const otherSession = createSession({ id: "session-2", questionCount: 5 });
  const otherResults = createClassResults(otherSession, [["Léa", "ABCDA"]]);
  const collections = {
    quizSessions: [REFERENCE_SESSION, otherSession],
    pupilResults: [...REFERENCE_RESULTS, ...otherResults],
  };

  test("removing a pupil keeps every other result", async () => {
    const { storage } = await renderReport({ collections });

    await press("Zoé");
    await pressInDialog("Remove pupil");
    await pressInDialog("Remove");

    expect(storage.getCollection("pupilResults")).toEqual(collections.pupilResults.slice(1));
  });

  test("cancelling a pupil's removal returns to their details", async () => {
    await renderReport();

    await press("Zoé");
    await pressInDialog("Remove pupil");
    await pressInDialog("Cancel");

    expect(screen.getByLabelText("Correct the answer to question 1")).toBeOnTheScreen();
  });

  test("removing all results keeps the quiz and other classes' results", async () => {
    const { storage } = await renderReport({ collections });

    await press("Remove all results");
    await pressInDialog("Remove");

    expect(screen.getByText("Import the class’s answers")).toBeOnTheScreen();
    expect(storage.getCollection("pupilResults")).toEqual(otherResults);
  });

  test("deleting the quiz removes it with its results, and opens the quiz list", async () => {
    const { storage } = await renderReport({ collections });

    await press("Delete the quiz");
    await pressInDialog("Delete");

    expect(storage.getCollection("quizSessions")).toEqual([otherSession]);
    expect(storage.getCollection("pupilResults")).toEqual(otherResults);
    expect(screen).toHavePathname("/quiz");
  });
});

test("Answer key shows the letter of each question", async () => {
  await renderReport();

  await press("Answer key");

  expect(readAnswerKey()).toBe("ABCDAB");
});

test("Reuse for another class opens the set-up with this session as its source", async () => {
  await renderReport();

  await press("Reuse for another class");

  expect(screen).toHavePathname("/quiz/new");
  expect(screen.getSearchParams().source).toBe("session-1");
});
