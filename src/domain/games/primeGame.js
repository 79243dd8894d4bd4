import { isPrime } from "../arithmetic/primes";
import { countCorrectAnswers } from "./answers";
import {
  getRemainingMs,
  isCountdownRunning,
  pauseCountdown,
  resumeCountdown,
  startCountdown,
} from "./countdown";
import { generatePrimeGameNumbers } from "./primeGameNumbers";

export const DURATIONS_IN_SECONDS = [30, 60, 120];
export const MAX_NUMBERS = [100, 1000, 10000];

/** The delay before the first number. It is added to the countdown, so it costs no playing time. */
export const START_DELAY_MS = 1500;
export const BLOCK_DURATION_MS = 1500;

/** More than a player can answer; the list would restart from its first number. */
const NUMBERS_PER_SECOND = 3;
const TARGET_SECONDS_PER_POINT = { 100: 1.5, 1000: 3, 10000: 5 };

export function getPrimeSettingsKey({ durationSeconds, maxNumber }) {
  return `${durationSeconds}s-${maxNumber}`;
}

/** Returns the score against which stars are counted. */
export function getPrimeTargetScore({ durationSeconds, maxNumber }) {
  return durationSeconds / TARGET_SECONDS_PER_POINT[maxNumber];
}

/** Sums +1 and −1 over all `answers` before clamping, so that points below 0 must be won back. */
export function computePrimeScore(answers) {
  const correctCount = countCorrectAnswers(answers);
  const wrongCount = answers.length - correctCount;
  return Math.max(0, correctCount - wrongCount);
}

/**
 * `status` is "starting", "asking", "blocked" (after a wrong answer) or "over".
 * `unblockAtMs` is the remaining time at which "starting" or "blocked" ends, and otherwise `null`.
 */
export function createPrimeGame({ durationSeconds, maxNumber, seed, now }) {
  const durationMs = durationSeconds * 1000;
  const numberCount = durationSeconds * NUMBERS_PER_SECOND;
  return {
    numbers: generatePrimeGameNumbers({ maxNumber, numberCount, seed }),
    countdown: startCountdown(START_DELAY_MS + durationMs, now),
    status: "starting",
    unblockAtMs: durationMs,
    answers: [],
  };
}

/** A wrongly answered number stays current while input is blocked. */
export function getCurrentNumber({ numbers, status, answers }) {
  return status === "blocked" ? answers.at(-1).number : numbers[answers.length % numbers.length];
}

function applyAnswer(game, { isPrimeChosen, now }) {
  const remainingMs = getRemainingMs(game.countdown, now);
  const isOpen = game.status === "asking" && isCountdownRunning(game.countdown) && remainingMs > 0;
  if (!isOpen) return game;

  const number = getCurrentNumber(game);
  const isCorrect = isPrimeChosen === isPrime(number);
  const answers = [...game.answers, { number, isCorrect }];
  return isCorrect
    ? { ...game, answers }
    : { ...game, answers, status: "blocked", unblockAtMs: remainingMs - BLOCK_DURATION_MS };
}

/** Returns `game` after `event`. No event changes a game that is over. */
export function reducePrimeGame(game, event) {
  if (game.status === "over") return game;

  switch (event.type) {
    case "answered":
      return applyAnswer(game, event);
    case "unblocked":
      return { ...game, status: "asking", unblockAtMs: null };
    case "paused":
      return { ...game, countdown: pauseCountdown(game.countdown, event.now) };
    case "resumed":
      return { ...game, countdown: resumeCountdown(game.countdown, event.now) };
    case "expired":
      return { ...game, status: "over", unblockAtMs: null };
  }
}
