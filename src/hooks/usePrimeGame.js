import { useEffect, useReducer } from "react";

import { getRemainingMs, isCountdownRunning } from "../domain/games/countdown";
import { createPrimeGame, reducePrimeGame } from "../domain/games/primeGame";
import { subscribeToForeground } from "../helpers/subscribeToForeground";
import { useLeaveGuard } from "./useLeaveGuard";

function startGame(options) {
  return createPrimeGame({ ...options, now: performance.now() });
}

/** Dispatches `eventType` when `countdown` reaches `thresholdMs`, unless that is `null`. */
function useCountdownEvent(countdown, thresholdMs, dispatch, eventType) {
  useEffect(() => {
    if (thresholdMs === null || !isCountdownRunning(countdown)) return undefined;
    const delayMs = getRemainingMs(countdown, performance.now()) - thresholdMs;
    const timeoutId = setTimeout(() => dispatch({ type: eventType }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [countdown, thresholdMs, dispatch, eventType]);
}

/**
 * Runs one prime game for `options`: `{ durationSeconds, maxNumber, seed }`. The countdown runs only
 * while the app is in the foreground and the dialog of `leaveGuard` is closed.
 */
export function usePrimeGame(options) {
  const [game, dispatch] = useReducer(reducePrimeGame, options, startGame);
  const leaveGuard = useLeaveGuard(game.status !== "over");
  const { isConfirming } = leaveGuard;

  useCountdownEvent(game.countdown, game.unblockAtMs, dispatch, "unblocked");
  useCountdownEvent(game.countdown, 0, dispatch, "expired");

  useEffect(() => {
    // The listener reads the clock itself: the system can suspend the app before the next render.
    return subscribeToForeground((isInForeground) => {
      const type = isInForeground && !isConfirming ? "resumed" : "paused";
      dispatch({ type, now: performance.now() });
    });
  }, [isConfirming]);

  function submitAnswer(isPrimeChosen) {
    dispatch({ type: "answered", isPrimeChosen, now: performance.now() });
  }

  return { game, isPaused: !isCountdownRunning(game.countdown), leaveGuard, submitAnswer };
}
