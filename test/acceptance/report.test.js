import { screen, within } from "@testing-library/react-native";

// The expected values were computed by a separate Python script that shares no code with the app.
// Pupils 5 and 22 are absent, and nobody answered question 8. Each of `expected.questions` is the
// percentage of success, then the counts of A, B, C, D and no answer.
import { answers, expected, questionIds } from "../fixtures/class-of-35.json";
import { formatClassFile } from "../fixtures/createClassResults";
import { createSession } from "../fixtures/createSession";
import { press, renderApp } from "../support/renderApp";

const SESSION = createSession({ questionIds });
const RESULTS_FILE = formatClassFile(
  SESSION,
  answers.map((letters, index) => [`Pupil ${index + 1}`, letters]),
);

function listTexts(element, pattern) {
  return within(element)
    .queryAllByText(pattern)
    .map(({ props }) => props.children);
}

function parseLastNumber(text) {
  return Number(text.match(/\d+/g).at(-1));
}

beforeEach(async () => {
  await renderApp("/quiz/session-1", {
    collections: { quizSessions: [SESSION] },
    pickResultsFile: async () => RESULTS_FILE,
  });
  await press("Import");
});

test("an imported class of 35 has the expected success per topic", () => {
  expect(listTexts(screen.root, /^\d+%$/).map(parseLastNumber)).toEqual(expected.topicPercents);
});

test("an imported class of 35 has the expected scores", () => {
  const scores = screen.getAllByTestId("pupil-row").map((row) =>
    listTexts(row, /\/|Absent/)
      .map((text) => text.replaceAll(" ", ""))
      .join(" "),
  );

  expect(scores).toEqual(expected.scores);
});

test("an imported class of 35 has the expected questions to go over first", () => {
  const picker = screen.getByLabelText("Go over first");

  expect(listTexts(picker, /^Q/).map(parseLastNumber)).toEqual(expected.priorityNumbers);
});

test("an imported class of 35 has the expected success and spread per question", async () => {
  await press("By question");

  const figures = screen
    .getAllByLabelText(/^Question \d+$/)
    .map((row) =>
      listTexts(row, /^—$|%$|· \d+$/).map((text) => (text === "—" ? null : parseLastNumber(text))),
    );
  expect(figures).toEqual(expected.questions);
});

test.each(Object.entries(expected.supportGroups))(
  "an imported class of 35 has the expected %s support group",
  async (topic, expectedNumbers) => {
    await press("Groups");

    const labels = listTexts(screen.getByTestId(`support-group-${topic}`), /^Pupil/);
    expect(new Set(labels.map(parseLastNumber))).toEqual(new Set(expectedNumbers));
  },
);
