import { screen } from "@testing-library/react-native";

import { PHONE, enterText, press, renderApp, resizeWindow } from "../../support/renderApp";
import { applyGridScroll, calculate, listEqualities, listTexts } from "../../support/toolbox";

beforeEach(() => renderApp("/toolbox/primes"));

describe("test", () => {
  test("1 shows the range message and the note", async () => {
    await enterText("Number", "1");

    expect(screen.getByText("Enter a whole number between 2 and 1,000,000,000.")).toBeOnTheScreen();
    expect(screen.getByText(/^1 is neither prime nor composite/)).toBeOnTheScreen();
  });

  test("0 shows no note about 1", async () => {
    await enterText("Number", "0");

    expect(screen.queryByText(/neither prime nor composite/)).toBeNull();
  });

  test("the divisions of a composite end at the prime that divides it", async () => {
    await calculate({ n: 91 });

    expect(listEqualities().slice(1)).toEqual(["91=2×45+1", "91=3×30+1", "91=5×18+1", "91=7×13+0"]);
  });

  test("the divisions of a prime end at the bound", async () => {
    await calculate({ n: 23 });

    expect(screen.getByText("23 is prime")).toBeOnTheScreen();
    expect(listEqualities()).toEqual(["23=2×11+1", "23=3×7+2", "5×5=25>23"]);
  });

  test("2 needs no division", async () => {
    await calculate({ n: 2 });

    expect(screen.getByText(/nothing to try/)).toBeOnTheScreen();
  });

  test("a long run of divisions is summarised", async () => {
    await calculate({ n: 999999937 });

    expect(screen.getByText("3,401 divisions")).toBeOnTheScreen();
    expect(screen.getByText(/the 3,393 primes from 17 to 31,583/)).toBeOnTheScreen();
  });

  test("the divisors are hidden until the toggle is on", async () => {
    await calculate({ n: 91 });

    expect(screen.queryByTestId("divisor-tiles")).toBeNull();
  });

  test("the result is kept during a visit to the table", async () => {
    await calculate({ n: 91 });

    await press("Table");
    await press("Test a number");

    expect(screen.getByText("91 is not prime")).toBeOnTheScreen();
  });
});

describe("table", () => {
  beforeEach(() => press("Table"));

  test("it starts at 2", () => {
    expect(listTexts(screen.getByTestId("tile-grid")).slice(0, 4)).toEqual(["2", "3", "5", "7"]);
  });

  test("a prime typed on the keypad shows its rank", async () => {
    await press("9");
    await press("7");

    expect(screen.getByText("Number 25 of 1,229 in the table.")).toBeOnTheScreen();
  });

  test("a composite shows its neighbouring primes", async () => {
    await enterText("Search", "1001");

    expect(screen.getByText("1,001 is not prime")).toBeOnTheScreen();
    expect(
      screen.getByText("1,001 = 7 × 143. It lies between the primes 997 and 1,009."),
    ).toBeOnTheScreen();
  });

  test("the grid scrolls to the neighbours of a composite", async () => {
    await enterText("Search", "5000");
    await applyGridScroll();

    expect(listTexts(screen.getByTestId("tile-grid"))).toEqual(
      expect.arrayContaining(["4,999", "5,003"]),
    );
  });

  test("1 is noted as neither prime nor composite", async () => {
    await enterText("Search", "1");

    expect(screen.getByText(/^1 is neither prime nor composite/)).toBeOnTheScreen();
  });

  test("a number beyond the table shows the range message", async () => {
    await enterText("Search", "10007");

    expect(screen.getByText("Enter a whole number between 1 and 10,000.")).toBeOnTheScreen();
  });

  test("resizing the window keeps the search", async () => {
    await enterText("Search", "97");

    await resizeWindow(PHONE);

    expect(screen.getByText("97 is prime")).toBeOnTheScreen();
  });
});
