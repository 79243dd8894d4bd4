import { DIVISOR_GAME_MODES, QUESTION_COUNT } from "./divisorGame";
import { GRID_SIZES, MAX_CHAIN_LENGTHS, createSettingsKey } from "./juniperRules";
import {
  DURATIONS_IN_SECONDS,
  MAX_NUMBERS,
  getPrimeSettingsKey,
  getPrimeTargetScore,
} from "./primeGame";
import { MAX_STAR_COUNT, computeStarCount } from "./stars";

const DIVISOR_VARIANTS = DIVISOR_GAME_MODES.map((mode) => ({
  game: "divisibox",
  settingsKey: mode,
  settings: { mode },
  targetScore: QUESTION_COUNT,
  maxScore: QUESTION_COUNT,
}));

const PRIME_VARIANTS = MAX_NUMBERS.flatMap((maxNumber) =>
  DURATIONS_IN_SECONDS.map((durationSeconds) => ({ durationSeconds, maxNumber })),
).map((settings) => ({
  game: "prime",
  settingsKey: getPrimeSettingsKey(settings),
  settings,
  targetScore: getPrimeTargetScore(settings),
  maxScore: null,
}));

const JUNIPER_VARIANTS = GRID_SIZES.map((gridSize) => ({
  game: "juniper",
  settingsKey: createSettingsKey({ mode: "solo", gridSize }),
  settings: { mode: "solo", gridSize },
  targetScore: MAX_CHAIN_LENGTHS[gridSize],
  maxScore: MAX_CHAIN_LENGTHS[gridSize],
}));

/**
 * Returns a row for each game and settings key that keeps a best score:
 * `{ game, settingsKey, settings, maxScore, record, starCount }`. `record` is the matching entry of
 * `bestRecords`, or `null`. `maxScore` is `null` if the score has no upper bound.
 */
export function listBestScoreRows(bestRecords) {
  return [...DIVISOR_VARIANTS, ...PRIME_VARIANTS, ...JUNIPER_VARIANTS].map(
    ({ targetScore, ...variant }) => {
      const record = bestRecords.find(
        ({ game, settingsKey }) => game === variant.game && settingsKey === variant.settingsKey,
      );
      const starCount = computeStarCount(record?.score ?? 0, targetScore);
      return { ...variant, record: record ?? null, starCount };
    },
  );
}

/** Returns the row of `game` that has the highest score, or `null` if none has a record. */
export function findHighestRow(rows, game) {
  const recordedRows = rows.filter((row) => row.game === game && row.record !== null);
  return recordedRows.sort((a, b) => b.record.score - a.record.score)[0] ?? null;
}

export function countStars(rows) {
  return {
    starCount: rows.reduce((sum, row) => sum + row.starCount, 0),
    maxStarCount: rows.length * MAX_STAR_COUNT,
  };
}
