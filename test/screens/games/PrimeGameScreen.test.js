import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { BLOCK_DURATION_MS } from "../../../src/domain/games/primeGame";
import {
  answerCorrectly,
  answerWrongly,
  getShownNumber,
  pressAfterDelay,
  waitForFirstNumber,
  waitForPrimeEnd,
} from "../../support/playGames";
import {
  PHONE,
  advanceTime,
  changeAppState,
  press,
  pressHardwareBack,
  pressInDialog,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

// The first numbers are 93, 73 and 97.
const GAME_URL = "/play/prime?durationSeconds=30&maxNumber=100&seed=0427";

async function startGame(options) {
  const services = await renderApp(GAME_URL, options);
  await waitForFirstNumber();
  return services;
}

async function expectTimeToEndIn(durationMs) {
  await advanceTime(durationMs - 1);
  expect(screen.queryByText("Time’s up!")).toBeNull();
  await advanceTime(1);
  expect(screen.getByText("Time’s up!")).toBeOnTheScreen();
}

describe("answers", () => {
  test("input is disabled until the first number", async () => {
    await renderApp(GAME_URL, { language: "fr", windowSize: PHONE });

    expect(screen.getByText("Prépare-toi…")).toBeOnTheScreen();
    expect(screen.getByLabelText("Premier")).toBeDisabled();
  });

  test("a right answer scores and shows the next number at once", async () => {
    await startGame();

    await press("Not prime");

    expect(screen.getByLabelText("Score 1")).toBeOnTheScreen();
    expect(getShownNumber()).toBe(73);
  });

  test("a wrong answer on a composite shows its factorisation", async () => {
    await startGame();

    await press("Prime");

    expect(screen.getByText("93 = 3 × 31")).toBeOnTheScreen();
  });

  test("a wrong answer on a prime says that it is prime", async () => {
    await startGame();
    await answerCorrectly();

    await press("Not prime");

    expect(screen.getByText("73 is prime")).toBeOnTheScreen();
  });

  test("a wrong answer is announced with its reason", async () => {
    await startGame();

    await answerWrongly();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Wrong. 93 = 3 × 31",
    );
  });

  test("a wrong answer blocks input for a moment", async () => {
    await startGame();
    await answerWrongly();

    await advanceTime(BLOCK_DURATION_MS - 1);
    expect(screen.getByLabelText("Prime")).toBeDisabled();
    await advanceTime(1);
    expect(screen.getByLabelText("Prime")).toBeEnabled();
  });

  test("a point lost below 0 must be won back", async () => {
    await startGame();
    await answerWrongly();
    await advanceTime(BLOCK_DURATION_MS);

    await answerCorrectly();

    expect(screen.getByLabelText("Score 0")).toBeOnTheScreen();
  });

  test("answers and the end have their sounds", async () => {
    const collections = { settings: { language: "en", sound: true } };
    const { playSound } = await startGame({ collections });

    await answerCorrectly();
    await answerWrongly();
    await waitForPrimeEnd();

    expect(playSound.mock.calls.flat()).toEqual(["correct", "incorrect", "complete"]);
  });
});

