import { fireEvent, screen } from "@testing-library/react-native";

import {
  collatzFinished,
  collatzQuestion3,
  collatzQuestion6,
  collatzQuestion7,
  collatzQuestion8,
} from "../../../dev/scenarios/activities";
import { pressAfterDelay } from "../../support/playGames";
import {
  PHONE,
  enterText,
  press,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const URL = "/syracuse/questions";

/** A number is typed in the field; a string is the label of a choice. */
async function submitAnswers(answers) {
  for (const answer of answers) {
    if (typeof answer === "number") fireEvent.changeText(screen.getByDisplayValue(""), `${answer}`);
    await pressAfterDelay(typeof answer === "number" ? "Check" : answer);
  }
}

test("the ten questions are played to the summary, with wrong answers on the way", async () => {
  const { storage } = await renderApp(URL);
  const answersByQuestion = [
    [5, 21, 22],
    [3, 10, 31, 5, 16, 8, 4, 2, 1],
    [9, 8],
    [10, 16],
    ["You stay on 1", "You repeat 4, 2, 1"],
    [16, 50, 52],
    ["Yes, always", "No, not always"],
    [6, 32],
    [222, 112],
    ["Yes, it is proved", "No, that is not enough"],
  ];

  for (const [index, answers] of answersByQuestion.entries()) {
    await submitAnswers(answers);
    await pressAfterDelay(index < 9 ? "Next question" : "See the summary");
  }

  expect(screen.getByText("You have answered all ten questions!")).toBeOnTheScreen();
  expect(storage.getCollection("activityProgress")).toMatchObject([
    { activity: "syracuse", step: 10, completed: true },
  ]);
});

test("the keypad enters an answer", async () => {
  await renderApp(URL);

  await press("5");
  await press("Check");

  expect(screen.getByText("Yes, 5. Keep going!")).toBeOnTheScreen();
});

test("counting terms instead of steps gets its own feedback", async () => {
  await renderApp(URL, { ...collatzQuestion3, language: "fr", windowSize: PHONE });

  await enterText("Temps de vol", "9");
  await press("Valider");

  expect(screen.getByText(/Tu as compté les termes/)).toBeOnTheScreen();
});

test("a wrong start value shows its own flight", async () => {
  await renderApp(URL, collatzQuestion8);

  await submitAnswers([6]);

  expect(screen.getByText(/Its flight takes 8 steps/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Chart of the flight of 6")).toBeOnTheScreen();
});

test("before a first try, neither the solution nor a read-out is offered", async () => {
  await renderApp(URL, collatzQuestion6);

  expect(screen.queryByLabelText("Show the answer")).toBeNull();
  expect(screen.queryByText(/52/)).toBeNull();
});

test("after a wrong answer, the solution can be shown and completes the question", async () => {
  const { storage } = await renderApp(URL, collatzQuestion7);

  await submitAnswers(["Yes, always", "Show the answer"]);

  expect(
    screen.getByText(/26 flies for 10 steps, 27 for 111, and 28 for only 18/),
  ).toBeOnTheScreen();
  expect(storage.getCollection("activityProgress")).toMatchObject([{ step: 7 }]);
});

test("a double tap on Check does not skip the solution", async () => {
  await renderApp(URL, collatzQuestion3);
  await submitAnswers([8]);

  await press("Next question");

  expect(screen.getByText("Question 3 of 10")).toBeOnTheScreen();
});

test("a double tap on Next question does not answer the following one", async () => {
  await renderApp(URL, collatzQuestion6);
  await submitAnswers([16, 52, "Next question"]);

  await press("No, not always");

  expect(screen.queryByText("Well done!")).toBeNull();
});

test("each compared flight can be drawn", async () => {
  await renderApp(URL, collatzQuestion7);

  await press("Flight of 28");

  expect(screen.getByLabelText("Chart of the flight of 28")).toBeOnTheScreen();
});

test("a relaunch resumes after the last question answered", async () => {
  const { storage } = await renderApp(URL);
  await submitAnswers([5, 22]);

  await relaunchApp(URL, { storage });

  expect(screen.getByText("Question 2 of 10")).toBeOnTheScreen();
});

test("restarting returns to the first question and clears the saved progress", async () => {
  const { storage } = await renderApp(URL, collatzFinished);

  await press("Start again");
  await pressInDialog("Start again");

  expect(screen.getByText("Question 1 of 10")).toBeOnTheScreen();
  expect(storage.getCollection("activityProgress")).toEqual([]);
});

test("restarting during the first question clears its answered parts", async () => {
  await renderApp(URL);
  await submitAnswers([5]);

  await press("Start again");
  await pressInDialog("Start again");

  expect(screen.getByLabelText("After 10")).toBeOnTheScreen();
});

test("the summary leads to the calculator", async () => {
  await renderApp(URL, collatzFinished);

  await press("Try other flights");

  expect(screen).toHavePathname("/syracuse");
});

test("rotation keeps the typed answer", async () => {
  await renderApp(URL, { windowSize: PHONE });
  await enterText("After 10", "5");

  await resizeWindow({ width: PHONE.height, height: PHONE.width });

  expect(screen.getByLabelText("After 10")).toHaveDisplayValue("5");
});
