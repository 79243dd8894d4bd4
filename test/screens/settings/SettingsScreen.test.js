import { screen } from "@testing-library/react-native";

import { version } from "../../../package.json";
import { createMemoryStorage } from "../../fakes/createMemoryStorage";
import { press, pressInDialog, relaunchApp, renderApp } from "../../support/renderApp";

const at = "2027-01-11T08:00:00.000Z";
const COLLECTIONS = {
  activityProgress: [{ id: "gears", activity: "gears", step: 1, completed: false, updatedAt: at }],
  drillAttempts: [{ id: "d", activity: "irreducibles", correct: 7, total: 10, at }],
  gameScores: [
    { id: "g", game: "prime", settingsKey: "30s-100", mode: null, score: 9, chain: null, at },
  ],
};

test("a fresh install is in French with sound off", async () => {
  await renderApp("/settings", { storage: createMemoryStorage() });

  expect(screen.getByRole("switch", { name: "Effets sonores" })).not.toBeChecked();
});

test("a language change applies at once", async () => {
  await renderApp("/settings", { language: "fr" });

  await press("English");

  expect(screen.getByRole("tab", { name: "Toolbox" })).toBeOnTheScreen();
  expect(screen.getByText("Clear best scores")).toBeOnTheScreen();
});

test("the language is kept after a relaunch", async () => {
  const { storage } = await renderApp("/settings", { language: "fr" });
  await press("English");

  await relaunchApp("/settings", { storage });

  expect(screen.getByRole("radio", { name: "English" })).toBeChecked();
});

test("a sound plays only while sound is enabled", async () => {
  const { playSound } = await renderApp("/settings");

  await press("Sound effects");
  await press("Sound effects");

  expect(playSound.mock.calls).toEqual([["correct"]]);
});

test("an audio failure does not interrupt the screen", async () => {
  await renderApp("/settings", { playSound: () => Promise.reject(new Error("No audio session.")) });

  await press("Sound effects");

  expect(screen.getByRole("switch", { name: "Sound effects" })).toBeChecked();
});

test("cancelling the confirmation keeps the best scores", async () => {
  const { storage } = await renderApp("/settings", { collections: COLLECTIONS });

  await press("Clear best scores");
  await pressInDialog("Cancel");

  expect(storage.getCollection("gameScores")).toEqual(COLLECTIONS.gameScores);
});

test("New pupil resets activity progress and drill attempts, and nothing else", async () => {
  const { storage } = await renderApp("/settings", { collections: COLLECTIONS });
  const expectedValues = new Map(storage.values);
  expectedValues.set("crible.activityProgress", '{"version":1,"data":[]}');
  expectedValues.set("crible.drillAttempts", '{"version":1,"data":[]}');

  await press("New pupil");
  await pressInDialog("Erase");

  expect(storage.values).toEqual(expectedValues);
});

test("the version is shown", async () => {
  await renderApp("/settings");

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});
