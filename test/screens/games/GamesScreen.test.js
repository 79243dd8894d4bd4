import { screen, within } from "@testing-library/react-native";

import { createGameScore } from "../../fixtures/createGameScore";
import { PHONE, press, renderApp } from "../../support/renderApp";

const collections = {
  gameScores: [
    createGameScore("divisibox", "rules", 6),
    createGameScore("prime", "30s-100", 12),
    createGameScore("prime", "30s-100", 4),
    createGameScore("prime", "60s-1000", 18),
    createGameScore("juniper", "duo-40", 30),
  ],
};

describe("Games root", () => {
  test("a game without a best score shows a dash", async () => {
    await renderApp("/games", { language: "fr", windowSize: PHONE });

    expect(screen.getAllByText("Record : —")).toHaveLength(3);
  });

  test("a card shows its game's highest score, with the settings", async () => {
    await renderApp("/games", { collections });

    const card = within(screen.getByLabelText("Prime or not?"));
    expect(card.getByText("Best: 18")).toBeOnTheScreen();
    expect(card.getByText("60 s · up to 1,000")).toBeOnTheScreen();
  });

  test("a duo game makes no best score", async () => {
    await renderApp("/games", { collections });

    expect(within(screen.getByLabelText("Juniper Green")).getByText("Best: —")).toBeOnTheScreen();
  });

  test("the stars of all best scores are totalled", async () => {
    await renderApp("/games", { collections });

    expect(screen.getByText("7 stars out of 45")).toBeOnTheScreen();
  });

  test.each([
    ["Divisor game", "/games/divisors"],
    ["Prime or not?", "/games/prime"],
    ["Juniper Green", "/games/juniper"],
    ["Best scores", "/games/best-scores"],
  ])("%s opens %s", async (label, expectedPath) => {
    await renderApp("/games");

    await press(label);

    expect(screen).toHavePathname(expectedPath);
  });
});

describe("Best scores", () => {
  test("a row has its best score, stars and date", async () => {
    await renderApp("/games/best-scores", { collections });

    const label = "Divisibility rules, 6 / 10, 2 stars out of 3, 11 January 2027";
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test("every settings key without a score has a row with a dash", async () => {
    await renderApp("/games/best-scores", { collections });

    expect(screen.getAllByText("—")).toHaveLength(12);
  });

  test("the empty state says how to set a best score", async () => {
    await renderApp("/games/best-scores");

    expect(screen.getByText("Finish a game to set your first best score.")).toBeOnTheScreen();
  });

  test("a game's button opens its set-up", async () => {
    await renderApp("/games/best-scores");

    await press("Play: Divisor game");

    expect(screen).toHavePathname("/games/divisors");
  });
});
