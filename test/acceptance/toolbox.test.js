import { screen } from "@testing-library/react-native";

import { createMemoryStorage } from "../fakes/createMemoryStorage";
import { enterText, press, renderApp } from "../support/renderApp";
import { applyGridScroll, calculate, listEqualities, listTexts } from "../support/toolbox";

async function openTool(title) {
  await renderApp("/toolbox");
  await press(title);
}

const listDivisorTiles = () => listTexts(screen.getByTestId("divisor-tiles")).map(Number);

test("check 1: on a fresh install, 36 has nine divisors whose sum is 91", async () => {
  await renderApp("/", { storage: createMemoryStorage() });
  await press("Outils");
  await press("Diviseurs");

  await enterText("Entier", "36");
  await press("Calculer");

  expect(listDivisorTiles()).toEqual([1, 2, 3, 4, 6, 9, 12, 18, 36]);
  expect(screen.getByLabelText("Diviseurs 9")).toBeOnTheScreen();
  expect(screen.getByLabelText("Somme 91")).toBeOnTheScreen();
});

test("check 2: 91 is not prime, and the toggle shows its divisors", async () => {
  await openTool("Primes");

  await calculate({ n: 91 });
  await press("Show divisors");

  expect(screen.getByText("91 is not prime")).toBeOnTheScreen();
  expect(listDivisorTiles()).toEqual([1, 7, 13, 91]);
});

test("check 3: 9973 is the last of the table's 1,229 primes", async () => {
  await openTool("Primes");
  await press("Table");

  await enterText("Search", "9973");
  await applyGridScroll();

  expect(screen.getByText("Number 1,229 of 1,229: the last entry in the table.")).toBeOnTheScreen();
  expect(listTexts(screen.getByTestId("tile-grid")).at(-1)).toBe("9,973");
  expect(screen.getByText("1,229 primes")).toBeOnTheScreen();
});

test("check 4: 360 is decomposed with and without powers", async () => {
  await openTool("Decomposition");

  await calculate({ n: 360 });
  expect(listEqualities()).toEqual(["360=2³×3²×5"]);

  await press("Without powers");
  expect(listEqualities()).toEqual(["360=2×2×2×3×3×5"]);
});

test("check 5: 240 and 46 have GCD 2, LCM 5,520 and Bézout coefficients", async () => {
  await openTool("Two integers");

  await calculate({ a: 240, b: 46 });

  expect(screen.getByLabelText("Coprime No")).toBeOnTheScreen();
  expect(screen.getByLabelText("GCD 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("LCM 5,520")).toBeOnTheScreen();
  expect(screen.getByText("One possible pair: u = −9 and v = 47")).toBeOnTheScreen();
  expect(screen.getByText("240 × (−9) + 46 × 47 = 2")).toBeOnTheScreen();
});

test("check 9: 0, then 2,000,000,000, show the range error and disable the button", async () => {
  await openTool("Divisors");

  for (const text of ["0", "2,000,000,000"]) {
    await enterText("Number", text);

    expect(screen.getByText("Enter a whole number between 1 and 1,000,000,000.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Calculate" })).toBeDisabled();
  }
});
