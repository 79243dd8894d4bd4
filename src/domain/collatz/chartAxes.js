const MAX_INTERVAL_COUNT = 6;

function listMultiples(interval, lastIndex) {
  return Array.from({ length: lastIndex + 1 }, (_, index) => index * interval);
}

/** Returns the smallest of 1, 2, 5, 10, 20… that covers `maxValue` in `MAX_INTERVAL_COUNT` steps. */
function findTickInterval(maxValue) {
  for (let magnitude = 1; ; magnitude *= 10) {
    const factor = [1, 2, 5].find((n) => n * magnitude * MAX_INTERVAL_COUNT >= maxValue);
    if (factor) return factor * magnitude;
  }
}

function createLinearAxis(maxTerm) {
  const interval = findTickInterval(maxTerm);
  const ticks = listMultiples(interval, Math.ceil(maxTerm / interval));
  const lastTick = ticks.at(-1);
  return { ticks, getRatio: (term) => term / lastTick };
}

function createLogarithmicAxis(maxTerm) {
  const exponents = createLinearAxis(Math.max(1, Math.log10(maxTerm)));
  return {
    ticks: exponents.ticks.map((exponent) => 10 ** exponent),
    getRatio: (term) => exponents.getRatio(Math.log10(term)),
  };
}

/**
 * Returns the vertical axis for `scale`, "linear" or "logarithmic". An axis is `{ ticks, getRatio }`,
 * where `getRatio(value)` is the position of `value` from 0 to 1.
 */
export function createTermAxis(maxTerm, scale) {
  return scale === "linear" ? createLinearAxis(maxTerm) : createLogarithmicAxis(maxTerm);
}

/** Returns the horizontal axis, which ends at the last step. */
export function createStepAxis(stepCount) {
  const interval = findTickInterval(stepCount);
  return {
    ticks: listMultiples(interval, Math.floor(stepCount / interval)),
    getRatio: (stepIndex) => stepIndex / Math.max(1, stepCount),
  };
}

/** Returns the index of the step nearest to `ratio` on the horizontal axis. */
export function findNearestStep(ratio, stepCount) {
  return Math.min(Math.max(Math.round(ratio * stepCount), 0), stepCount);
}
