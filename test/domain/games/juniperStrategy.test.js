import * as fc from "fast-check";

import { GRID_SIZES, listLegalMoves } from "../../../src/domain/games/juniperRules";
import { chooseComputerMove, findOptimalMove } from "../../../src/domain/games/juniperStrategy";

/** Plays `chain` to its end with perfect moves on both sides, and returns the winner. */
function findWinnerWithOptimalPlay(gridSize, chain) {
  const move = findOptimalMove(gridSize, chain);
  if (move === null) return chain.length % 2 === 1 ? 1 : 2;
  return findWinnerWithOptimalPlay(gridSize, [...chain, move]);
}

function listWinningOpenings(gridSize) {
  return listLegalMoves(gridSize, []).filter(
    (opening) => findWinnerWithOptimalPlay(gridSize, [opening]) === 1,
  );
}

/** Returns `{ chain, winningMoves }` for every reachable position, by exhaustive search. */
function solveGrid(gridSize) {
  const positions = new Map();

  function isWinning(chain) {
    const usedMask = chain.reduce((mask, number) => mask | (1 << number), 0);
    const key = `${usedMask}/${chain.at(-1)}`;
    if (!positions.has(key)) {
      const moves = listLegalMoves(gridSize, chain);
      positions.set(key, { chain, winningMoves: moves.filter((n) => !isWinning([...chain, n])) });
    }
    return positions.get(key).winningMoves.length > 0;
  }

  isWinning([]);
  return [...positions.values()];
}

test("the optimal move wins every winnable position of grid 20", () => {
  const winnablePositions = solveGrid(20).filter(
    ({ chain, winningMoves }) => chain.length > 0 && winningMoves.length > 0,
  );

  const failures = winnablePositions.filter(
    ({ chain, winningMoves }) => !winningMoves.includes(findOptimalMove(20, chain)),
  );

  expect(winnablePositions.length).toBeGreaterThan(1000);
  expect(failures).toEqual([]);
});

test("there is no optimal move without a legal move", () => {
  expect(findOptimalMove(20, [8, 1, 17])).toBeNull();
});

test("on grid 40, only 22 and 26 beat the Expert", () => {
  expect(listWinningOpenings(40)).toEqual([22, 26]);
});

test.each(GRID_SIZES)("player 1 can beat the Expert on grid %i", (gridSize) => {
  expect(listWinningOpenings(gridSize)).not.toEqual([]);
});

test.each(["beginner", "expert"])("the %s plays only legal moves", (opponent) => {
  fc.assert(
    fc.property(fc.constantFrom(...GRID_SIZES), fc.nat(), (gridSize, seed) => {
      const used = [];
      while (listLegalMoves(gridSize, used).length > 0) {
        const player = used.length % 2 === 0 ? "beginner" : opponent;
        const move = chooseComputerMove({ opponent: player, gridSize, used, seed });
        expect(listLegalMoves(gridSize, used)).toContain(move);
        used.push(move);
      }
    }),
    { numRuns: 25 },
  );
});

test("the Beginner can play any legal move", () => {
  const moves = Array.from({ length: 100 }, (_, seed) =>
    chooseComputerMove({ opponent: "beginner", gridSize: 20, used: [8], seed }),
  );

  expect(new Set(moves)).toEqual(new Set([1, 2, 4, 16]));
});
