import { useEffect } from "react";

import { getFeedbackKind } from "./useFractionFeedback";
import { usePlaySound } from "./usePlaySound";

/** Plays the sound of each new `feedback` of an exercise or a drill. */
export function useFractionSound(feedback) {
  const playSound = usePlaySound();

  useEffect(() => {
    if (feedback === null) return;
    playSound(getFeedbackKind(feedback) === "correct" ? "correct" : "incorrect");
  }, [feedback, playSound]);
}
