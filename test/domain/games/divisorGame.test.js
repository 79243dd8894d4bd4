import * as fc from "fast-check";

import {
  CANDIDATES_BY_MODE,
  DIVISOR_GAME_MODES,
  checkSelection,
  createDivisorGame,
  generateDivisorGameNumbers,
  getCandidateState,
  getNoneState,
  reduceDivisorGame,
} from "../../../src/domain/games/divisorGame";

const { tables: TABLE_CANDIDATES, rules: RULE_CANDIDATES } = CANDIDATES_BY_MODE;
const VALIDATED = { type: "validated" };
const ADVANCED = { type: "advanced" };
const NONE_TOGGLED = { type: "noneToggled" };

function createToggle(candidate) {
  return { type: "candidateToggled", candidate };
}

/** Applies `events` to a game whose first number is `number`. */
function applyEvents(number, events) {
  const game = createDivisorGame({ mode: "rules", seed: 1 });
  return events.reduce(reduceDivisorGame, { ...game, numbers: [number, ...game.numbers.slice(1)] });
}

function checkEveryRound(mode, checkNumbers) {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      checkNumbers(generateDivisorGameNumbers({ mode, seed }));
    }),
  );
}

describe("generateDivisorGameNumbers", () => {
  test.each([
    ["tables", [9, 42, 54, 16, 49, 28, 64, 70, 63, 90]],
    ["rules", [4190, 6316, 3894, 60177, 33030, 45792, 246, 546, 900, 890]],
  ])("the class code 0427 always gives the same %s round", (mode, expectedNumbers) => {
    expect(generateDivisorGameNumbers({ mode, seed: 427 })).toEqual(expectedNumbers);
  });

  test.each(DIVISOR_GAME_MODES)("a %s round has 10 distinct numbers", (mode) => {
    checkEveryRound(mode, (numbers) => expect(new Set(numbers).size).toBe(10));
  });

  test("a tables round holds products of two factors from 2 to 10", () => {
    const isProduct = (n) => TABLE_CANDIDATES.some((a) => TABLE_CANDIDATES.includes(n / a));

    checkEveryRound("tables", (numbers) => expect(numbers.every(isProduct)).toBe(true));
  });

  test("a rules round holds numbers of 3 to 5 digits", () => {
    checkEveryRound("rules", (numbers) =>
      expect(numbers.filter((n) => n < 100 || n > 99999)).toEqual([]),
    );
  });

  test("a rules round has at most two numbers that no candidate divides", () => {
    const hasNoDivisor = (n) => RULE_CANDIDATES.every((candidate) => n % candidate !== 0);

    checkEveryRound("rules", (numbers) =>
      expect(numbers.filter(hasNoDivisor).length).toBeLessThanOrEqual(2),
    );
  });

  test("a rules round has a multiple of every candidate", () => {
    checkEveryRound("rules", (numbers) =>
      expect(RULE_CANDIDATES.filter((d) => numbers.every((n) => n % d !== 0))).toEqual([]),
    );
  });
});

describe("checkSelection", () => {
  test("the exact set is correct in any order", () => {
    expect(checkSelection(56, TABLE_CANDIDATES, [8, 2, 7, 4]).isCorrect).toBe(true);
  });

  test("missed and wrong candidates are listed in ascending order", () => {
    expect(checkSelection(56, TABLE_CANDIDATES, [6, 2, 7, 4]).mistakes).toEqual([
      { candidate: 6, kind: "wrong" },
      { candidate: 8, kind: "missed" },
    ]);
  });

  test("selecting everything is never correct in the tables mode", () => {
    checkEveryRound("tables", (numbers) =>
      expect(
        numbers.filter((n) => checkSelection(n, TABLE_CANDIDATES, TABLE_CANDIDATES).isCorrect),
      ).toEqual([]),
    );
  });
});

describe("reduceDivisorGame", () => {
  test("a second toggle deselects a candidate", () => {
    expect(applyEvents(120, [2, 3, 2].map(createToggle)).selection).toEqual([3]);
  });

  test("deselecting the last candidate does not choose None", () => {
    expect(getNoneState(applyEvents(120, [2, 2].map(createToggle)))).toBe("idle");
  });

  test("None clears the candidates", () => {
    expect(applyEvents(120, [createToggle(2), NONE_TOGGLED]).selection).toEqual([]);
  });

  test("nothing is validated before a choice", () => {
    expect(applyEvents(121, [VALIDATED]).answers).toEqual([]);
  });

  test("a repeated validation records one answer", () => {
    expect(applyEvents(121, [NONE_TOGGLED, VALIDATED, VALIDATED]).answers).toHaveLength(1);
  });

  test("a repeated advance skips no number", () => {
    expect(applyEvents(121, [NONE_TOGGLED, VALIDATED, ADVANCED, ADVANCED]).questionIndex).toBe(1);
  });

  test("the selection is fixed after validation", () => {
    const game = applyEvents(120, [createToggle(2), VALIDATED, createToggle(3), NONE_TOGGLED]);

    expect(game.selection).toEqual([2]);
  });

  test("validation gives each candidate its result", () => {
    const game = applyEvents(105, [createToggle(2), createToggle(3), VALIDATED]);

    const states = [2, 3, 4, 5].map((candidate) => getCandidateState(game, candidate));
    expect(states).toEqual(["wrong", "correct", "idle", "missed"]);
  });

  test.each([
    ["correct", 121, NONE_TOGGLED],
    ["wrong", 120, NONE_TOGGLED],
    ["missed", 121, createToggle(2)],
    ["idle", 120, createToggle(2)],
  ])("None is %s after validating a choice for %i", (expectedState, number, event) => {
    expect(getNoneState(applyEvents(number, [event, VALIDATED]))).toBe(expectedState);
  });
});
