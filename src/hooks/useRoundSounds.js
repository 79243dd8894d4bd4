import { useEffect, useEffectEvent } from "react";

import { usePlaySound } from "./usePlaySound";

/** Plays the sound of each new `answer`, an object that has `isCorrect` if it is right. */
export function useAnswerSound(answer) {
  const playSound = useEffectEvent(usePlaySound());

  useEffect(() => {
    if (answer) playSound(answer.isCorrect ? "correct" : "incorrect");
  }, [answer]);
}

export function useCompletionSound(isOver) {
  const playSound = useEffectEvent(usePlaySound());

  useEffect(() => {
    if (isOver) playSound("complete");
  }, [isOver]);
}
