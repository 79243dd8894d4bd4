import { isActivityProgress } from "../../domain/records/activityProgress";
import { isDrillAttempt } from "../../domain/records/drillAttempt";
import { isObject } from "../../domain/records/fieldChecks";
import { isGameScore } from "../../domain/records/gameScore";
import { isPupilResult } from "../../domain/records/pupilResult";
import { isQuizSession } from "../../domain/records/quizSession";
import { isSettings } from "../../domain/records/settings";

export const FORMAT_VERSION = 1;

function createListValidator(isRecord) {
  return (data) => {
    if (!Array.isArray(data)) return { validData: undefined, isIntact: false };
    const validData = data.filter((record) => isObject(record) && isRecord(record));
    return { validData, isIntact: validData.length === data.length };
  };
}

function validateSettings(data) {
  const isIntact = isObject(data) && isSettings(data);
  return { validData: isIntact ? data : undefined, isIntact };
}

/**
 * The stored collections, by slice name. Each validator returns `{ validData, isIntact }`;
 * `validData` is `undefined` when nothing is usable.
 */
export const COLLECTION_VALIDATORS = {
  settings: validateSettings,
  quizSessions: createListValidator(isQuizSession),
  pupilResults: createListValidator(isPupilResult),
  activityProgress: createListValidator(isActivityProgress),
  drillAttempts: createListValidator(isDrillAttempt),
  gameScores: createListValidator(isGameScore),
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_VALIDATORS);

export function getStorageKey(collectionName) {
  return `crible.${collectionName}`;
}

export function getBackupKey(collectionName, backupIndex) {
  return `crible.${collectionName}.backup.${backupIndex}`;
}

export function serializeCollection(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}
