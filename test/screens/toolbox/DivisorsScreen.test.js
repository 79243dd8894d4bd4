import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { PHONE, enterText, press, renderApp, resizeWindow } from "../../support/renderApp";
import { calculate, listEqualities, listTexts } from "../../support/toolbox";

const URL = "/toolbox/divisors";

const getField = () => screen.getByLabelText("Number");

async function pressKeys(...labels) {
  for (const label of labels) await press(label);
}

describe("calculator", () => {
  test("an empty field shows no error and disables both buttons", async () => {
    await renderApp(URL);

    expect(screen.queryByText(/Enter a whole number between/)).toBeNull();
    expect(screen.getByRole("button", { name: "Calculate" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Step by step" })).toBeDisabled();
  });

  test("the keypad appends and deletes digits", async () => {
    await renderApp(URL);

    await pressKeys("3", "7", "Delete the last digit", "6");

    expect(getField()).toHaveDisplayValue("36");
  });

  test("the keypad clears the field", async () => {
    await renderApp(URL);

    await pressKeys("3", "6", "Clear all");

    expect(getField()).toHaveDisplayValue("");
  });

  test("editing the input removes the result", async () => {
    await renderApp(URL);
    await calculate({ n: 36 });

    await press("0");

    expect(screen.queryByTestId("divisor-tiles")).toBeNull();
  });

  test("typing a calculated input again does not show its result", async () => {
    await renderApp(URL);
    await calculate({ n: 36 });

    await enterText("Number", "3");
    await enterText("Number", "36");

    expect(screen.queryByTestId("divisor-tiles")).toBeNull();
  });

  test.each([" 1 000 ", "1,000", "001000"])("%j is read as 1000", async (text) => {
    await renderApp(URL);

    await calculate({ n: text });

    expect(screen.getByLabelText("Sum 2,340")).toBeOnTheScreen();
  });

  test("in French, a comma is a decimal mark and shows the range message", async () => {
    await renderApp(URL, { language: "fr" });

    await enterText("Entier", "1,000");

    expect(screen.getByText("Saisis un nombre entier entre 1 et 1 000 000 000.")).toBeOnTheScreen();
  });

  test("the return key calculates", async () => {
    await renderApp(URL);
    await enterText("Number", "36");

    fireEvent(getField(), "submitEditing");

    expect(screen.getByLabelText("Sum 91")).toBeOnTheScreen();
  });

  test("the return key does nothing on an invalid input", async () => {
    await renderApp(URL);
    await enterText("Number", "3.6");

    fireEvent(getField(), "submitEditing");

    expect(screen.queryByTestId("divisor-tiles")).toBeNull();
  });

  test("an example fills the field and shows its result", async () => {
    await renderApp(URL);

    await press("360");

    expect(getField()).toHaveDisplayValue("360");
    expect(screen.getByLabelText("Divisors 24")).toBeOnTheScreen();
  });

  test("a phone uses the system number pad instead of the keypad", async () => {
    await renderApp(URL, { windowSize: PHONE });

    expect(screen.queryByLabelText("Clear all")).toBeNull();
    expect(getField()).toHaveProp("showSoftInputOnFocus", true);
  });

  test("resizing the window keeps the input and the result", async () => {
    await renderApp(URL);
    await calculate({ n: 36 });

    await resizeWindow(PHONE);

    expect(getField()).toHaveDisplayValue("36");
    expect(screen.getByLabelText("Sum 91")).toBeOnTheScreen();
  });

  test("the result is announced", async () => {
    await renderApp(URL);

    await calculate({ n: 36 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Divisors 9, Sum 91",
    );
  });
});

describe("worked steps", () => {
  test("the pairs are listed up to the square root", async () => {
    await renderApp(URL);

    await calculate({ n: 36 });

    expect(screen.getAllByTestId("divisor-pair").flatMap(listTexts)).toEqual([
      "1 × 36",
      "2 × 18",
      "3 × 12",
      "4 × 9",
      "6 × 6",
    ]);
  });

  test("the end of the search is justified", async () => {
    await renderApp(URL);

    await calculate({ n: 36 });

    expect(listEqualities()).toEqual(["7×7=49>36"]);
  });

  test("each divisibility rule is applied to the number", async () => {
    await renderApp(URL);

    await calculate({ n: 36 });

    expect(screen.getAllByText(/^(Not d|D)ivisible by/).flatMap(listTexts)).toEqual([
      "Divisible by 2",
      "Divisible by 3",
      "Divisible by 4",
      "Not divisible by 5",
      "Divisible by 9",
      "Not divisible by 10",
    ]);
    expect(screen.getByText("Digit sum: 3 + 6 = 9, a multiple of 9.")).toBeOnTheScreen();
  });

  test("1 is noted as neither prime nor composite", async () => {
    await renderApp(URL);

    await calculate({ n: 1 });

    expect(screen.getByText(/^1 is neither prime nor composite/)).toBeOnTheScreen();
  });
});

describe("full list", () => {
  test("a long list of divisors opens on its own screen", async () => {
    await renderApp(URL);
    await calculate({ n: 735134400 });

    await press("See all 1,344 divisors");

    expect(screen.getByTestId("tile-grid").props.data).toHaveLength(1344);
  });

  test("a long list of pairs opens on its own screen", async () => {
    await renderApp(URL);
    await calculate({ n: 735134400 });

    await press("See all 672 pairs");

    expect(listTexts(screen.getByTestId("tile-grid"))[1]).toBe("2 × 367,567,200");
  });

  test("the list switches between its two views", async () => {
    await renderApp("/toolbox/divisor-list?n=6&view=pairs");

    await press("In order");

    expect(listTexts(screen.getByTestId("tile-grid"))).toEqual(["1", "2", "3", "6"]);
  });

  test.each(["n=0&view=sorted", "n=6&view=unknown"])("the query %s is not found", async (query) => {
    await renderApp(`/toolbox/divisor-list?${query}`);

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  });
});
