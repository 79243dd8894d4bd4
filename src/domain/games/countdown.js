// A running countdown is `{ deadline }`, and a paused one `{ remainingMs }`.
// `now` is the reading of a monotonic clock, in milliseconds.

export function startCountdown(durationMs, now) {
  return { deadline: now + durationMs };
}

export function isCountdownRunning(countdown) {
  return countdown.deadline !== undefined;
}

export function getRemainingMs(countdown, now) {
  return isCountdownRunning(countdown)
    ? Math.max(0, countdown.deadline - now)
    : countdown.remainingMs;
}

export function pauseCountdown(countdown, now) {
  return { remainingMs: getRemainingMs(countdown, now) };
}

export function resumeCountdown(countdown, now) {
  return isCountdownRunning(countdown) ? countdown : startCountdown(countdown.remainingMs, now);
}
