import * as fc from "fast-check";

import { getRemainingMs } from "../../../src/domain/games/countdown";
import {
  START_DELAY_MS,
  computePrimeScore,
  createPrimeGame,
  getCurrentNumber,
  reducePrimeGame,
} from "../../../src/domain/games/primeGame";

const UNBLOCKED = { type: "unblocked" };

/** Applies `events` to a game of 30 seconds whose first numbers, 93 and 73, appear at time 0. */
function applyEvents(events) {
  const options = { durationSeconds: 30, maxNumber: 100, seed: 427, now: -START_DELAY_MS };
  return [UNBLOCKED, ...events].reduce(reducePrimeGame, createPrimeGame(options));
}

function createAnswer(isPrimeChosen, now = 0) {
  return { type: "answered", isPrimeChosen, now };
}

test.each([
  [[true, true, false], 1],
  [[false], 0],
  [[false, false, true], 0],
  [[false, false, true, true, true], 1],
])("the results %j score %i", (results, expectedScore) => {
  expect(computePrimeScore(results.map((isCorrect) => ({ isCorrect })))).toBe(expectedScore);
});

test("a right answer moves to the next number", () => {
  expect(getCurrentNumber(applyEvents([createAnswer(false)]))).toBe(73);
});

test("a wrong answer keeps its number current until input is unblocked", () => {
  expect(getCurrentNumber(applyEvents([createAnswer(true)]))).toBe(93);
  expect(getCurrentNumber(applyEvents([createAnswer(true), UNBLOCKED]))).toBe(73);
});

test("no answer counts while input is blocked", () => {
  expect(applyEvents([createAnswer(true), createAnswer(false)]).answers).toHaveLength(1);
});

test("no answer counts during a pause", () => {
  expect(applyEvents([{ type: "paused", now: 0 }, createAnswer(false)]).answers).toEqual([]);
});

test("an answer counts until the deadline", () => {
  expect(applyEvents([createAnswer(false, 29999)]).answers).toHaveLength(1);
});

test("no answer counts from the deadline, even if the timer is late", () => {
  expect(applyEvents([createAnswer(false, 30000)]).answers).toEqual([]);
});

test("unblocking does not reopen a game that is over", () => {
  expect(applyEvents([createAnswer(true), { type: "expired" }, UNBLOCKED]).status).toBe("over");
});

test("only the time between a resume and a pause is counted", () => {
  const interval = fc.record({ isRunning: fc.boolean(), durationMs: fc.nat(2000) });

  fc.assert(
    fc.property(fc.array(interval, { maxLength: 12 }), (intervals) => {
      const events = [];
      let now = 0;
      let expectedMs = 30000;
      for (const { isRunning, durationMs } of intervals) {
        events.push({ type: isRunning ? "resumed" : "paused", now });
        now += durationMs;
        if (isRunning) expectedMs -= durationMs;
      }

      expect(getRemainingMs(applyEvents(events).countdown, now)).toBe(expectedMs);
    }),
  );
});
