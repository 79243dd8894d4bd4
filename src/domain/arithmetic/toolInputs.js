import { parseInteger } from "./parseInteger";

export const MAX_INPUT = 1_000_000_000;
const POSITIVE_RANGE = { min: 1, max: MAX_INPUT };

/** The accepted range of each input, by tool id and input name. */
export const TOOL_RANGES = {
  divisors: { n: POSITIVE_RANGE },
  primes: { n: { min: 2, max: MAX_INPUT } },
  factorization: { n: POSITIVE_RANGE },
  "two-integers": { a: POSITIVE_RANGE, b: POSITIVE_RANGE },
};

export const TOOL_IDS = Object.keys(TOOL_RANGES);

/** Returns the inputs of `toolId` found in route `parameters`, or `null` if either is invalid. */
export function parseToolInputs(toolId, parameters) {
  if (!TOOL_IDS.includes(toolId)) return null;

  const entries = Object.entries(TOOL_RANGES[toolId]).map(([name, range]) => [
    name,
    parseInteger(String(parameters[name]), range).value,
  ]);
  return entries.some(([, value]) => value === null) ? null : Object.fromEntries(entries);
}
