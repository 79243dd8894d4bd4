import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import {
  REFERENCE_COLLECTIONS,
  REFERENCE_LABEL_PATTERN,
  REFERENCE_SESSION,
} from "../../fixtures/referenceClass";
import { PHONE, press, renderApp, resizeWindow } from "../../support/renderApp";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

function renderCorrection(query = "", collections = REFERENCE_COLLECTIONS) {
  return renderApp(`/correction/session-1${query}`, { collections });
}

function listChoiceCounts() {
  return screen.queryAllByLabelText(/^\d+ pupils?$/).map(({ props }) => props["aria-label"]);
}

test("the report opens the correction at the first question", async () => {
  await renderApp("/quiz/session-1", { collections: REFERENCE_COLLECTIONS });

  await press("Project the correction");

  expect(screen.getByText("1 / 6")).toBeOnTheScreen();
});

test("a question of the report opens the correction at that question", async () => {
  await renderApp("/quiz/session-1", { collections: REFERENCE_COLLECTIONS });

  await press("By question");
  await press("Question 4");
  await press("Project this question");

  expect(screen.getByText("4 / 6")).toBeOnTheScreen();
});

test("the answer and the spread are hidden at first", async () => {
  await renderCorrection("?question=3");

  expect(screen.queryByLabelText(/^Correct answer/)).toBeNull();
  expect(listChoiceCounts()).toEqual([]);
});

test("a tap shows the answer, its explanation and the class's spread", async () => {
  await renderCorrection("?question=3");

  await press("Show the answer");

  expect(screen.getByLabelText(/^Correct answer.*741/)).toBeOnTheScreen();
  expect(screen.getByText(/7 \+ 4 \+ 1 = 12/)).toBeOnTheScreen();
  expect(listChoiceCounts()).toEqual(["3 pupils", "1 pupil", "1 pupil", "0 pupils"]);
});

test("the next question hides the answer again", async () => {
  await renderCorrection();
  await press("Show the answer");

  await press("Next");

  expect(screen.getByText("2 / 6")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Correct answer/)).toBeNull();
});

test("a question that nobody answered has no spread", async () => {
  await renderCorrection("?question=6");

  await press("Show the answer");

  expect(listChoiceCounts()).toEqual([]);
});

test("no pupil's name is shown", async () => {
  await renderCorrection();

  await press("Show the answer");

  expect(screen.queryByText(REFERENCE_LABEL_PATTERN)).toBeNull();
  expect(screen.queryByLabelText(REFERENCE_LABEL_PATTERN)).toBeNull();
});

test("the screen is kept awake", async () => {
  useKeepAwake.mockClear();

  await renderCorrection();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a change of window size keeps the question and its answer", async () => {
  await renderCorrection();
  await press("Next");
  await press("Show the answer");

  await resizeWindow(PHONE);

  expect(screen.getByLabelText(/^Correct answer.*56/)).toBeOnTheScreen();
});

test("Finish returns to the report, with its names still hidden", async () => {
  await renderApp("/quiz/session-1", { collections: REFERENCE_COLLECTIONS });
  await press("Hide names");
  await press("By question");
  await press("Question 6");
  await press("Project this question");

  await press("Finish");

  expect(screen.getByRole("switch", { name: "Hide names" })).toBeChecked();
});

test.each(["0", "7", "1.5", "x"])("question %s is not found", async (question) => {
  await renderCorrection(`?question=${question}`);

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});

test("an unfinished quiz has no correction", async () => {
  await renderCorrection("", { quizSessions: [{ ...REFERENCE_SESSION, status: "running" }] });

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
