import { CHALLENGE_STEP, GUIDED_EXERCISES, generateChallenge } from "./exercises";

/**
 * Returns the state of the activity when it resumes after `completedStepCount` steps.
 * `challenge` is the drawn tooth counts, or `null` during its set-up. `seed` is the class code.
 */
export function createSession(completedStepCount) {
  return {
    step: Math.min(completedStepCount + 1, CHALLENGE_STEP),
    exerciseIndex: 0,
    seed: null,
    challenge: null,
    isFinished: completedStepCount === CHALLENGE_STEP,
    restartCount: 0,
  };
}

/** Returns the tooth counts of the current exercise, or `null` if the challenge is not drawn. */
export function getToothCounts({ step, exerciseIndex, challenge }) {
  return step === CHALLENGE_STEP ? challenge : GUIDED_EXERCISES[step][exerciseIndex];
}

function isLastExerciseOfStep({ step, exerciseIndex }) {
  return step === CHALLENGE_STEP || exerciseIndex === GUIDED_EXERCISES[step].length - 1;
}

/** Progress counts the steps solved in order: a step solved ahead must not complete those before. */
export function isProgressAdvancedBySolution(session, completedStepCount) {
  return isLastExerciseOfStep(session) && session.step === completedStepCount + 1;
}

function openStep(session, step) {
  return { ...session, step, exerciseIndex: 0, challenge: null, isFinished: false };
}

function advanceSession(session) {
  if (!isLastExerciseOfStep(session)) {
    return { ...session, exerciseIndex: session.exerciseIndex + 1 };
  }
  return session.step === CHALLENGE_STEP
    ? { ...session, isFinished: true }
    : openStep(session, session.step + 1);
}

export function reduceSession(session, action) {
  switch (action.type) {
    case "stepOpened":
      return openStep(session, action.step);
    case "seedChanged":
      return { ...session, seed: action.seed };
    case "challengeStarted":
      return { ...session, challenge: generateChallenge(session.seed ?? action.fallbackSeed) };
    case "exerciseFinished":
      return advanceSession(session);
    case "restarted":
      return { ...createSession(0), restartCount: session.restartCount + 1 };
  }
}
