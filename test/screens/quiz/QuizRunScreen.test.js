import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { DOUBLE_TAP_TIMEOUT_MS } from "../../../src/hooks/useDoubleTapGuard";
import { createClassResults, simulateClassAnswers } from "../../fixtures/createClassResults";
import { createSession } from "../../fixtures/createSession";
import {
  PHONE,
  advanceTime,
  enterText,
  press,
  pressHardwareBack,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

// Their correct letters are C, A, B, D and A.
const QUESTION_IDS = ["vocabulary-03", "divisors-01", "rules-02", "vocabulary-04", "divisors-05"];

function renderRun(fields, collections) {
  const session = createSession({ questionIds: QUESTION_IDS, status: "running", ...fields });
  return renderApp("/run/session-1", { collections: { quizSessions: [session], ...collections } });
}

function listAnswerKeyLabels() {
  return screen
    .getAllByLabelText(/^Question \d+: /)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}

test("shows a question and its four choices, without the tab bar", async () => {
  await renderRun({ shownQuestionCount: 2 });

  expect(screen.getByText("Which number is a multiple of 12?")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^[A-D]: \d+$/)).toHaveLength(4);
  expect(screen.queryByRole("tab")).toBeNull();
});

test("keeps the screen awake", async () => {
  useKeepAwake.mockClear();

  await renderRun();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a draft starts running when its first question is shown", async () => {
  const { storage } = await renderRun({ status: "draft", shownQuestionCount: 0 });

  expect(storage.getCollection("quizSessions")).toMatchObject([
    { status: "running", shownQuestionCount: 1 },
  ]);
});

test("Previous is disabled on the first question", async () => {
  await renderRun({ shownQuestionCount: 1 });

  expect(screen.getByRole("button", { name: "Previous" })).toBeDisabled();
});

test("Previous shows the preceding question", async () => {
  await renderRun({ shownQuestionCount: 3 });

  await press("Previous");

  expect(screen.getByText("Which number is a multiple of 12?")).toBeOnTheScreen();
});

test("the last question leads to the answer key", async () => {
  await renderRun();
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await press("Show the answer key");

  expect(listAnswerKeyLabels()).toEqual(
    [..."CABDA"].map((letter, index) => `Question ${index + 1}: ${letter}`),
  );
});

test("a double tap on Next stops at the last question", async () => {
  await renderRun({ shownQuestionCount: 4 });

  await press("Next");
  await press("Show the answer key");

  expect(screen.getByLabelText("Question 5 of 5")).toBeOnTheScreen();
});

test("Finish now limits the answer key to the furthest question shown", async () => {
  await renderRun({ shownQuestionCount: 3 });
  await press("Previous");

  await press("Finish now");
  await pressInDialog("Show the answer key");

  expect(listAnswerKeyLabels()).toEqual(["Question 1: C", "Question 2: A", "Question 3: B"]);
});

test("cancelling Finish now keeps the quiz running", async () => {
  await renderRun({ shownQuestionCount: 3 });

  await press("Finish now");
  await pressInDialog("Continue");

  expect(screen.getByLabelText("Question 3 of 5")).toBeOnTheScreen();
});

test("a quiz finished by mistake can be reopened", async () => {
  await renderRun({ status: "finished", shownQuestionCount: 3 });

  await press("Back to the questions");

  expect(screen.getByLabelText("Question 3 of 5")).toBeOnTheScreen();
});

test("a quiz with results cannot be reopened", async () => {
  const session = createSession({ questionIds: QUESTION_IDS });

  await renderRun(session, {
    pupilResults: createClassResults(session, simulateClassAnswers(session, 2)),
  });

  expect(screen.queryByLabelText("Back to the questions")).toBeNull();
});

test("Android's back button asks before leaving", async () => {
  await renderRun({ shownQuestionCount: 2 });

  await pressHardwareBack();

  expect(screen.getByText("Leave the quiz?")).toBeOnTheScreen();
});

test("a quiz that was left resumes at the same question", async () => {
  await renderApp("/quiz/new");
  await enterText("Class", "5e B");
  await press("Start the quiz");
  await press("Next");

  await press("Close");
  await pressInDialog("Quit");
  await press("Resume");

  expect(screen.getByLabelText("Question 2 of 15")).toBeOnTheScreen();
});

test("the position survives a restart of the app", async () => {
  const { storage } = await renderRun({ shownQuestionCount: 2 });
  await press("Next");

  await relaunchApp("/quiz", { storage });
  await press("Resume");

  expect(screen.getByLabelText("Question 3 of 5")).toBeOnTheScreen();
});

test("resizing the window keeps the position", async () => {
  await renderRun({ shownQuestionCount: 2 });

  await resizeWindow(PHONE);
  await press("Next");

  expect(screen.getByLabelText("Question 3 of 5")).toBeOnTheScreen();
});

test("an unknown session is not found", async () => {
  await renderApp("/run/unknown");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
