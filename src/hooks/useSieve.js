import { useEffect, useEffectEvent, useReducer, useState } from "react";
import { useStore } from "react-redux";

import {
  activityRestarted,
  selectActivityProgress,
  sieveGridChanged,
} from "../context/activityProgressSlice";
import { listNumbersOnSegment } from "../domain/sieve/gridGeometry";
import { countCompletedSteps, restoreSieve, serializeSieve } from "../domain/sieve/progress";
import {
  SIEVE_SIZES,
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

const GRID_CHANGE_OUTCOME_CODES = [
  "primeSelected",
  "noMultipleLeft",
  "crossed",
  "allMultiplesCrossed",
  "finished",
];

function loadSieve(store) {
  const grid = selectActivityProgress(store.getState(), "sieve")?.grid;
  return grid ? restoreSieve(grid) : createSieve(SIEVE_SIZES[0]);
}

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

/**
 * Resumes the saved sieve, plays the sound of each move and saves it. The store is read once, not
 * subscribed to, so that saving renders nothing.
 */
export function useSieve() {
  const store = useStore();
  const playSound = usePlaySound();
  const [sieve, dispatch] = useReducer(reduceSieve, store, loadSieve);
  const [restartCount, setRestartCount] = useState(0);
  const { outcome } = sieve;

  const handleOutcome = useEffectEvent((code) => {
    if (code in SOUNDS_BY_OUTCOME_CODE) playSound(SOUNDS_BY_OUTCOME_CODE[code]);
    if (GRID_CHANGE_OUTCOME_CODES.includes(code)) {
      const step = countCompletedSteps(sieve);
      store.dispatch(sieveGridChanged({ step, grid: serializeSieve(sieve) }));
    }
  });

  useEffect(() => {
    if (outcome) handleOutcome(outcome.code);
  }, [outcome]);

  function restartSieve(maxNumber) {
    store.dispatch(activityRestarted("sieve"));
    dispatch({ type: "sieveCreated", maxNumber });
    setRestartCount((count) => count + 1);
  }

  return {
    sieve,
    restartCount,
    tapCell: (number) => dispatch({ type: "numberTapped", number }),
    dragOverCells: (startNumber, endNumber) =>
      dispatch({ type: "segmentDragged", startNumber, endNumber }),
    crossRemainingCells: () => dispatch({ type: "remainingMultiplesCrossed" }),
    restartSieve,
  };
}