describe("countdown", () => {
  test("the seconds and the bar follow the deadline", async () => {
    await startGame();

    await advanceTime(12000);

    const bar = screen.getByTestId("countdown-bar", { includeHiddenElements: true });
    expect(screen.getByText("18 s")).toBeOnTheScreen();
    expect(getAnimatedStyle(bar).transform[0].scaleX).toBeCloseTo(0.6, 1);
  });

  test("the bar moves without a React commit", async () => {
    const onRender = jest.fn();
    await startGame({ onRender });
    onRender.mockClear();

    await advanceTime(900);

    expect(onRender).not.toHaveBeenCalled();
  });

  test.each(["background", "inactive"])("the number is hidden in the state %s", async (state) => {
    await startGame();

    await changeAppState(state);

    expect(screen.queryByTestId("game-number")).toBeNull();
    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  test("time in the background is neither gained nor lost", async () => {
    await startGame();
    await advanceTime(10400);

    await changeAppState("inactive");
    await changeAppState("background");
    await advanceTime(60000);
    await changeAppState("active");

    await expectTimeToEndIn(19600);
  });

  test("the quit dialog hides the number", async () => {
    await startGame();

    await pressHardwareBack();

    expect(screen.queryByTestId("game-number", { includeHiddenElements: true })).toBeNull();
  });

  test("time in the quit dialog is neither gained nor lost, even across the background", async () => {
    await startGame();
    await advanceTime(700);

    await press("Close");
    await changeAppState("background");
    await changeAppState("active");
    await advanceTime(60000);
    await pressInDialog("Continue");

    await expectTimeToEndIn(29300);
  });

  test("a pause does not shorten the block after a wrong answer", async () => {
    await startGame();
    await answerWrongly();

    await changeAppState("background");
    await advanceTime(BLOCK_DURATION_MS);
    await changeAppState("active");

    expect(screen.getByLabelText("Prime")).toBeDisabled();
  });

  test("a change of the system time has no effect", async () => {
    await startGame();

    jest.setSystemTime(Date.now() - 3600000);
    await changeAppState("background");
    await changeAppState("active");

    await expectTimeToEndIn(30000);
  });

  test("rotating keeps the game", async () => {
    await startGame({ windowSize: PHONE });
    await answerCorrectly();
    await advanceTime(5000);

    await resizeWindow({ width: PHONE.height, height: PHONE.width });

    expect(getShownNumber()).toBe(73);
    await expectTimeToEndIn(25000);
  });
});

describe("the end of a game", () => {
  test("no answer counts after the deadline", async () => {
    const { storage } = await startGame();
    await advanceTime(30000);

    await press("Not prime");

    expect(storage.getCollection("gameScores")).toMatchObject([{ score: 0 }]);
  });

  test("a negative score is saved as 0", async () => {
    const { storage } = await startGame();
    await answerWrongly();

    await waitForPrimeEnd();

    expect(storage.getCollection("gameScores")).toMatchObject([{ score: 0 }]);
  });

  test("the end screen shows the counts, the class code and the mistakes", async () => {
    await startGame();
    await answerCorrectly();
    await answerCorrectly();
    await answerWrongly();

    await waitForPrimeEnd();

    expect(screen.getByText(/2 right answers · 1 mistake/)).toBeOnTheScreen();
    expect(screen.getByText("Class code: 0427")).toBeOnTheScreen();
    expect(screen.getByText("Its only divisors are 1 and 97.")).toBeOnTheScreen();
  });

  test("Play again starts from 0, against the score just saved", async () => {
    await startGame();
    await answerCorrectly();
    await waitForPrimeEnd();

    await pressAfterDelay("Play again");

    expect(screen.getByLabelText("Score 0")).toBeOnTheScreen();
    expect(screen.getByLabelText("Best 1")).toBeOnTheScreen();
  });

  test("Back to games leaves only the Games root in its stack", async () => {
    await renderApp("/games");
    await press("Prime or not?");
    await press("Start");
    await waitForFirstNumber();
    await waitForPrimeEnd();

    await pressAfterDelay("Back to games");

    expect(screen).toHavePathname("/games");
    expect(router.canDismiss()).toBe(false);
  });

  test("Back to games works after a direct link", async () => {
    await startGame();
    await waitForPrimeEnd();

    await pressAfterDelay("Back to games");

    expect(screen).toHavePathname("/games");
  });

  test("an abandoned game is not saved", async () => {
    const { storage } = await startGame();
    await answerCorrectly();

    await press("Close");
    await pressInDialog("Quit");
    await waitForPrimeEnd();

    expect(storage.values.has("crible.gameScores")).toBe(false);
  });
});

test("a duration that is not offered is not found", async () => {
  await renderApp("/play/prime?durationSeconds=45&maxNumber=100");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
