import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getAnimatedStyle } from "react-native-reanimated";

import { findOptimalMove } from "../../../src/domain/games/juniperStrategy";
import { END_DELAY_MS } from "../../../src/hooks/useIsEndShown";
import { createGameScore } from "../../fixtures/createGameScore";
import { finishGame, playNumbers, startJuniperGame } from "../../support/juniper";
import { pressAfterDelay } from "../../support/playGames";
import {
  PHONE,
  advanceTime,
  press,
  pressHardwareBack,
  pressInDialog,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const SHORTEST_CHAIN = [8, 1, 17];
const LONGEST_CHAIN = [8, 16, 4, 12, 6, 18, 9, 3, 15, 5, 10, 20, 2, 14, 7, 1, 11];
const COMPUTER_DELAY_MS = 800;
const BEST_SCORE = createGameScore("juniper", "solo-20", 9);

function readChain() {
  const label = screen.getByLabelText(/^Chain: /).props["aria-label"];
  return label.match(/\d+/g).map(Number);
}

describe("set-up", () => {
  test("shows the best score of the chosen grid", async () => {
    await renderApp("/games/juniper", { collections: { gameScores: [BEST_SCORE] } });
    expect(screen.getByTestId("best-score")).toHaveTextContent("—");

    await press("20");

    expect(screen.getByTestId("best-score")).toHaveTextContent("9");
  });

  test("shows no best score in duo", async () => {
    await renderApp("/games/juniper");

    await press("Duo");

    expect(screen.queryByTestId("best-score")).toBeNull();
  });

  test("the play route is not found without a started game", async () => {
    await renderApp("/play/juniper");

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  });
});

describe("an illegal tap", () => {
  test("flashes, and leaves the chain unchanged", async () => {
    await startJuniperGame(["20"]);

    await playNumbers([8, 12]);

    expect(screen.getByTestId("rejection-flash")).toBeOnTheScreen();
    expect(readChain()).toEqual([8]);
  });

  test("flashes without shaking under reduced motion", async () => {
    await startJuniperGame(["20"], { isMotionReduced: true });

    await press("7");
    await advanceTime(40);

    const { opacity, transform } = getAnimatedStyle(screen.getByTestId("rejection-flash"));
    expect(opacity).toBeGreaterThan(0.9);
    expect(transform[0].translateX).toBeCloseTo(0);
  });

  test("on an unrelated number shows the division", async () => {
    await startJuniperGame(["20"]);

    await playNumbers([8, 12]);

    expect(screen.getByText("12 is neither a divisor nor a multiple of 8.")).toBeOnTheScreen();
    expect(screen.getByText("12 = 8 × 1 + 4")).toBeOnTheScreen();
  });

  test("on a used number says so", async () => {
    await startJuniperGame(["20"]);
    await playNumbers([8, 4]);

    await press("8, played on move 1");

    expect(screen.getByText("8 has already been played.")).toBeOnTheScreen();
  });

  test("on the current number says that it is used", async () => {
    await startJuniperGame(["20"]);
    await press("8");

    await pressAfterDelay("8, played on move 1");

    expect(screen.getByText("8 has already been played.")).toBeOnTheScreen();
  });

  test("is explained until the next move", async () => {
    await startJuniperGame(["20"]);

    await playNumbers([7, 8]);

    expect(screen.queryByText("7 is odd.")).toBeNull();
  });

  test("is explained again on the end screen", async () => {
    await startJuniperGame(["20"]);

    await finishGame([7, 7, ...SHORTEST_CHAIN]);

    expect(screen.getByText("7 is odd.")).toBeOnTheScreen();
  });

  test("has its own sound", async () => {
    const collections = { settings: { language: "en", sound: true } };
    const { playSound } = await startJuniperGame(["20"], { collections });

    await finishGame([7, ...SHORTEST_CHAIN]);

    expect(playSound.mock.calls.flat()).toEqual(["incorrect", "tap", "tap", "tap", "complete"]);
  });
});

describe("solo", () => {
  test("undo removes the last move", async () => {
    await startJuniperGame(["20"]);
    await playNumbers([8, 4]);

    await press("Undo move");

    expect(screen.getByLabelText("Chain length: 1 out of a possible 17")).toBeOnTheScreen();
  });

  test("the longest chain earns three stars and a record", async () => {
    await startJuniperGame(["20"]);

    await finishGame(LONGEST_CHAIN);

    expect(screen.getByLabelText("17 / 17")).toBeOnTheScreen();
    expect(screen.getByLabelText("3 stars out of 3")).toBeOnTheScreen();
    expect(screen.getByText("New record")).toBeOnTheScreen();
  });

  test("a lower score shows the previous best", async () => {
    await startJuniperGame(["20"], { collections: { gameScores: [BEST_SCORE] } });

    await finishGame(SHORTEST_CHAIN);

    expect(screen.getByText("Best: 9")).toBeOnTheScreen();
  });

  test("a finished game is saved once, even on a double tap", async () => {
    const { storage } = await startJuniperGame(["20"]);

    await playNumbers(SHORTEST_CHAIN);
    await press("17, played on move 3");

    expect(storage.getCollection("gameScores")).toMatchObject([
      { game: "juniper", settingsKey: "solo-20", mode: "solo", score: 3, chain: SHORTEST_CHAIN },
    ]);
  });

  test("Play again starts an empty chain with the same settings", async () => {
    await startJuniperGame(["20"]);
    await finishGame(SHORTEST_CHAIN);

    await pressAfterDelay("Play again");

    expect(screen.getByLabelText("Chain length: 0 out of a possible 17")).toBeOnTheScreen();
  });

  test("a second game is compared with the first", async () => {
    await startJuniperGame(["20"]);
    await finishGame(SHORTEST_CHAIN);

    await pressAfterDelay("Play again");
    await finishGame(SHORTEST_CHAIN);

    expect(screen.getByText("Best: 3")).toBeOnTheScreen();
  });

  test("Back to games leaves only the Games root in its stack", async () => {
    await renderApp("/games");
    for (const label of ["Juniper Green", "20", "Start"]) await press(label);
    await finishGame(SHORTEST_CHAIN);

    await pressAfterDelay("Back to games");

    expect(screen).toHavePathname("/games");
    expect(router.canDismiss()).toBe(false);
  });
});

describe("duo", () => {
  test("the player without a move loses, in French on a phone", async () => {
    await startJuniperGame(["Duo", "20"], { language: "fr", windowSize: PHONE });

    await finishGame([8, 4, 1, 17]);

    expect(screen.getByText("Le joueur 2 gagne !")).toBeOnTheScreen();
  });

  test("a finished game is saved under a duo key", async () => {
    const { storage } = await startJuniperGame(["Duo", "20"]);

    await finishGame(SHORTEST_CHAIN);

    expect(storage.getCollection("gameScores")).toMatchObject([
      { settingsKey: "duo-20", mode: "duo" },
    ]);
  });

  test("the Beginner replies after a delay", async () => {
    await startJuniperGame(["Duo", "Beginner", "20"]);
    await press("8");

    await advanceTime(COMPUTER_DELAY_MS);

    expect(readChain()).toHaveLength(2);
  });

  test("a tap during the computer's turn is ignored", async () => {
    await startJuniperGame(["Duo", "Expert", "20"]);

    await playNumbers([8, 4]);

    expect(readChain()).toEqual([8]);
  });

  test("the computer waits while the quit dialog is open", async () => {
    await startJuniperGame(["Duo", "Expert", "20"]);
    await press("8");

    await press("Close");
    await advanceTime(5 * COMPUTER_DELAY_MS);
    await pressInDialog("Continue");

    expect(readChain()).toEqual([8]);
  });

  test.each([
    [22, "You beat the Expert!"],
    [8, "The Expert wins"],
  ])("perfect play from %i on grid 40 ends with “%s”", async (opening, expectedTitle) => {
    await startJuniperGame(["Duo", "Expert", "40"]);

    for (let move = opening; move !== null; move = findOptimalMove(40, readChain())) {
      await press(String(move));
      await advanceTime(COMPUTER_DELAY_MS);
    }
    await advanceTime(END_DELAY_MS);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

test("a double tap on a legal number is not a mistake", async () => {
  await startJuniperGame(["20"]);
  await press("8");

  await press("8, played on move 1");

  expect(screen.queryByTestId("rejection-flash")).toBeNull();
});

test("an abandoned game is not saved", async () => {
  const { storage } = await startJuniperGame(["20"], { collections: { gameScores: [] } });
  await press("8");

  await pressHardwareBack();
  await pressInDialog("Quit");

  expect(screen).toHavePathname("/games/juniper");
  expect(storage.getCollection("gameScores")).toEqual([]);
});

test("rotating keeps the chain", async () => {
  await startJuniperGame(["20"], { windowSize: PHONE });
  await playNumbers([8, 4]);

  await resizeWindow({ width: PHONE.height, height: PHONE.width });

  expect(readChain()).toEqual([8, 4]);
});

test("the rules can be read during a game", async () => {
  await startJuniperGame(["Duo", "20"]);

  await press("Rules");

  expect(screen.getByText("The player who cannot move loses.")).toBeOnTheScreen();
});
