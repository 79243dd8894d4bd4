import { screen } from "@testing-library/react-native";

import { enterText, press, renderApp } from "../support/renderApp";

test("check 6: 27 has a flight time of 111 and an altitude of 9,232, and its chart is drawn", async () => {
  await renderApp("/syracuse");

  await enterText("Start", "27");
  await press("Calculate");

  expect(screen.getByLabelText("Flight time 111")).toBeOnTheScreen();
  expect(screen.getByLabelText("Maximum altitude 9,232")).toBeOnTheScreen();
  expect(screen.getByTestId("sequence-line").props.d.match(/L/g)).toHaveLength(111);
});
