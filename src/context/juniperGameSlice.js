import { createSlice, nanoid } from "@reduxjs/toolkit";

import { checkMove, computePosition, createSettingsKey } from "../domain/games/juniperRules";
import { gameFinished, selectBestScore } from "./gameScoresSlice";

/** The latest Juniper Green game, or `null` before the first one. It is not persisted. */
export const juniperGameSlice = createSlice({
  name: "juniperGame",
  initialState: null,
  reducers: {
    gameStarted: (_game, { payload }) => ({ ...payload, ...computePosition(payload, []) }),
    movePlayed: (game, { payload: number }) => ({
      ...game,
      ...computePosition(game, [...game.used, number]),
    }),
    moveUndone(game) {
      if (game.mode !== "solo" || game.status === "over") return game;
      return { ...game, ...computePosition(game, game.used.slice(0, -1)) };
    },
  },
});

const { gameStarted, movePlayed } = juniperGameSlice.actions;
export const { moveUndone } = juniperGameSlice.actions;

export const selectJuniperGame = (state) => state.juniperGame;

export const selectJuniperBestScore = (state, settings) =>
  selectBestScore(state, "juniper", createSettingsKey(settings));

export function startJuniperGame({ mode, gridSize, opponent }) {
  return (dispatch, getState) => {
    const previousBestScore = selectJuniperBestScore(getState(), { mode, gridSize });
    dispatch(gameStarted({ id: nanoid(), mode, gridSize, opponent, previousBestScore }));
  };
}

/**
 * Plays `number` if it is legal, and saves the game if that move ends it.
 * Returns the result of `checkMove`.
 */
export function playJuniperMove(number) {
  return (dispatch, getState) => {
    const { id, mode, gridSize, used } = selectJuniperGame(getState());
    const verdict = checkMove(gridSize, used, number);
    if (verdict !== "legal") return verdict;

    dispatch(movePlayed(number));
    const { status, used: chain } = selectJuniperGame(getState());
    if (status === "over") {
      const settingsKey = createSettingsKey({ mode, gridSize });
      dispatch(
        gameFinished({ id, game: "juniper", settingsKey, mode, score: chain.length, chain }),
      );
    }
    return verdict;
  };
}
