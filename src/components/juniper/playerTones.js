/** Palette name of each player. */
export const PLAYER_TONES = { 1: "purple", 2: "yellow" };
