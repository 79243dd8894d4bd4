import { fireEvent, screen } from "@testing-library/react-native";

import { press, renderApp } from "../../support/renderApp";
import { calculate, enterInputs, listEqualities, listTexts } from "../../support/toolbox";

const listVennRegions = () => screen.getAllByTestId("venn-region").map(listTexts);

beforeEach(() => renderApp("/toolbox/two-integers"));

test("the button stays disabled until both fields are valid", async () => {
  await enterInputs({ a: 240 });

  expect(screen.getByRole("button", { name: "Calculate" })).toBeDisabled();
});

test("the keypad types in the focused field", async () => {
  await press("4");
  fireEvent(screen.getByLabelText("b"), "focus");
  await press("6");

  expect(screen.getByLabelText("a")).toHaveDisplayValue("4");
  expect(screen.getByLabelText("b")).toHaveDisplayValue("6");
});

test("editing the second field removes the result", async () => {
  await calculate({ a: 240, b: 46 });

  await enterInputs({ b: 47 });

  expect(screen.queryByLabelText("GCD 2")).toBeNull();
});

test("coprime integers are reported", async () => {
  await calculate({ a: 35, b: 24 });

  expect(screen.getByLabelText("Coprime Yes")).toBeOnTheScreen();
});

test("the common divisors are listed", async () => {
  await calculate({ a: 12, b: 18 });

  expect(listTexts(screen.getByTestId("divisor-tiles"))).toEqual(["1", "2", "3", "6"]);
});

test("an 18-digit LCM is exact", async () => {
  await calculate({ a: 999999937, b: 999999893 });

  expect(screen.getByLabelText("LCM 999,999,830,000,006,741")).toBeOnTheScreen();
});

test("Euclid's algorithm has a line per division", async () => {
  await calculate({ a: 240, b: 46 });

  expect(listEqualities().slice(1, 6)).toEqual([
    "240=46×5+10",
    "46=10×4+6",
    "10=6×1+4",
    "6=4×1+2",
    "4=2×2+0",
  ]);
});

test("back-substitution reaches the displayed u and v", async () => {
  await calculate({ a: 42, b: 30 });

  expect(listEqualities().filter((equality) => equality.startsWith("6="))).toEqual([
    "6=30−12×2",
    "6=30×1+12×(−2)",
    "6=30×1+(42−30×1)×(−2)",
    "6=42×(−2)+30×3",
  ]);
  expect(screen.getByText("One possible pair: u = −2 and v = 3")).toBeOnTheScreen();
});

test("when a < b, the first division is explained as a swap", async () => {
  await calculate({ a: 46, b: 240 });

  expect(screen.getByText(/the first division swaps the two numbers/)).toBeOnTheScreen();
});

test.each([
  [36, 12],
  [12, 12],
  [7, 1],
])("the first remainder of %i and %i is explained as zero", async (a, b) => {
  await calculate({ a, b });

  expect(screen.getByText(/^The first remainder is zero/)).toBeOnTheScreen();
});

test("the collapsed divisions of a long run can be shown", async () => {
  await calculate({ a: 701408733, b: 433494437 });
  const collapsedCount = listEqualities().length;

  await press("Show 35 more lines");

  expect(listEqualities()).toHaveLength(collapsedCount + 35);
});

test("the Venn diagram places each prime factor in its region", async () => {
  await calculate({ a: 240, b: 46 });

  expect(listVennRegions()).toEqual([["2", "2", "2", "3", "5"], ["2"], ["23"]]);
});

test("a crowded region of the Venn diagram uses powers", async () => {
  await calculate({ a: 2 ** 29, b: 1 });

  expect(listVennRegions()).toEqual([["2²⁹"], [], []]);
});

test("the prime factors give the GCD and the LCM", async () => {
  await calculate({ a: 12, b: 18 });

  expect(listEqualities()).toEqual(
    expect.arrayContaining(["GCD(12,18)=2×3=6", "LCM(12,18)=2²×3²=36"]),
  );
});
