import { createRandom } from "../random";

const SHUFFLE_SEED = 1;

/**
 * Replaces each label with `formatLabel(number)`, numbering from 1. The results are shuffled first,
 * because an imported file is usually in alphabetical order, which would identify the pupils.
 */
export function anonymizeResults(results, formatLabel) {
  return createRandom(SHUFFLE_SEED)
    .shuffleItems(results)
    .map((result, index) => ({ ...result, pupilLabel: formatLabel(index + 1) }));
}
