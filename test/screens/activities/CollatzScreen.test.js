import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import * as sequenceModule from "../../../src/domain/collatz/sequence";
import { PHONE, advanceTime, enterText, press, renderApp } from "../../support/renderApp";

const BEYOND_CHART_X = 2000;

async function showSequence(startValue) {
  await renderApp("/syracuse");
  await enterText("Start", String(startValue));
  await press("Calculate");
}

async function touchChart(gestureTestId, x) {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE].map((state) => ({ state, x }));
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await advanceTime(0);
}

test("the screen opens with its goal and the program", async () => {
  await renderApp("/syracuse");

  expect(screen.getByText("Repeat the program and see where it leads.")).toBeOnTheScreen();
  expect(screen.getByText("divide by 2")).toBeOnTheScreen();
  expect(screen.getByText("× 3, then + 1")).toBeOnTheScreen();
});

test.each(["0", "1000001", "2.5"])("the start %s is rejected", async (text) => {
  await renderApp("/syracuse");

  await enterText("Start", text);

  expect(screen.getByText("Enter a whole number between 1 and 1,000,000.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Calculate")).toBeDisabled();
});

test.each([
  [1, "0", "1"],
  [837799, "524", "2,974,984,576"],
  [704511, "242", "56,991,483,520"],
])("%i has a flight time of %s and an altitude of %s", async (startValue, stepCount, maxTerm) => {
  await showSequence(startValue);

  expect(screen.getByLabelText(`Flight time ${stepCount}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Maximum altitude ${maxTerm}`)).toBeOnTheScreen();
});

test("an example is calculated in French on a phone", async () => {
  await renderApp("/syracuse", { language: "fr", windowSize: PHONE });

  await press("27");

  expect(screen.getByText("111 étapes pour atteindre 1, sans dépasser 9 232.")).toBeOnTheScreen();
});

test("every term is listed with its step", async () => {
  await showSequence(8);

  const items = within(screen.getByTestId("term-list")).getAllByLabelText(/^Step/);

  expect(items.map(({ props }) => props["aria-label"].replace(/\s/g, " "))).toEqual([
    "Step 0: 8",
    "Step 1: 4",
    "Step 2: 2",
    "Step 3: 1",
  ]);
});

test("the chart first reads out its peak", async () => {
  await showSequence(27);

  expect(screen.getByText("Step 77: 9,232")).toBeOnTheScreen();
});

test.each(["chart-tap", "chart-drag"])("%s reads out the nearest step", async (gestureTestId) => {
  await showSequence(27);

  await touchChart(gestureTestId, BEYOND_CHART_X);

  expect(screen.getByText("Step 111: 1")).toBeOnTheScreen();
});

test("a screen reader moves the read-out one step at a time", async () => {
  await showSequence(27);

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByText("Step 78: 4,616")).toBeOnTheScreen();
});

test("the logarithmic scale redraws the line", async () => {
  await showSequence(27);
  const linearPath = screen.getByTestId("sequence-line").props.d;

  await press("Logarithmic");

  expect(screen.getByTestId("sequence-line").props.d).not.toBe(linearPath);
});

test("a sequence stopped by maxStepCount says so and gives no flight time", async () => {
  const truncatedSequence = sequenceModule.computeCollatzSequence(27, 10);
  await renderApp("/syracuse");
  jest.spyOn(sequenceModule, "computeCollatzSequence").mockReturnValueOnce(truncatedSequence);

  await press("27");

  expect(screen.getByText("Stopped: too long.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Flight time —")).toBeOnTheScreen();
});

test("the header opens the guided questions", async () => {
  await renderApp("/syracuse");

  await press("Guided questions");

  expect(screen.getByText("Question 1 of 10")).toBeOnTheScreen();
});
