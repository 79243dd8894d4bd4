import { screen } from "@testing-library/react-native";

import { press, renderApp } from "../../support/renderApp";
import { calculate, listEqualities, listTexts } from "../../support/toolbox";

beforeEach(() => renderApp("/toolbox/factorization"));

test("1 has no prime factors", async () => {
  await calculate({ n: 1 });

  expect(screen.getByText("1 has no prime factors.")).toBeOnTheScreen();
});

test("a prime is its own only factor", async () => {
  await calculate({ n: 97 });

  expect(screen.getByText("97 is prime: it is its own only prime factor.")).toBeOnTheScreen();
});

test("an exponent can have two digits", async () => {
  await calculate({ n: 2 ** 29 });

  expect(listEqualities()).toEqual(["536870912=2²⁹"]);
});

test("repeated division has the quotients at left and the primes at right", async () => {
  await calculate({ n: 60 });

  expect(listTexts(screen.getByTestId("quotients"))).toEqual(["60", "30", "15", "5", "1"]);
  expect(listTexts(screen.getByTestId("primes"))).toEqual(["2", "2", "3", "5"]);
});

test("the factor tree draws the splits that its label describes", async () => {
  await calculate({ n: 60 });

  const tree = screen.getByLabelText("60 = 6 × 10. 6 = 2 × 3. 10 = 2 × 5");
  expect(listTexts(tree)).toEqual(["60", "6", "2", "3", "10", "2", "5"]);
});

describe("with more than 12 prime factors", () => {
  const listTreeNodes = () => listTexts(screen.getByLabelText(/^8,192 = 64 × 128/));

  beforeEach(() => calculate({ n: 2 ** 13 }));

  test("the middle of the repeated division is collapsed", () => {
    const quotients = listTexts(screen.getByTestId("quotients"));

    expect(quotients).toEqual(["8,192", "4,096", "2,048", "…", "4", "2", "1"]);
  });

  test("the collapsed divisions can be shown", async () => {
    await press("Show 8 more lines");

    expect(listTexts(screen.getByTestId("primes"))).toEqual(Array(13).fill("2"));
  });

  test("the tree stops two levels below its root", () => {
    expect(listTreeNodes()).toEqual(["8,192", "64", "8", "8", "128", "8", "16"]);
  });

  test("the whole tree can be shown", async () => {
    await press("Show the whole tree");

    expect(listTreeNodes().filter((label) => label === "2")).toHaveLength(13);
  });
});
