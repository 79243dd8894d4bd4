import { useState } from "react";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MIN_DURATION_MS = 1500;
const DURATION_PER_TOOTH_MS = 45;
const MAX_DURATION_MS = 8000;
const EASING = Easing.inOut(Easing.sin);

/**
 * Animates the shared value `passedToothCount` on the UI thread. `onEnd` is called when a rotation
 * ends or is skipped. Under reduced motion, `startRotation` goes straight to the end.
 */
export function useGearRotation(onEnd) {
  const passedToothCount = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const [runningAttempt, setRunningAttempt] = useState(null);

  function endRotation(attempt) {
    passedToothCount.set(attempt.passedToothCount);
    setRunningAttempt(null);
    onEnd(attempt);
  }

  /** `attempt` is a result of `evaluateAnswer`, and is handed to `onEnd`. */
  function startRotation(attempt) {
    if (isMotionReduced) {
      endRotation(attempt);
      return;
    }
    const duration = Math.min(
      MIN_DURATION_MS + attempt.passedToothCount * DURATION_PER_TOOTH_MS,
      MAX_DURATION_MS,
    );
    setRunningAttempt(attempt);
    passedToothCount.set(0);
    passedToothCount.set(
      withTiming(attempt.passedToothCount, { duration, easing: EASING }, (isFinished) => {
        "worklet";
        if (isFinished) scheduleOnRN(endRotation, attempt);
      }),
    );
  }

  return {
    passedToothCount,
    isRotating: runningAttempt !== null,
    startRotation,
    skipRotation: () => endRotation(runningAttempt),
    resetRotation: () => passedToothCount.set(0),
  };
}
