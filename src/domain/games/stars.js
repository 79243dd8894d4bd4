const STAR_THRESHOLDS = [0.3, 0.6, 0.9];

export const MAX_STAR_COUNT = STAR_THRESHOLDS.length;

/** Returns 0 to 3 stars for `score` out of `targetScore`. */
export function computeStarCount(score, targetScore) {
  return STAR_THRESHOLDS.filter((threshold) => score / targetScore >= threshold).length;
}

/** Returns the points that `score` lacks for one more star, or `null` if it earns all three. */
export function countPointsToNextStar(score, targetScore) {
  const threshold = STAR_THRESHOLDS[computeStarCount(score, targetScore)];
  return threshold === undefined ? null : Math.ceil(threshold * targetScore) - score;
}

/** `previousBestScore` is `null` when there is none. A score of 0 is never a record. */
export function isNewBestScore(score, previousBestScore) {
  return score > (previousBestScore ?? 0);
}
