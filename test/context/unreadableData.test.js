import { screen } from "@testing-library/react-native";

import { createMemoryStorage } from "../fakes/createMemoryStorage";
import { advanceTime, press, pressInDialog, relaunchApp, renderApp } from "../support/renderApp";

const KEY = "crible.gameScores";
const BACKUP_KEY = "crible.gameScores.backup.0";
const NOTICE = "Some saved data could not be read.";
const SCORE = {
  id: "score-1",
  game: "prime",
  settingsKey: "30s-100",
  mode: null,
  score: 17,
  chain: null,
  at: "2027-01-11T08:00:00.000Z",
};
const VALID_VALUE = JSON.stringify({ version: 1, data: [SCORE] });
const PARTLY_VALID_VALUE = JSON.stringify({ version: 1, data: [null, { id: 3 }, SCORE] });
const NEWER_VALUE = JSON.stringify({ version: 2, data: [SCORE] });

function createStorage(rawValue, { readFailureCount = 0 } = {}) {
  const storage = createMemoryStorage(
    { settings: { language: "en", sound: false } },
    { [KEY]: rawValue },
  );
  let remainingFailureCount = readFailureCount;
  return {
    ...storage,
    async get(key) {
      if (key === KEY && remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error("Simulated read failure.");
      }
      return storage.get(key);
    },
  };
}

async function confirmAction(label) {
  await press(label);
  await pressInDialog("Erase");
  await advanceTime(100);
}

describe.each([
  ["not JSON", "{"],
  ["JSON null", "null"],
  ["missing its version", "[]"],
  ["not a list", '{"version":1,"data":5}'],
  ["partly invalid", PARTLY_VALID_VALUE],
])("a value that is %s", (_description, rawValue) => {
  test("is reported in Settings", async () => {
    await renderApp("/settings", { storage: createStorage(rawValue) });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test("is backed up before the next write", async () => {
    const { storage } = await renderApp("/settings", { storage: createStorage(rawValue) });

    await confirmAction("Clear best scores");

    expect(storage.values.get(BACKUP_KEY)).toBe(rawValue);
    expect(storage.getCollection("gameScores")).toEqual([]);
  });
});

test("the valid records of a partly invalid value are shown", async () => {
  await renderApp("/games", { storage: createStorage(PARTLY_VALID_VALUE) });

  expect(screen.getByText(/\b17\b/)).toBeOnTheScreen();
});

test("a corrupt value is not overwritten while its backup cannot be written", async () => {
  const storage = createStorage("{");
  const set = (key, value) =>
    key === BACKUP_KEY ? Promise.reject(new Error("Disk full.")) : storage.set(key, value);
  await renderApp("/settings", { storage: { ...storage, set } });

  await confirmAction("Clear best scores");

  expect(storage.values.get(KEY)).toBe("{");
});

test("a second corrupt value does not replace the first backup", async () => {
  const storage = createStorage("second");
  storage.values.set(BACKUP_KEY, "first");
  await renderApp("/settings", { storage });

  await confirmAction("Clear best scores");

  expect([...storage.values.values()]).toEqual(expect.arrayContaining(["first", "second"]));
});

test("a backup from an earlier launch is still reported", async () => {
  const { storage } = await renderApp("/settings", { storage: createStorage("{") });
  await confirmAction("Clear best scores");

  await relaunchApp("/settings", { storage });

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test("a read that rejects once is retried", async () => {
  await renderApp("/games", { storage: createStorage(VALID_VALUE, { readFailureCount: 1 }) });

  expect(screen.getByText(/\b17\b/)).toBeOnTheScreen();
});

describe.each([
  ["whose read rejects twice", VALID_VALUE, { readFailureCount: 2 }],
  ["in a newer format", NEWER_VALUE, {}],
])("a value %s", (_description, rawValue, options) => {
  test("starts empty", async () => {
    await renderApp("/games", { storage: createStorage(rawValue, options) });

    expect(screen.queryByText(/\b17\b/)).toBeNull();
  });

  test("is left untouched, and a change counts as a failed write", async () => {
    const { storage } = await renderApp("/settings", { storage: createStorage(rawValue, options) });

    await confirmAction("Clear best scores");

    expect(storage.values.get(KEY)).toBe(rawValue);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  test("is replaced once discarded", async () => {
    const { storage } = await renderApp("/settings", { storage: createStorage(rawValue, options) });

    await confirmAction("Discard unreadable data");

    expect(storage.getCollection("gameScores")).toEqual([]);
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

test("discarding keeps the valid records and removes every backup", async () => {
  const storage = createStorage(PARTLY_VALID_VALUE);
  storage.values.set(BACKUP_KEY, "first");
  await renderApp("/settings", { storage });

  await confirmAction("Discard unreadable data");

  expect(storage.values.get(KEY)).toBe(VALID_VALUE);
  expect(storage.values.has(BACKUP_KEY)).toBe(false);
});

test("a failed discard is reported and keeps the notice", async () => {
  const set = () => Promise.reject(new Error("Disk full."));
  await renderApp("/settings", { storage: { ...createStorage("{"), set } });

  await confirmAction("Discard unreadable data");

  expect(screen.getByText("The unreadable data could not be discarded.")).toBeOnTheScreen();
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});
