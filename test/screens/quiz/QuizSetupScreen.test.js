import { fireEvent, screen } from "@testing-library/react-native";

import { getQuestion } from "../../../src/domain/quiz/questionBank";
import { createSession } from "../../fixtures/createSession";
import {
  PHONE,
  advanceTime,
  enterText,
  press,
  pressInDialog,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const TOPIC_NAMES = ["Division vocabulary", "Divisors and multiples", "Divisibility rules"];

async function startQuiz(classLabel = "5e B") {
  await enterText("Class", classLabel);
  await press("Start the quiz");
}

test("the default quiz has 15 questions on the three topics", async () => {
  const { storage } = await renderApp("/quiz/new");

  await startQuiz("  5e B ");

  const [session] = storage.getCollection("quizSessions");
  expect(session).toMatchObject({
    classLabel: "5e B",
    topics: ["vocabulary", "divisors", "rules"],
  });
  expect(session.questionIds).toHaveLength(15);
});

test("starting opens the first question", async () => {
  await renderApp("/quiz/new", { language: "fr", windowSize: PHONE });

  await enterText("Classe", "5e B");
  await press("Lancer le quiz");

  expect(screen.getByLabelText("Question 1 sur 15")).toBeOnTheScreen();
});

test("the quiz covers only the chosen topics", async () => {
  const { storage } = await renderApp("/quiz/new");

  await press("Division vocabulary");
  await press("Divisors and multiples");
  await press("Division vocabulary");
  await startQuiz();

  const [{ topics, questionIds }] = storage.getCollection("quizSessions");
  expect(topics).toEqual(["vocabulary", "rules"]);
  expect(new Set(questionIds.map((id) => getQuestion(id).topic))).toEqual(new Set(topics));
});

test("the question count can be any integer in the range", async () => {
  await renderApp("/quiz/new");

  await press("10");
  await press("One more question");
  await startQuiz();

  expect(screen.getByLabelText("Question 1 of 11")).toBeOnTheScreen();
});

test.each([
  ["5", "One question fewer"],
  ["30", "One more question"],
])("at %s questions, %s is disabled", async (preset, label) => {
  await renderApp("/quiz/new");

  await press(preset);

  expect(screen.getByRole("button", { name: label })).toBeDisabled();
});

test("a quiz needs at least one topic", async () => {
  await renderApp("/quiz/new");

  for (const name of TOPIC_NAMES) await press(name);

  expect(screen.getByText("Choose at least one topic.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start the quiz" })).toBeDisabled();
});

test.each([
  ["blank", "  ", "Enter the name of the class."],
  ["41-character", "x".repeat(41), "The name of the class is limited to 40 characters."],
])("a %s class label is refused", async (_description, classLabel, expectedMessage) => {
  const { storage } = await renderApp("/quiz/new");

  await startQuiz(classLabel);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(storage.getCollection("quizSessions")).toBeUndefined();
});

test("the class label shows no error before the first attempt to start", async () => {
  await renderApp("/quiz/new");

  await press("20");

  expect(screen.queryByText("Enter the name of the class.")).toBeNull();
});

test("a double tap on Start creates one session", async () => {
  const { storage } = await renderApp("/quiz/new");
  await enterText("Class", "5e B");

  const startButton = screen.getByLabelText("Start the quiz");
  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await advanceTime(0);

  expect(storage.getCollection("quizSessions")).toHaveLength(1);
  expect(screen.getByLabelText("Question 1 of 15")).toBeOnTheScreen();
});

test("leaving with a class label asks first", async () => {
  await renderApp("/quiz");
  await press("New quiz");
  await enterText("Class", "5e B");

  await press("Back");
  await pressInDialog("Continue");

  expect(screen.getByDisplayValue("5e B")).toBeOnTheScreen();
});

test("resizing the window keeps the form's values", async () => {
  await renderApp("/quiz/new");
  await enterText("Class", "5e B");

  await resizeWindow(PHONE);

  expect(screen.getByDisplayValue("5e B")).toBeOnTheScreen();
});

describe("reuse for another class", () => {
  test("copies every question in order, even from a quiz cut short", async () => {
    const source = createSession({ topics: ["rules"], questionCount: 8, shownQuestionCount: 6 });
    const { storage } = await renderApp("/quiz/new?source=session-1", {
      collections: { quizSessions: [source] },
    });

    await startQuiz("5e C");

    const { topics, questionIds } = source;
    expect(storage.getCollection("quizSessions")).toEqual([
      source,
      expect.objectContaining({ classLabel: "5e C", topics, questionIds, shownQuestionCount: 1 }),
    ]);
  });

  test("offers no choice of topics", async () => {
    await renderApp("/quiz/new?source=session-1", {
      collections: { quizSessions: [createSession()] },
    });

    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("an unknown source is not found", async () => {
    await renderApp("/quiz/new?source=unknown");

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  });
});
