import { screen, within } from "@testing-library/react-native";

import { enterText, press, renderApp } from "../support/renderApp";

test("check 10: a 15-question quiz ends on a key of 15 letters and is listed as finished", async () => {
  await renderApp("/quiz/new");
  await enterText("Class", "5e B");
  await press("Start the quiz");
  for (let index = 1; index < 15; index += 1) await press("Next");
  await press("Show the answer key");

  expect(screen.getAllByLabelText(/^Question \d+: [A-D]$/)).toHaveLength(15);

  await press("Close");

  const row = within(screen.getByTestId("session-row"));
  expect(screen.getByRole("heading", { name: "Quiz results" })).toBeOnTheScreen();
  expect(row.getByText("5e B")).toBeOnTheScreen();
  expect(row.getByText("Finished")).toBeOnTheScreen();
});
