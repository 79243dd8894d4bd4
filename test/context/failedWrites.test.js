import { screen } from "@testing-library/react-native";

import { createMemoryStorage } from "../fakes/createMemoryStorage";
import { advanceTime, changeAppState, press, pressInDialog, renderApp } from "../support/renderApp";

const SETTINGS = { language: "en", sound: false };

function createStorage(collections) {
  const storage = createMemoryStorage({ settings: SETTINGS, ...collections });
  return { ...storage, set: jest.fn(storage.set) };
}

async function renderWithUnsavedSound() {
  const storage = createStorage();
  storage.set.mockRejectedValueOnce(new Error("Disk full."));
  await renderApp("/settings", { storage });
  await press("Sound effects");
  await advanceTime(100);
  return storage;
}

test("a failed write shows a toast", async () => {
  await renderWithUnsavedSound();

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test("a failed write keeps the value in memory", async () => {
  const storage = await renderWithUnsavedSound();

  expect(storage.getCollection("settings").sound).toBe(false);
  expect(screen.getByRole("switch", { name: "Sound effects" })).toBeChecked();
});

test("a failed write is retried on the next write of any collection", async () => {
  const storage = await renderWithUnsavedSound();

  await press("Clear best scores");
  await pressInDialog("Erase");

  expect(storage.getCollection("settings").sound).toBe(true);
});

test.each(["inactive", "background"])(
  "a failed write is retried when the app is %s",
  async (appState) => {
    const storage = await renderWithUnsavedSound();

    await changeAppState(appState);

    expect(storage.getCollection("settings").sound).toBe(true);
  },
);

test("the last value wins when an earlier write is slow", async () => {
  const memoryStorage = createMemoryStorage({ settings: SETTINGS });
  const set = jest.fn(memoryStorage.set).mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    return memoryStorage.set(key, value);
  });
  await renderApp("/settings", { storage: { ...memoryStorage, set } });

  await press("Sound effects");
  await press("Français");
  await advanceTime(1000);

  expect(memoryStorage.getCollection("settings")).toEqual({ language: "fr", sound: true });
});
