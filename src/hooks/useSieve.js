import { useRef, useState } from "react";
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

/** Resumes the saved sieve, plays the sound of each move and saves it. */
export function useSieve() {
  const store = useStore();
  const playSound = usePlaySound();
  const [sieve, setSieve] = useState(() => loadSieve(store));
  const [restartCount, setRestartCount] = useState(0);
  // A drag can report several moves between two renders, and cells need stable callbacks.
  const latestSieveRef = useRef(sieve);

  function replaceSieve(nextSieve) {
    latestSieveRef.current = nextSieve;
    setSieve(nextSieve);
  }

  /** Saves in the event handler, not in an effect, so that the home card needs no second commit. */
  function applyMove(computeNextSieve) {
    const nextSieve = computeNextSieve(latestSieveRef.current);
    if (nextSieve === latestSieveRef.current) return;
    replaceSieve(nextSieve);

    const { code } = nextSieve.outcome;
    if (code in SOUNDS_BY_OUTCOME_CODE) playSound(SOUNDS_BY_OUTCOME_CODE[code]);
    if (GRID_CHANGE_OUTCOME_CODES.includes(code)) {
      const step = countCompletedSteps(nextSieve);
      store.dispatch(sieveGridChanged({ step, grid: serializeSieve(nextSieve) }));
    }
  }

  function restartSieve(maxNumber) {
    store.dispatch(activityRestarted("sieve"));
    replaceSieve(createSieve(maxNumber));
    setRestartCount((count) => count + 1);
  }

  return {
    sieve,
    restartCount,
    tapCell: (number) => applyMove((latestSieve) => tapNumber(latestSieve, number)),
    dragOverCells: (startNumber, endNumber) =>
      applyMove((latestSieve) =>
        crossNumbers(latestSieve, listNumbersOnSegment(startNumber, endNumber)),
      ),
    crossRemainingCells: () => applyMove(crossRemainingMultiples),
    restartSieve,
  };
}
