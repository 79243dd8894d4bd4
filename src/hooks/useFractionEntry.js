import { useNumberEntry } from "./useNumberEntry";

/** Includes 0 and negative terms, so that the domain rejects them with its own reasons. */
const TERM_RANGE = { min: -999_999, max: 999_999 };
const RANGES = { numerator: TERM_RANGE, denominator: TERM_RANGE };

/** The `useNumberEntry` of a fraction's two fields. */
export function useFractionEntry() {
  return useNumberEntry(RANGES);
}
