import { screen } from "@testing-library/react-native";

import { AboutPanel } from "../../../src/components/settings/AboutPanel";
import { press, renderApp } from "../../support/renderApp";

jest.mock("../../../src/components/settings/AboutPanel", () => ({ AboutPanel: jest.fn() }));

beforeEach(() => {
  AboutPanel.mockImplementation(() => null);
});

test.each([
  ["Toolbox", "/toolbox"],
  ["Games", "/games"],
  ["Settings", "/settings"],
])("the %s tab opens %s", async (label, expectedPathname) => {
  await renderApp("/");

  await press(label);

  expect(screen).toHavePathname(expectedPathname);
  expect(screen.getByRole("tab", { name: label })).toBeSelected();
});

test("an unknown route leads back to the home screen", async () => {
  await renderApp("/unknown");
  expect(screen.getByText("Page not found")).toBeOnTheScreen();

  await press("Back to home");

  expect(screen).toHavePathname("/");
});

test("a screen that throws leads back to the home screen", async () => {
  AboutPanel.mockImplementation(() => {
    throw new Error("Simulated render error.");
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await renderApp("/settings");
  expect(screen.getByText("This screen could not be shown")).toBeOnTheScreen();

  await press("Back to home");

  expect(screen).toHavePathname("/");
  console.error.mockClear();
});
