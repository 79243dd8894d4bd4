import { screen } from "@testing-library/react-native";

import { startJuniperGame } from "../support/juniper";
import { press } from "../support/renderApp";

test("check 7: in duo on grid 20, an odd opening is rejected and 8 begins turn 2", async () => {
  await startJuniperGame(["Duo", "20"]);

  await press("7");

  expect(screen.getByText("7 is odd.")).toBeOnTheScreen();
  expect(screen.getByTestId("active-player")).toHaveTextContent(/Player 1/);

  await press("8");

  expect(screen.getByLabelText("Chain: 8")).toBeOnTheScreen();
  expect(screen.getByTestId("active-player")).toHaveTextContent(/Player 2/);
});
