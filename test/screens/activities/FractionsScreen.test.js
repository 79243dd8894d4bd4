import { screen } from "@testing-library/react-native";

import { listPrimeFactors } from "../../../src/domain/arithmetic/factorization";
import { LESSON_FRACTIONS, PRIME_TILES } from "../../../src/domain/fractions/exercise";
import { cancelCommonFactors, reduceFraction } from "../../../src/domain/fractions/reducedFraction";
import { pressPrimeTiles, submitFraction } from "../../support/fractions";
import { pressAfterDelay } from "../../support/playGames";
import {
  PHONE,
  enterText,
  press,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const [FIRST_FRACTION] = LESSON_FRACTIONS;

async function typeFactor(base) {
  await press("Another number");
  await enterText("Factor", String(base));
  await pressInDialog("Add");
}

async function submitFactors(bases) {
  for (const base of bases) {
    await (PRIME_TILES.includes(base) ? pressPrimeTiles([base]) : typeFactor(base));
  }
  await press("Check");
}

async function reachCancellation({ numerator, denominator }) {
  await submitFactors(listPrimeFactors(numerator));
  await submitFactors(listPrimeFactors(denominator));
}

function listCommonFactorLabels(termName, factors) {
  return factors.flatMap(({ base, isCancelled }, index) =>
    isCancelled ? [`${termName}, factor ${index + 1}: ${base}`] : [],
  );
}

async function reachAnswer(fraction) {
  await reachCancellation(fraction);
  const { numerator, denominator } = cancelCommonFactors(fraction);
  const denominatorLabels = listCommonFactorLabels("Denominator", denominator);
  for (const [index, label] of listCommonFactorLabels("Numerator", numerator).entries()) {
    await press(label);
    await press(denominatorLabels[index]);
  }
  await pressAfterDelay("Check");
}

async function solveFraction(fraction) {
  await reachAnswer(fraction);
  await submitFraction(reduceFraction(fraction));
}

test("the activity opens with its goal, in French on a phone", async () => {
  await renderApp("/fractions", { language: "fr", windowSize: PHONE });

  expect(screen.getByText(/^Ton objectif/)).toBeOnTheScreen();
});

test("the lesson is played to its summary, with wrong answers on the way", async () => {
  const { storage } = await renderApp("/fractions");

  for (const fraction of LESSON_FRACTIONS) {
    await submitFactors([19]);
    await press("Delete the last factor");
    await reachAnswer(fraction);
    await submitFraction(fraction);
    await submitFraction(reduceFraction(fraction));
    await pressAfterDelay("Continue");
  }

  expect(screen.getByText("What you have learnt")).toBeOnTheScreen();
  expect(storage.getCollection("activityProgress")).toMatchObject([
    { activity: "irreducibles", step: 4, completed: true },
  ]);
});

describe("factorisation", () => {
  test("accepts a power", async () => {
    await renderApp("/fractions");

    await pressPrimeTiles([3]);
    await press("Raise the power");
    await submitFactors([2]);

    expect(screen.getByText("18 = 3² × 2")).toBeOnTheScreen();
  });

  test.each([
    [[2, 3], "Your factors make 6, not 18."],
    [[999, 999, 999, 999], "Your factors make a number far larger than 18."],
    [[2, 9], "9 = 3 × 3, so factorise it too."],
    [[1, 2, 3, 3], "1 has a single divisor; a prime has exactly two."],
  ])("explains why %j is wrong", async (bases, expectedMessage) => {
    await renderApp("/fractions");

    await submitFactors(bases);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("refuses a typed factor of 0", async () => {
    await renderApp("/fractions");

    await typeFactor(0);

    expect(screen.getByText("Enter a whole number between 1 and 999.")).toBeOnTheScreen();
  });
});

test.each([
  [["Numerator, factor 1: 2", "Denominator, factor 2: 3"], "2 and 3 are different."],
  [["Denominator, factor 3: 5"], "The numerator has no 5 left to strike out."],
  [["Check"], "2 is still at the top and at the bottom."],
])("cancellation explains the presses %j", async (labels, expectedMessage) => {
  await renderApp("/fractions");
  await reachCancellation(FIRST_FRACTION);

  for (const label of labels) await pressAfterDelay(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [6, 10, "6 and 10 are both still divisible by 2."],
  [2, 5, "The cross products differ: 18 × 5 = 90, but 30 × 2 = 60."],
  [3, 0, "The denominator cannot be 0."],
  [-3, -5, "No negative numbers here."],
  [1.5, 5, "Enter a whole number with at most six digits."],
])(
  "the answer %d over %d is rejected with its reason",
  async (numerator, denominator, expectedMessage) => {
    await renderApp("/fractions");
    await reachAnswer(FIRST_FRACTION);

    await submitFraction({ numerator, denominator });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test("a double tap on the denominator's Check is not taken for a finished cancellation", async () => {
  await renderApp("/fractions");
  await reachCancellation(FIRST_FRACTION);

  await press("Check");

  expect(screen.getByText("Well factorised!")).toBeOnTheScreen();
});

test("a relaunch resumes after the last solved fraction", async () => {
  const { storage } = await renderApp("/fractions");
  await solveFraction(FIRST_FRACTION);

  await relaunchApp("/fractions", { storage });

  expect(screen.getByText("Fraction 2 of 4")).toBeOnTheScreen();
});

test("restarting erases the progress and the current work", async () => {
  const { storage } = await renderApp("/fractions");
  await solveFraction(FIRST_FRACTION);

  await press("Start again");
  await pressInDialog("Start again");

  expect(screen.getByText("Write 18 as a product of prime factors")).toBeOnTheScreen();
  expect(storage.getCollection("activityProgress")).toEqual([]);
});

test("rotating keeps a typed answer", async () => {
  await renderApp("/fractions");
  await reachAnswer(FIRST_FRACTION);
  await enterText("Numerator", "3");

  await resizeWindow(PHONE);

  expect(screen.getByDisplayValue("3")).toBeOnTheScreen();
});

test("Practise opens the drill's set-up", async () => {
  await renderApp("/fractions");

  await press("Practise");

  expect(screen).toHavePathname("/fractions/drill");
});
