const STAR_THRESHOLDS = [0.3, 0.6, 0.9];

export const MAX_STAR_COUNT = STAR_THRESHOLDS.length;

/** Returns 0 to 3 stars for `score` out of `targetScore`. */
export function computeStarCount(score, targetScore) {
  return STAR_THRESHOLDS.filter((threshold) => score / targetScore >= threshold).length;
}

/** `previousBestScore` is `null` when there is none. A score of 0 is never a record. */
export function isNewBestScore(score, previousBestScore) {
  return score > (previousBestScore ?? 0);
}
