import { nanoid } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useStore } from "react-redux";

import { createSeed } from "../helpers/createSeed";

/**
 * Returns `[round, startNextRound]` for a game or a drill. `round` is
 * `{ id, seed, drawSeed, previousBestScore }`, where `previousBestScore` is what the selector
 * `selectBestScore` returned when the round started. `seed` is the class code, or `null` for a new
 * draw each round.
 */
export function useRound(selectBestScore, seed) {
  const store = useStore();

  function createRound() {
    const previousBestScore = selectBestScore(store.getState());
    return { id: nanoid(), seed, drawSeed: seed ?? createSeed(), previousBestScore };
  }

  const [round, setRound] = useState(createRound);
  return [round, () => setRound(createRound())];
}

/** Dispatches `createAction()`, which saves a round, when `isFinished` becomes true. */
export function useSaveOnFinish(isFinished, createAction) {
  const dispatch = useDispatch();
  const saveRound = useEffectEvent(() => dispatch(createAction()));

  useEffect(() => {
    if (isFinished) saveRound();
  }, [isFinished]);
}
