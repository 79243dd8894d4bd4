import { useEffect, useEffectEvent, useReducer } from "react";
import { useDispatch } from "react-redux";

import { activityRestarted, activityStepCompleted } from "../context/activityProgressSlice";
import { listNumbersOnSegment } from "../domain/sieve/gridGeometry";
import {
  SIEVE_SIZES,
  countCompletedSteps,
  createSieve,
  crossNumbers,
  crossRemainingMultiples,
  tapNumber,
} from "../domain/sieve/sieve";
import { usePlaySound } from "./usePlaySound";

const SOUNDS_BY_OUTCOME_CODE = {
  primeSelected: "correct",
  noMultipleLeft: "correct",
  crossed: "tap",
  allMultiplesCrossed: "correct",
  finished: "complete",
  notPrime: "incorrect",
  notMultiple: "incorrect",
};

function reduceSieve(sieve, action) {
  switch (action.type) {
    case "numberTapped":
      return tapNumber(sieve, action.number);
    case "segmentDragged":
      return crossNumbers(sieve, listNumbersOnSegment(action.startNumber, action.endNumber));
    case "remainingMultiplesCrossed":
      return crossRemainingMultiples(sieve);
    case "sieveCreated":
      return createSieve(action.maxNumber);
  }
}

/** Holds the sieve while the screen is mounted, plays its sounds and saves the activity's progress. */
export function useSieve() {
  const dispatchToStore = useDispatch();
  const playSound = usePlaySound();
  const [sieve, dispatch] = useReducer(reduceSieve, SIEVE_SIZES[0], createSieve);
  const { outcome, maxNumber } = sieve;
  const step = countCompletedSteps(sieve);

  const playOutcomeSound = useEffectEvent((code) => {
    if (code in SOUNDS_BY_OUTCOME_CODE) playSound(SOUNDS_BY_OUTCOME_CODE[code]);
  });

  useEffect(() => {
    if (outcome) playOutcomeSound(outcome.code);
  }, [outcome]);

  useEffect(() => {
    if (step > 0) dispatchToStore(activityStepCompleted({ activity: "sieve", step }));
  }, [dispatchToStore, step]);

  return {
    sieve,
    tapCell: (number) => dispatch({ type: "numberTapped", number }),
    dragOverCells: (startNumber, endNumber) =>
      dispatch({ type: "segmentDragged", startNumber, endNumber }),
    crossRemainingCells: () => dispatch({ type: "remainingMultiplesCrossed" }),
    changeSize: (size) => dispatch({ type: "sieveCreated", maxNumber: size }),
    restartActivity: () => {
      dispatchToStore(activityRestarted("sieve"));
      dispatch({ type: "sieveCreated", maxNumber });
    },
  };
}
