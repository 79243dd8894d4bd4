import { screen } from "@testing-library/react-native";

import { deleteQuiz } from "../../src/context/deleteQuiz";
import { gameFinished } from "../../src/context/gameScoresSlice";
import { importResults } from "../../src/context/importResults";
import { COLLECTION_NAMES } from "../../src/context/persistence/collections";
import {
  questionShown,
  sessionCreated,
  sessionFinished,
} from "../../src/context/quizSessionsSlice";
import { retryFailedWrites, selectHasUnreadableData } from "../../src/context/storageStatusSlice";
import { loadStore } from "../../src/context/store";
import { createMemoryStorage } from "../fakes/createMemoryStorage";
import { createSession } from "../fixtures/createSession";
import { renderApp } from "../support/renderApp";

const STORAGE_CALL_COUNT = 24;
const CALL_NUMBERS = Array.from({ length: STORAGE_CALL_COUNT }, (_, index) => index + 1);

const session = createSession({ questionCount: 5 });
const earlierSession = createSession({ id: "earlier", classLabel: "4e A", questionCount: 5 });
const earlierResult = {
  id: "earlier-result",
  sessionId: earlierSession.id,
  pupilLabel: "Pupil 9",
  answers: [null, null, null, null, null],
  scoreByTopic: { vocabulary: 0, divisors: 0, rules: 0 },
  total: 0,
};

function createImport(answers) {
  const rows = [{ pupilLabel: "Pupil 1", answers }];
  return importResults({ session, rows, duplicateStrategy: "overwrite" });
}

const LESSON_ACTIONS = [
  sessionCreated(session),
  ...[0, 1, 2, 3, 4].map((questionIndex) =>
    questionShown({ sessionId: session.id, questionIndex }),
  ),
  sessionFinished(session.id),
  createImport([0, 0, 0, 0, 0]),
  createImport([1, 1, 1, 1, 1]),
  gameFinished({ id: "game-1", game: "prime", settingsKey: "30s-100", score: 8 }),
  deleteQuiz(session.id),
];

/**
 * Runs the lesson with a `fault` at storage call `faultyCallNumber`:
 * "rejection" fails that call only; "killBefore" and "killAfter" end the process around it.
 * Resolves to the state before and after the faulty step, and the storage content at that point.
 */
async function runLesson(fault, faultyCallNumber) {
  const memory = createMemoryStorage({
    settings: { language: "en", sound: false },
    quizSessions: [earlierSession],
    pupilResults: [earlierResult],
  });
  const run = { memory, callCount: 0 };
  const copyMemory = () => createMemoryStorage({}, Object.fromEntries(memory.values));

  const wrapMethod =
    (method) =>
    (...parameters) => {
      run.callCount += 1;
      if (run.callCount !== faultyCallNumber) return method(...parameters);
      if (fault === "rejection") return Promise.reject(new Error("Simulated failure."));
      if (fault === "killBefore") run.storageAtFault = copyMemory();
      const result = method(...parameters);
      run.storageAtFault ??= copyMemory();
      return result;
    };
  const { get, set, remove } = memory;
  run.store = await loadStore({
    get: wrapMethod(get),
    set: wrapMethod(set),
    remove: wrapMethod(remove),
  });

  for (const action of [{ type: "launched" }, ...LESSON_ACTIONS]) {
    const oldState = run.store.getState();
    await run.store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
    if (run.callCount >= faultyCallNumber && !run.states) {
      run.states = [oldState, run.store.getState()];
      run.storageAtFault ??= copyMemory();
    }
  }
  return run;
}

async function loadState(storage) {
  return (await loadStore(storage)).getState();
}

beforeEach(() => {
  jest.useFakeTimers();
});

test("the fault positions cover every storage call of the lesson", async () => {
  const { callCount } = await runLesson();

  expect(callCount).toBe(STORAGE_CALL_COUNT);
});

describe.each(["rejection", "killBefore", "killAfter"])("after a %s fault", (fault) => {
  test.each(CALL_NUMBERS)("at call %i, each collection is old or new", async (callNumber) => {
    const { states, storageAtFault } = await runLesson(fault, callNumber);

    const relaunchedState = await loadState(storageAtFault);

    expect(selectHasUnreadableData(relaunchedState)).toBe(false);
    for (const name of COLLECTION_NAMES) {
      expect(states.map((state) => state[name])).toContainEqual(relaunchedState[name]);
    }
  });

  test.each(CALL_NUMBERS)("at call %i, every stored result has its quiz", async (callNumber) => {
    const { storageAtFault } = await runLesson(fault, callNumber);

    const { quizSessions, pupilResults } = await loadState(storageAtFault);

    expect(quizSessions.map(({ id }) => id)).toEqual(
      expect.arrayContaining(pupilResults.map(({ sessionId }) => sessionId)),
    );
  });

  test.each(CALL_NUMBERS)("at call %i, the app opens on the earlier quiz", async (callNumber) => {
    const { storageAtFault } = await runLesson(fault, callNumber);

    await renderApp("/quiz", { storage: storageAtFault });

    expect(screen.getByText(earlierSession.classLabel)).toBeOnTheScreen();
  });
});

test.each(CALL_NUMBERS)(
  "after a rejection at call %i, a retry stores everything",
  async (callNumber) => {
    const { store, memory } = await runLesson("rejection", callNumber);

    await store.dispatch(retryFailedWrites());

    const relaunchedState = await loadState(memory);
    for (const name of COLLECTION_NAMES) {
      expect(relaunchedState[name]).toEqual(store.getState()[name]);
    }
  },
);
