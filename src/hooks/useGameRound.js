import { nanoid } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useStore } from "react-redux";

import { gameFinished, selectBestScore } from "../context/gameScoresSlice";
import { createSeed } from "../helpers/createSeed";
import { usePlaySound } from "./usePlaySound";

/**
 * Returns `[round, startNextRound]`. `seed` is the class code, or `null` for a new draw each round.
 * `round` is `{ id, game, settingsKey, seed, drawSeed, previousBestScore }`.
 */
export function useGameRound(game, settingsKey, seed) {
  const store = useStore();

  function createRound() {
    const previousBestScore = selectBestScore(store.getState(), game, settingsKey);
    const drawSeed = seed ?? createSeed();
    return { id: nanoid(), game, settingsKey, seed, drawSeed, previousBestScore };
  }

  const [round, setRound] = useState(createRound);
  return [round, () => setRound(createRound())];
}

/** Saves the score of `round` as soon as `finalScore` is not `null`. */
export function useSaveScore({ id, game, settingsKey }, finalScore) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (finalScore !== null) dispatch(gameFinished({ id, game, settingsKey, score: finalScore }));
  }, [dispatch, id, game, settingsKey, finalScore]);
}

/** Plays the sound of each new `lastAnswer` (`{ isCorrect }`), and another when the round ends. */
export function useRoundSounds(lastAnswer, isOver) {
  const playSound = useEffectEvent(usePlaySound());

  useEffect(() => {
    if (lastAnswer) playSound(lastAnswer.isCorrect ? "correct" : "incorrect");
  }, [lastAnswer]);

  useEffect(() => {
    if (isOver) playSound("complete");
  }, [isOver]);
}
