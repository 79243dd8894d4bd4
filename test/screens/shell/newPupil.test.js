import { screen } from "@testing-library/react-native";

import { enterText, press, pressInDialog, renderApp } from "../../support/renderApp";

async function switchPupil() {
  await press("Settings");
  await press("New pupil");
  await pressInDialog("Erase");
  await press("Activities");
}

test("New pupil clears the answers typed in an open activity", async () => {
  await renderApp("/syracuse");
  await press("7");
  expect(screen.getByDisplayValue("7")).toBeOnTheScreen();

  await switchPupil();

  expect(screen.queryByDisplayValue("7")).toBeNull();
});

test("New pupil keeps the teacher's quiz set-up", async () => {
  await renderApp("/quiz/new");
  await enterText("Class", "8B");

  await switchPupil();

  expect(screen.getByDisplayValue("8B")).toBeOnTheScreen();
});
