const BEST_SCORES = [
  ["divisibox", "tables", 9],
  ["divisibox", "rules", 6],
  ["prime", "30s-100", 12],
  ["prime", "60s-100", 37],
  ["prime", "120s-100", 48],
  ["prime", "60s-1000", 8],
  ["prime", "120s-10000", 3],
  ["juniper", "solo-20", 17],
  ["juniper", "solo-40", 21],
];

export const bestScores = {
  collections: {
    gameScores: BEST_SCORES.map(([game, settingsKey, score], index) => ({
      id: `score-${index}`,
      game,
      settingsKey,
      score,
      mode: game === "juniper" ? "solo" : null,
      chain: null,
      at: `2026-11-${10 + index}T10:00:00.000Z`,
    })),
  },
};
