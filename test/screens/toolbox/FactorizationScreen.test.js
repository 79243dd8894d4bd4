import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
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
