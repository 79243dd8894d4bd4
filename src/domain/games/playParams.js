import { formatSeed, parseSeed } from "../seed";
import { DIVISOR_GAME_MODES } from "./divisorGame";
import { DURATIONS_IN_SECONDS, MAX_NUMBERS } from "./primeGame";

/** Returns the route parameters for a round's `settings` and its class code `seed`, or `null`. */
export function createPlayParams(settings, seed) {
  return seed === null ? settings : { ...settings, seed: formatSeed(seed) };
}

/** Returns `{ settings, seed }`, or `null` unless each parameter is among its `allowedValues`. */
function parsePlayParams(params, allowedValues) {
  const entries = Object.entries(allowedValues).map(([name, values]) => [
    name,
    values.find((value) => String(value) === String(params[name])),
  ]);
  const seed = parseSeed(String(params.seed ?? ""));
  const isValid = seed.status !== "invalid" && entries.every(([, value]) => value !== undefined);
  return isValid ? { settings: Object.fromEntries(entries), seed: seed.value } : null;
}

export function parseDrillParams(params) {
  return parsePlayParams(params, {});
}

export function parseDivisorGameParams(params) {
  return parsePlayParams(params, { mode: DIVISOR_GAME_MODES });
}

export function parsePrimeGameParams(params) {
  return parsePlayParams(params, { durationSeconds: DURATIONS_IN_SECONDS, maxNumber: MAX_NUMBERS });
}
