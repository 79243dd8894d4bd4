import { useState } from "react";
import { useDispatch } from "react-redux";

import { activityStepCompleted } from "../context/activityProgressSlice";
import { INITIAL_ATTEMPT, revealSolution, submitAnswer } from "../domain/collatz/attempt";
import { QUESTIONS } from "../domain/collatz/questions";
import { usePlaySound } from "./usePlaySound";

/** Holds the attempt at the guided question `questionIndex`, and saves progress when it ends. */
export function useCollatzQuestion(questionIndex) {
  const dispatch = useDispatch();
  const playSound = usePlaySound();
  const [attempt, setAttempt] = useState(INITIAL_ATTEMPT);
  const question = QUESTIONS[questionIndex];

  function updateAttempt(nextAttempt) {
    setAttempt(nextAttempt);
    if (nextAttempt.status !== "answering") {
      dispatch(activityStepCompleted({ activity: "syracuse", step: questionIndex + 1 }));
    }
  }

  function answerQuestion(answer) {
    const nextAttempt = submitAnswer(question, attempt, answer);
    playSound(nextAttempt.error ? "incorrect" : "correct");
    updateAttempt(nextAttempt);
  }

  return {
    question,
    attempt,
    answerQuestion,
    showSolution: () => updateAttempt(revealSolution(question)),
  };
}
