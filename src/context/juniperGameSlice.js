import { createSlice, nanoid } from "@reduxjs/toolkit";

import { checkMove, computePosition, createSettingsKey } from "../domain/games/juniperRules";
import { selectBestScore } from "./gameScoresSlice";

/** The latest Juniper Green game, or `null` before the first one. It is not persisted. */
export const juniperGameSlice = createSlice({
  name: "juniperGame",
  initialState: null,
  reducers: {
    gameStarted: {
      prepare: ({ mode, gridSize, opponent }) => ({
        payload: { id: nanoid(), mode, gridSize, opponent },
      }),
      reducer: (_game, { payload }) => ({ ...payload, ...computePosition(payload, []) }),
    },
    movePlayed(game, { payload: number }) {
      if (checkMove(game.gridSize, game.used, number) !== "legal") return game;
      return { ...game, ...computePosition(game, [...game.used, number]) };
    },
    moveUndone(game) {
      if (game.mode !== "solo" || game.status === "over") return game;
      return { ...game, ...computePosition(game, game.used.slice(0, -1)) };
    },
  },
});

export const { gameStarted, movePlayed, moveUndone } = juniperGameSlice.actions;

export const selectJuniperGame = (state) => state.juniperGame;

export const selectJuniperBestScore = (state, settings) =>
  selectBestScore(state, "juniper", createSettingsKey(settings));
