import { getBackupKey, getStorageKey, serializeCollection } from "./collections";
import { readBackups } from "./readCollection";

/**
 * Serialises the writes to one collection. `readResult` comes from `readCollection`, and `getData`
 * returns the current value, so a queued write always stores the latest one.
 * Both returned functions resolve to whether they succeeded.
 */
export function createCollectionWriter({ storage, collectionName, readResult, getData }) {
  const storageKey = getStorageKey(collectionName);
  let { corruptValue, isReadOnly } = readResult;
  let savedData = getData();
  let queue = Promise.resolve();

  function enqueueTask(task) {
    queue = queue.then(task).then(
      () => true,
      () => false,
    );
    return queue;
  }

  async function writeData() {
    const data = getData();
    await storage.set(storageKey, serializeCollection(data));
    savedData = data;
  }

  async function backUpCorruptValue() {
    const backups = await readBackups(storage, collectionName);
    if (!backups.includes(corruptValue)) {
      await storage.set(getBackupKey(collectionName, backups.length), corruptValue);
    }
    corruptValue = undefined;
  }

  async function saveData() {
    if (isReadOnly) throw new Error(`Key ${storageKey} is read-only until the next launch.`);
    if (getData() === savedData) return;
    if (corruptValue !== undefined) await backUpCorruptValue();
    await writeData();
  }

  async function discardUnreadableData() {
    if (isReadOnly || corruptValue !== undefined) {
      await writeData();
      isReadOnly = false;
      corruptValue = undefined;
    }
    // Descending order keeps the indexes consecutive if a removal fails.
    const backups = await readBackups(storage, collectionName);
    for (let index = backups.length - 1; index >= 0; index -= 1) {
      await storage.remove(getBackupKey(collectionName, index));
    }
  }

  return {
    saveData: () => enqueueTask(saveData),
    discardUnreadableData: () => enqueueTask(discardUnreadableData),
  };
}
