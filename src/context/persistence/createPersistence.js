import { selectIsUnsaved, writeFailed, writeSucceeded } from "../storageStatusSlice";
import { COLLECTION_NAMES } from "./collections";
import { createCollectionWriter } from "./createCollectionWriter";

/** Writes each collection of `store` when it changes, and reports the outcome to the store. */
export function createPersistence({ store, storage, readResults }) {
  const writers = {};
  for (const collectionName of COLLECTION_NAMES) {
    writers[collectionName] = createCollectionWriter({
      storage,
      collectionName,
      readResult: readResults[collectionName],
      getData: () => store.getState()[collectionName],
    });
  }

  function isUnsaved(collectionName) {
    return selectIsUnsaved(store.getState(), collectionName);
  }

  // The pending or last write of each collection's current value.
  const latestWrites = {};

  function startWrite(collectionName) {
    latestWrites[collectionName] = writers[collectionName].saveData().then((isSaved) => {
      if (isSaved && isUnsaved(collectionName)) store.dispatch(writeSucceeded(collectionName));
      return isSaved;
    });
    return latestWrites[collectionName];
  }

  async function saveChange(collectionName) {
    const isSaved = await startWrite(collectionName);
    if (!isSaved) store.dispatch(writeFailed(collectionName));
  }

  /** Resolves to whether the collection's current value is stored. Starts no write. */
  async function waitForWrite(collectionName) {
    return latestWrites[collectionName] ?? !readResults[collectionName].isReadOnly;
  }

  /** Resolves to whether every retried write succeeded. A repeated failure is not reported again. */
  async function retryFailedWrites(collectionNames = COLLECTION_NAMES) {
    const outcomes = await Promise.all(collectionNames.filter(isUnsaved).map(startWrite));
    return outcomes.every(Boolean);
  }

  async function discardUnreadableData() {
    const outcomes = await Promise.all(
      Object.values(writers).map((writer) => writer.discardUnreadableData()),
    );
    await Promise.all(COLLECTION_NAMES.map(startWrite));
    return outcomes.every(Boolean);
  }

  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changedNames = COLLECTION_NAMES.filter((name) => state[name] !== previousState[name]);
    previousState = state;
    if (changedNames.length === 0) return;

    changedNames.forEach(saveChange);
    retryFailedWrites(COLLECTION_NAMES.filter((name) => !changedNames.includes(name)));
  });

  return { waitForWrite, retryFailedWrites, discardUnreadableData };
}
