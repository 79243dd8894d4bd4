const RECENT_RECORD_COUNT = 200;

/** Returns, for each group, the earliest record that has the highest score. */
function findBestRecords(records, getGroupKey, getScore) {
  const bestRecords = new Map();
  for (const record of records) {
    const bestRecord = bestRecords.get(getGroupKey(record));
    if (!bestRecord || getScore(record) > getScore(bestRecord)) {
      bestRecords.set(getGroupKey(record), record);
    }
  }
  return [...bestRecords.values()];
}

/** Returns the best score record of each game and settings key. Duo games have no best score. */
export function listBestGameScores(gameScores) {
  return findBestRecords(
    gameScores.filter(({ mode }) => mode !== "duo"),
    ({ game, settingsKey }) => `${game}/${settingsKey}`,
    ({ score }) => score,
  );
}

/** Returns the best attempt of each activity. */
export function listBestDrillAttempts(drillAttempts) {
  return findBestRecords(
    drillAttempts,
    ({ activity }) => activity,
    ({ correct }) => correct,
  );
}

/**
 * Appends `record` unless its id is already present, then keeps the 200 latest records and those
 * that `listBestRecords` returns.
 */
export function appendToHistory(records, record, listBestRecords) {
  if (records.some(({ id }) => id === record.id)) return records;

  const history = [...records, record];
  const bestRecords = new Set(listBestRecords(history));
  const firstRecentIndex = history.length - RECENT_RECORD_COUNT;
  return history.filter((entry, index) => index >= firstRecentIndex || bestRecords.has(entry));
}
