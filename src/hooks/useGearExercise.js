import { useState } from "react";
import { Keyboard } from "react-native";

import { ROTATION_COUNT_RANGE, evaluateAnswer } from "../domain/gears/solution";
import { useGearRotation } from "./useGearRotation";
import { useNumberEntry } from "./useNumberEntry";
import { usePlaySound } from "./usePlaySound";

/**
 * Runs one exercise, whose `phase` is "answering", "rotating" or "reviewing". `gearNames` name the
 * fields. `onSolve` is called on submission, so that leaving during the rotation loses nothing.
 */
export function useGearExercise({ toothCounts, gearNames, onSolve }) {
  const playSound = usePlaySound();
  const entry = useNumberEntry(
    Object.fromEntries(gearNames.map((name) => [name, ROTATION_COUNT_RANGE])),
  );
  const [attempt, setAttempt] = useState(null);
  const { passedToothCount, isRotating, startRotation, skipRotation, resetRotation } =
    useGearRotation(({ verdict }) => playSound(verdict === "correct" ? "correct" : "incorrect"));
  const answeredPhase = isRotating ? "rotating" : "reviewing";

  function submitAnswer() {
    if (entry.values === null) return;
    const newAttempt = evaluateAnswer(toothCounts, Object.values(entry.values));
    Keyboard.dismiss();
    setAttempt(newAttempt);
    startRotation(newAttempt);
    if (newAttempt.verdict === "correct") onSolve();
  }

  function clearAnswer() {
    setAttempt(null);
    entry.replaceTexts({});
    resetRotation();
  }

  return {
    phase: attempt === null ? "answering" : answeredPhase,
    entry,
    attempt,
    passedToothCount,
    submitAnswer,
    clearAnswer,
    skipRotation,
    replayRotation: () => startRotation(attempt),
  };
}
