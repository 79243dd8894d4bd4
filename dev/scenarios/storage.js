export const empty = {};

export const failingWrites = {
  storageOverrides: { set: () => Promise.reject(new Error("Simulated write failure.")) },
};

export const unreadableData = { rawValues: { "crible.gameScores": "{" } };
