import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { activityProgressSlice } from "./activityProgressSlice";
import { drillAttemptsSlice } from "./drillAttemptsSlice";
import { gameScoresSlice } from "./gameScoresSlice";
import { juniperGameSlice } from "./juniperGameSlice";
import { COLLECTION_NAMES } from "./persistence/collections";
import { createPersistence } from "./persistence/createPersistence";
import { hasBackup, readCollection } from "./persistence/readCollection";
import { pupilResultsSlice } from "./pupilResultsSlice";
import { pupilSlice } from "./pupilSlice";
import { quizSessionsSlice } from "./quizSessionsSlice";
import { settingsSlice } from "./settingsSlice";
import { storageStatusSlice } from "./storageStatusSlice";

const reducer = combineSlices(
  activityProgressSlice,
  drillAttemptsSlice,
  gameScoresSlice,
  juniperGameSlice,
  pupilResultsSlice,
  pupilSlice,
  quizSessionsSlice,
  settingsSlice,
  storageStatusSlice,
);

/** Reads every collection from `storage`, and resolves to a store that saves its own changes. */
export async function loadStore(storage) {
  const readResults = {};
  const preloadedState = { storageStatus: { ...storageStatusSlice.getInitialState() } };

  await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      const [readResult, isBackedUp] = await Promise.all([
        readCollection(storage, name),
        hasBackup(storage, name),
      ]);
      readResults[name] = readResult;
      preloadedState[name] = readResult.data;
      if (isBackedUp || readResult.isReadOnly || readResult.corruptValue !== undefined) {
        preloadedState.storageStatus.hasUnreadableData = true;
      }
    }),
  );

  // Thunks receive this object as their third argument. It needs the store, so it is filled below.
  const persistence = {};
  const store = configureStore({
    reducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: persistence },
        // These development checks traverse every stored result on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  Object.assign(persistence, createPersistence({ store, storage, readResults }));
  return store;
}
