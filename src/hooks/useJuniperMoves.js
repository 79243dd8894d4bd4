import { useEffect, useRef, useState } from "react";
import { useStore } from "react-redux";

import { movePlayed, moveUndone, selectJuniperGame } from "../context/juniperGameSlice";
import { checkMove, isComputerTurn } from "../domain/games/juniperRules";
import { chooseComputerMove } from "../domain/games/juniperStrategy";
import { createSeed } from "../helpers/createSeed";
import { DOUBLE_TAP_TIMEOUT_MS } from "./useDoubleTapGuard";
import { usePlaySound } from "./usePlaySound";

/** Leaves time to see the previous move. */
const COMPUTER_MOVE_DELAY_MS = 800;

/**
 * Plays the moves of `game`, including the computer's unless `isPaused`.
 * `rejections` lists the illegal taps as `{ id, number, verdict, used }`, and `activeRejection` is
 * the latest one until the chain changes.
 */
export function useJuniperMoves(game, isPaused) {
  const store = useStore();
  const playSound = usePlaySound();
  const [rejections, setRejections] = useState([]);
  const lastMoveTimeRef = useRef(0);

  // The game is read from the store, so that the grid's cells keep the same callback.
  function playNumber(number) {
    const currentGame = selectJuniperGame(store.getState());
    if (currentGame.status === "over" || isComputerTurn(currentGame)) return;

    const verdict = checkMove(currentGame.gridSize, currentGame.used, number);
    if (verdict === "legal") {
      lastMoveTimeRef.current = performance.now();
      store.dispatch(movePlayed(number));
      playSound("tap");
      return;
    }

    const isDoubleTap =
      number === currentGame.current &&
      performance.now() - lastMoveTimeRef.current < DOUBLE_TAP_TIMEOUT_MS;
    if (isDoubleTap) return;
    playSound("incorrect");
    const rejection = { number, verdict, used: currentGame.used };
    setRejections((previous) => [...previous, { ...rejection, id: previous.length }]);
  }

  useEffect(() => {
    if (isPaused || !isComputerTurn(game)) return undefined;
    const timeoutId = setTimeout(() => {
      store.dispatch(movePlayed(chooseComputerMove({ ...game, seed: createSeed() })));
      playSound("tap");
    }, COMPUTER_MOVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [game, isPaused, playSound, store]);

  const lastRejection = rejections.at(-1);
  return {
    rejections,
    activeRejection: lastRejection?.used === game.used ? lastRejection : null,
    playNumber,
    undoMove: () => store.dispatch(moveUndone()),
  };
}
