import { screen, within } from "@testing-library/react-native";

import { PHONE, press, renderApp } from "../../support/renderApp";

const updatedAt = "2027-01-11T08:00:00.000Z";
const collections = {
  activityProgress: [
    { id: "sieve", activity: "sieve", step: 4, completed: true, updatedAt },
    { id: "gears", activity: "gears", step: 2, completed: false, updatedAt },
    { id: "syracuse", activity: "syracuse", step: 3, completed: false, updatedAt },
  ],
};

function getCard(title) {
  return screen.getByRole("button", { name: title });
}

test.each([
  ["New quiz", "/quiz/new"],
  ["Results", "/quiz"],
  ["Sieve of Eratosthenes", "/sieve"],
  ["Gears", "/gears"],
  ["Irreducible fractions", "/fractions"],
  ["Syracuse", "/syracuse"],
])("%s opens %s", async (label, expectedPath) => {
  await renderApp("/");

  await press(label);

  expect(screen).toHavePathname(expectedPath);
});

test("a fresh install shows four activities that are not started", async () => {
  await renderApp("/", { language: "fr", windowSize: PHONE });

  expect(screen.getAllByText("À découvrir")).toHaveLength(4);
});

test.each([
  ["Sieve of Eratosthenes", "Completed"],
  ["Gears", "Step 3 of 3"],
  ["Irreducible fractions", "Not started"],
  ["Syracuse", "Question 4 of 10"],
])("the card %s shows its saved progress: %s", async (title, expectedStatus) => {
  await renderApp("/", { collections });

  expect(within(getCard(title)).getByText(expectedStatus)).toBeOnTheScreen();
});

test("a card describes its progress to screen readers", async () => {
  await renderApp("/", { collections });

  expect(getCard("Gears").props.accessibilityHint).toContain("Step 3 of 3");
});
