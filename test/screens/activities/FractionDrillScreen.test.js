import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter } from "react-native";

import { generateDrillFractions } from "../../../src/domain/fractions/drill";
import { computeFractionGcd, reduceFraction } from "../../../src/domain/fractions/reducedFraction";
import { submitFraction } from "../../support/fractions";
import { pressAfterDelay } from "../../support/playGames";
import {
  PHONE,
  enterText,
  press,
  pressHardwareBack,
  pressInDialog,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const DRILL_URL = "/play/fractions?seed=0042";
const FRACTIONS = generateDrillFractions(42);
const SOLUTIONS = FRACTIONS.map(reduceFraction);
const LANDSCAPE_PHONE = { width: PHONE.height, height: PHONE.width };
const WRONG_ANSWER = { numerator: 99, denominator: 2 };

const formatLabel = ({ numerator, denominator }) => `${numerator} over ${denominator}`;

async function playAnswers(answers) {
  for (const answer of answers) {
    await submitFraction(answer);
    await pressAfterDelay("Continue");
  }
}

test("the class code of the set-up seeds the fractions", async () => {
  await renderApp("/fractions/drill");
  await press("Enter a class code");
  await enterText("Class code", "0042");
  await pressInDialog("Use this code");

  await press("Start");

  expect(screen.getByLabelText(formatLabel(FRACTIONS[0]))).toBeOnTheScreen();
});

test("a drill starts without a class code, in French on a phone", async () => {
  await renderApp("/fractions/drill", { language: "fr", windowSize: PHONE });

  await press("Commencer");

  expect(screen.getByText("Fraction 1 sur 10")).toBeOnTheScreen();
});

test("a malformed class code in the route is not found", async () => {
  await renderApp("/play/fractions?seed=abc");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});

test("a miss shows the worked correction and scores no point", async () => {
  await renderApp(DRILL_URL);

  await submitFraction(WRONG_ANSWER);

  expect(screen.getByLabelText(formatLabel(SOLUTIONS[0]))).toBeOnTheScreen();
  expect(screen.getByText("0 points")).toBeOnTheScreen();
});

test("a zero denominator does not use up the first try", async () => {
  await renderApp(DRILL_URL);

  await submitFraction({ numerator: 1, denominator: 0 });
  await submitFraction(SOLUTIONS[0]);

  expect(screen.getByText("1 point")).toBeOnTheScreen();
});

test("a double tap on Check does not skip the correction", async () => {
  await renderApp(DRILL_URL);

  await submitFraction(WRONG_ANSWER);
  await press("Continue");

  expect(screen.getByText("Worked solution")).toBeOnTheScreen();
});

test("the irreducible fraction is answered with its button", async () => {
  const irreducibleIndex = FRACTIONS.findIndex((fraction) => computeFractionGcd(fraction) === 1);
  await renderApp(DRILL_URL);
  await playAnswers(SOLUTIONS.slice(0, irreducibleIndex));

  await press("Already irreducible");

  expect(screen.getByText("Well spotted!")).toBeOnTheScreen();
});

test("the end screen shows the score, the class code and each miss", async () => {
  await renderApp(DRILL_URL);

  await playAnswers([WRONG_ANSWER, FRACTIONS[1], ...SOLUTIONS.slice(2)]);

  expect(screen.getByLabelText("8 / 10")).toBeOnTheScreen();
  expect(screen.getByText("Class code: 0042")).toBeOnTheScreen();
  expect(screen.getByText("Your fraction is not equal to the original.")).toBeOnTheScreen();
  expect(screen.getByText("Your fraction is equal, but still reducible.")).toBeOnTheScreen();
});

test("a finished drill is saved", async () => {
  const { storage } = await renderApp(DRILL_URL);

  await playAnswers([...SOLUTIONS.slice(0, -1), WRONG_ANSWER]);

  expect(storage.getCollection("drillAttempts")).toMatchObject([
    { activity: "irreducibles", correct: 9, total: 10 },
  ]);
});

test("a second round is compared with the first", async () => {
  await renderApp(DRILL_URL);
  await playAnswers(SOLUTIONS);
  expect(screen.getByText("New record")).toBeOnTheScreen();

  await pressAfterDelay("Play again");
  await playAnswers(SOLUTIONS);

  expect(screen.getByText("Best: 10")).toBeOnTheScreen();
});

test("Back to activities leaves only the Activities root in its stack", async () => {
  await renderApp("/");
  for (const label of ["Irreducible fractions", "Practise", "Start"]) await press(label);
  await playAnswers(Array(10).fill(WRONG_ANSWER));

  await pressAfterDelay("Back to activities");

  expect(screen).toHavePathname("/");
  expect(router.canDismiss()).toBe(false);
});

test("answers and the end have their sounds", async () => {
  const collections = { settings: { language: "en", sound: true } };
  const { playSound } = await renderApp(DRILL_URL, { collections });

  await playAnswers([...SOLUTIONS.slice(0, -1), WRONG_ANSWER]);

  expect(playSound.mock.calls.flat().slice(-3)).toEqual(["correct", "incorrect", "complete"]);
});

test("rotating keeps a typed answer", async () => {
  await renderApp(DRILL_URL, { windowSize: PHONE });
  await enterText("Numerator", "12");

  await resizeWindow(LANDSCAPE_PHONE);

  expect(screen.getByDisplayValue("12")).toBeOnTheScreen();
});

describe("with the system keyboard open", () => {
  const emitKeyboardEvent = (eventName) =>
    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 0, screenY: 0 } }));

  afterEach(() => emitKeyboardEvent("keyboardDidHide"));

  test("a phone repeats the fraction beside the fields", async () => {
    await renderApp(DRILL_URL, { windowSize: PHONE });

    emitKeyboardEvent("keyboardDidShow");

    expect(screen.getAllByLabelText(formatLabel(FRACTIONS[0]))).toHaveLength(2);
  });

  test("a phone in landscape gives the height of Check to the fields", async () => {
    await renderApp(DRILL_URL, { windowSize: LANDSCAPE_PHONE });

    emitKeyboardEvent("keyboardDidShow");

    expect(screen.queryByLabelText("Check")).toBeNull();
  });
});

test("an abandoned drill is not saved", async () => {
  const { storage } = await renderApp("/fractions/drill", { collections: { drillAttempts: [] } });
  await press("Start");
  await submitFraction(WRONG_ANSWER);

  await pressHardwareBack();
  await pressInDialog("Quit");

  expect(screen).toHavePathname("/fractions/drill");
  expect(storage.getCollection("drillAttempts")).toEqual([]);
});
