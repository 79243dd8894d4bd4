import { screen } from "@testing-library/react-native";

import { COLLECTION_NAMES, getStorageKey } from "../../src/context/persistence/collections";
import { selectHasUnreadableData } from "../../src/context/storageStatusSlice";
import { loadStore } from "../../src/context/store";
import { createMemoryStorage } from "../fakes/createMemoryStorage";
import VERSION_1 from "../fixtures/storage-version-1.json";
import { renderApp } from "../support/renderApp";

function createVersion1Storage() {
  const rawEntries = Object.entries(VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]);
  return createMemoryStorage({}, Object.fromEntries(rawEntries));
}

test.each(COLLECTION_NAMES)("version 1 of %s loads whole", async (name) => {
  const state = (await loadStore(createVersion1Storage())).getState();

  expect(state[name]).toEqual(VERSION_1[getStorageKey(name)].data);
  expect(selectHasUnreadableData(state)).toBe(false);
});

test.each([
  ["/quiz", "6e C"],
  ["/quiz/finished-quiz", "Élève 2"],
  ["/run/running-quiz", "2 / 5"],
  ["/sieve", "25 primes up to 100!"],
  ["/games", /\b14\b/],
])("version 1 data appears at %s", async (url, expectedText) => {
  await renderApp(url, { storage: createVersion1Storage() });

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test("a launch writes nothing", async () => {
  const set = jest.fn();

  await renderApp("/", { storage: { ...createVersion1Storage(), set } });

  expect(set).not.toHaveBeenCalled();
});
