import { COLLECTION_VALIDATORS, FORMAT_VERSION, getBackupKey, getStorageKey } from "./collections";

function readWithRetry(storage, key) {
  return storage.get(key).catch(() => storage.get(key));
}

function parseEnvelope(rawValue) {
  try {
    return JSON.parse(rawValue) ?? {};
  } catch {
    return {};
  }
}

/** Returns the backups of a collection. Their indexes are consecutive from 0. */
export async function readBackups(storage, collectionName) {
  const backups = [];
  for (;;) {
    const backup = await readWithRetry(storage, getBackupKey(collectionName, backups.length));
    if (backup === null) return backups;
    backups.push(backup);
  }
}

/**
 * Reads one collection and never rejects. Resolves to:
 * - `data`: the valid records, or `undefined` if there are none to load;
 * - `corruptValue`: the raw value, if it must be backed up before the next write;
 * - `isReadOnly`: true if the key must not be written until the next launch.
 */
export async function readCollection(storage, collectionName) {
  let rawValue;
  try {
    rawValue = await readWithRetry(storage, getStorageKey(collectionName));
  } catch {
    return { isReadOnly: true };
  }
  if (rawValue === null) return {};

  const { version, data } = parseEnvelope(rawValue);
  if (version > FORMAT_VERSION) return { isReadOnly: true };
  if (version !== FORMAT_VERSION) return { corruptValue: rawValue };

  const { validData, isIntact } = COLLECTION_VALIDATORS[collectionName](data);
  return isIntact ? { data: validData } : { data: validData, corruptValue: rawValue };
}

/** Resolves to whether an earlier launch left a backup of the collection. Never rejects. */
export function hasBackup(storage, collectionName) {
  return readWithRetry(storage, getBackupKey(collectionName, 0)).then(
    (backup) => backup !== null,
    () => true,
  );
}
