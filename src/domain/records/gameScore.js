import { isArrayOf, isCount, isString, isTimestamp } from "./fieldChecks";

const GAMES = ["divisibox", "prime", "juniper"];
const MODES = ["solo", "duo", null];

export function isGameScore(record) {
  return (
    isString(record.id) &&
    GAMES.includes(record.game) &&
    isString(record.settingsKey) &&
    MODES.includes(record.mode) &&
    isCount(record.score) &&
    (record.chain === null || isArrayOf(record.chain, isCount)) &&
    isTimestamp(record.at)
  );
}
