import { screen } from "@testing-library/react-native";

import { createGameScore } from "../../fixtures/createGameScore";
import { getShownNumber, waitForFirstNumber } from "../../support/playGames";
import {
  PHONE,
  enterText,
  press,
  pressInDialog,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

async function enterClassCode(text) {
  await press("Enter a class code");
  await enterText("Class code", text);
  await pressInDialog("Use this code");
}

describe("settings", () => {
  test("the divisor set-up shows the best score of the chosen mode", async () => {
    const gameScores = [createGameScore("divisibox", "rules", 7)];
    await renderApp("/games/divisors", { collections: { gameScores } });
    expect(screen.getByTestId("best-score")).toHaveTextContent("—");

    await press("Divisibility rules");

    expect(screen.getByTestId("best-score")).toHaveTextContent("7");
  });

  test("the prime set-up shows the best score of the chosen duration and maximum", async () => {
    const gameScores = [createGameScore("prime", "60s-1000", 11)];
    await renderApp("/games/prime", { collections: { gameScores } });

    await press("60\u00A0s");
    await press("1,000");

    expect(screen.getByTestId("best-score")).toHaveTextContent("11");
  });

  test("the prime game starts with the chosen settings", async () => {
    await renderApp("/games/prime");
    await press("120\u00A0s");
    await press("10,000");

    await press("Start");

    expect(screen).toHavePathnameWithParams("/play/prime?durationSeconds=120&maxNumber=10000");
  });
});

describe("class code", () => {
  test("it seeds the divisor game", async () => {
    await renderApp("/games/divisors");
    await press("Divisibility rules");
    await enterClassCode("0427");

    await press("Start");

    expect(getShownNumber()).toBe(4190);
  });

  test("it seeds the prime game", async () => {
    await renderApp("/games/prime", { windowSize: PHONE });
    await enterClassCode("0427");

    await press("Start");
    await waitForFirstNumber();

    expect(getShownNumber()).toBe(93);
  });

  test("0000 is a code, not the absence of one", async () => {
    await renderApp("/games/divisors");
    await enterClassCode("0000");

    await press("Start");

    expect(screen).toHaveSearchParams({ mode: "tables", seed: "0000" });
  });

  test("it can be typed on the keypad", async () => {
    await renderApp("/games/divisors");
    await press("Enter a class code");

    for (const digit of "0427") await pressInDialog(digit);
    await pressInDialog("Use this code");

    expect(screen.getByLabelText("Class code: 0427")).toBeOnTheScreen();
  });

  test("a code of three digits is refused", async () => {
    await renderApp("/games/divisors");

    await enterClassCode("427");

    expect(screen.getByText("A class code has four digits.")).toBeOnTheScreen();
  });

  test("it can be removed", async () => {
    await renderApp("/games/divisors");
    await enterClassCode("0427");

    await press("Class code: 0427");
    await pressInDialog("Remove the code");

    expect(screen.getByLabelText("Enter a class code")).toBeOnTheScreen();
  });

  test("a half-typed code survives a change of window size", async () => {
    await renderApp("/games/divisors");
    await press("Enter a class code");
    await enterText("Class code", "04");

    await resizeWindow(PHONE);

    expect(screen.getByDisplayValue("04")).toBeOnTheScreen();
  });
});
