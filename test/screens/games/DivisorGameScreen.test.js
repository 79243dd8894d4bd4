import { screen } from "@testing-library/react-native";

import { listDivisors } from "../../../src/domain/arithmetic/divisors";
import { createGameScore } from "../../fixtures/createGameScore";
import { getShownNumber, pressAfterDelay, submitSelection } from "../../support/playGames";
import {
  PHONE,
  TABLET,
  press,
  pressHardwareBack,
  pressInDialog,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

// The first numbers are 9 and 42 in the tables mode, and 4,190 in the rules mode.
const TABLES_URL = "/play/divisors?mode=tables&seed=0427";
const RULES_URL = "/play/divisors?mode=rules&seed=0427";

/** Answers all 10 numbers of the tables mode: `correctCount` exactly, then the rest with 10 alone. */
async function answerAllNumbers(correctCount) {
  for (let index = 0; index < 10; index += 1) {
    if (index > 0) await pressAfterDelay("Next number");
    const divisors = listDivisors(getShownNumber()).filter((n) => n >= 2 && n <= 10);
    await submitSelection(index < correctCount ? divisors : [10]);
  }
}

async function finishRound(correctCount) {
  await answerAllNumbers(correctCount);
  await pressAfterDelay("See the score");
}

describe("a question", () => {
  test("Check is disabled until a choice is made", async () => {
    await renderApp(TABLES_URL);

    expect(screen.getByLabelText("Check")).toBeDisabled();
  });

  test("the exact set scores one point", async () => {
    await renderApp(TABLES_URL);

    await submitSelection([3, 9]);

    expect(screen.getByText("9 is divisible by 3, 9.")).toBeOnTheScreen();
    expect(screen.getByText("1 point")).toBeOnTheScreen();
  });

  test("selecting everything scores nothing", async () => {
    await renderApp(TABLES_URL);

    await submitSelection([2, 3, 4, 5, 6, 7, 8, 9, 10]);

    expect(screen.getByText("0 points")).toBeOnTheScreen();
  });

  test("the tables mode explains each mistake by a Euclidean division", async () => {
    await renderApp(TABLES_URL);

    await submitSelection([4, 9]);

    expect(screen.getByText("Missed: 3")).toBeOnTheScreen();
    expect(screen.getByText("9 = 3 × 3")).toBeOnTheScreen();
    expect(screen.getByText("Not a divisor: 4")).toBeOnTheScreen();
    expect(screen.getByText("9 = 4 × 2 + 1")).toBeOnTheScreen();
  });

  test("the rules mode explains a mistake by its rule, in French", async () => {
    await renderApp(RULES_URL, { language: "fr", windowSize: PHONE });

    for (const label of ["2", "3", "5", "10", "Valider"]) await press(label);

    const reason = "Somme des chiffres : 4 + 1 + 9 + 0 = 14, qui n’est pas un multiple de 3.";
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test("None is the answer for a number that no candidate divides", async () => {
    await renderApp("/play/divisors?mode=rules&seed=0422");

    await submitSelection(["None"]);

    expect(screen.getByText("None of these numbers divides 11,333.")).toBeOnTheScreen();
  });

  test("a double tap on Check does not skip the explanation", async () => {
    await renderApp(TABLES_URL);
    await submitSelection([3]);

    await press("Next number");

    expect(screen.getByText("Missed: 9")).toBeOnTheScreen();
  });

  test("taps and results have their sounds", async () => {
    const collections = { settings: { language: "en", sound: true } };
    const { playSound } = await renderApp(TABLES_URL, { collections });

    await submitSelection([3, 9]);
    await pressAfterDelay("Next number");
    await submitSelection([2]);

    expect(playSound.mock.calls.flat()).toEqual(["tap", "tap", "correct", "tap", "incorrect"]);
  });

  test("rotating keeps the selection", async () => {
    await renderApp(TABLES_URL);
    await press("3");

    await resizeWindow({ width: TABLET.height, height: TABLET.width });

    expect(screen.getByRole("checkbox", { name: "3" })).toBeChecked();
  });
});

describe("the end of a round", () => {
  test("the end screen shows the score, the record, the class code and the mistakes", async () => {
    await renderApp(TABLES_URL);

    await finishRound(8);

    expect(screen.getByLabelText("8 / 10")).toBeOnTheScreen();
    expect(screen.getByText("New record")).toBeOnTheScreen();
    expect(screen.getByText("Class code: 0427")).toBeOnTheScreen();
    expect(screen.getByText("63 = 10 × 6 + 3")).toBeOnTheScreen();
  });

  test("under reduced motion the score does not count up", async () => {
    await renderApp(TABLES_URL, { isMotionReduced: true });

    await finishRound(2);

    expect(screen.getByText("2 / 10")).toBeOnTheScreen();
  });

  test("a lower score shows the best score instead of a record", async () => {
    const gameScores = [createGameScore("divisibox", "tables", 9)];
    await renderApp(TABLES_URL, { collections: { gameScores } });

    await finishRound(1);

    expect(screen.getByText("Best: 9")).toBeOnTheScreen();
  });

  test("the score is saved with the tenth answer", async () => {
    const { storage } = await renderApp(TABLES_URL);

    await answerAllNumbers(2);

    expect(storage.getCollection("gameScores")).toMatchObject([
      { game: "divisibox", settingsKey: "tables", score: 2 },
    ]);
  });

  test("a double tap on the last button saves once and stays on the end screen", async () => {
    const { storage } = await renderApp(TABLES_URL);
    await finishRound(1);

    await press("Play again");

    expect(screen.getByLabelText("1 / 10")).toBeOnTheScreen();
    expect(storage.getCollection("gameScores")).toHaveLength(1);
  });

  test("Play again with a class code starts the same numbers", async () => {
    await renderApp(TABLES_URL);
    await finishRound(0);

    await pressAfterDelay("Play again");

    expect(screen.getByText("Number 1 of 10")).toBeOnTheScreen();
    expect(getShownNumber()).toBe(9);
  });
});

describe("leaving", () => {
  test("an abandoned round is not saved", async () => {
    const { storage } = await renderApp("/games/divisors");
    await press("Start");
    await submitSelection([2]);

    await press("Close");
    await pressInDialog("Quit");

    expect(screen).toHavePathname("/games/divisors");
    expect(storage.values.has("crible.gameScores")).toBe(false);
  });

  test("the back button asks first, and the round can continue", async () => {
    await renderApp(TABLES_URL);
    await press("3");

    await pressHardwareBack();
    await pressInDialog("Continue");

    expect(screen.getByRole("checkbox", { name: "3" })).toBeChecked();
  });
});

test.each(["", "?mode=other", "?mode=tables&seed=12"])(
  "the parameters %j are not found",
  async (query) => {
    await renderApp(`/play/divisors${query}`);

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  },
);
