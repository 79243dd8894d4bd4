import { screen } from "@testing-library/react-native";

import { createGameScore } from "../fixtures/createGameScore";
import { answerCorrectly, waitForFirstNumber, waitForPrimeEnd } from "../support/playGames";
import { press, pressInDialog, relaunchApp, renderApp } from "../support/renderApp";

test("check 8: a finished prime game is saved, and is the best for 30s-100 on reopening", async () => {
  const { storage } = await renderApp("/games");
  await press("Prime or not?");
  await press("30\u00A0s");
  await press("100");
  await press("Start");
  await waitForFirstNumber();
  await answerCorrectly();
  await answerCorrectly();
  await answerCorrectly();
  await waitForPrimeEnd();

  await relaunchApp("/games/prime", { storage });

  expect(storage.getCollection("gameScores")).toMatchObject([
    { game: "prime", settingsKey: "30s-100", score: 3 },
  ]);
  expect(screen.getByTestId("best-score")).toHaveTextContent("3");
});

test("check 12: after clearing the best scores, every game shows —", async () => {
  const gameScores = [
    createGameScore("divisibox", "tables", 8),
    createGameScore("prime", "30s-100", 12),
    createGameScore("juniper", "solo-20", 9),
  ];
  await renderApp("/games", { collections: { gameScores } });
  expect(screen.queryByText("Best: —")).toBeNull();

  await press("Settings");
  await press("Clear best scores");
  await pressInDialog("Erase");
  await press("Games");

  expect(screen.getAllByText("Best: —")).toHaveLength(3);
  await press("Best scores");
  expect(screen.getAllByText("—")).toHaveLength(15);
});
