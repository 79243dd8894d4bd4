import * as fc from "fast-check";

import { appendToHistory, listBestGameScores } from "../../../src/domain/records/history";

function createScore(id, overrides) {
  return { id, game: "prime", settingsKey: "30s-100", mode: null, score: 1, ...overrides };
}

function buildHistory(records) {
  return records.reduce(
    (history, record) => appendToHistory(history, record, listBestGameScores),
    [],
  );
}

test("a repeated id is saved once", () => {
  expect(buildHistory([createScore("a"), createScore("a")])).toHaveLength(1);
});

test("a duo game has no best score", () => {
  expect(listBestGameScores([createScore("a", { mode: "duo" })])).toEqual([]);
});

test("pruning keeps every best score and the 200 latest records", () => {
  const fields = fc.record({ settingsKey: fc.constantFrom("a", "b", "c"), score: fc.nat(1000) });
  const indexScores = (records) =>
    Object.fromEntries(listBestGameScores(records).map((best) => [best.settingsKey, best.score]));

  fc.assert(
    fc.property(fc.array(fields, { minLength: 250, maxLength: 300 }), (fieldList) => {
      const records = fieldList.map((overrides, index) => createScore(String(index), overrides));
      const history = buildHistory(records);

      expect(indexScores(history)).toEqual(indexScores(records));
      expect(history.slice(-200)).toEqual(records.slice(-200));
      expect(history.length).toBeLessThanOrEqual(203);
    }),
    { numRuns: 5 },
  );
});
