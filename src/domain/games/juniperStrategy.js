import findMaximumMatching from "edmonds-blossom-fixed";

import { createRandom } from "../random";
import { listGridNumbers, listLegalMoves } from "./juniperRules";

const EDGE_WEIGHT = 1;

/** Returns the edges `[divisor, multiple, weight]` of the divisor graph on the set `vertices`. */
function listDivisorEdges(vertices, gridSize) {
  const edges = [];
  for (const divisor of vertices) {
    for (let multiple = 2 * divisor; multiple <= gridSize; multiple += divisor) {
      if (vertices.has(multiple)) edges.push([divisor, multiple, EDGE_WEIGHT]);
    }
  }
  return edges;
}

/**
 * Returns a perfect move after the non-empty chain `usedNumbers`, or `null` if no move is legal.
 *
 * The player to move wins exactly when every maximum matching of the divisor graph on the unused
 * numbers and the current number covers the current number. Its partner is then a winning move.
 */
export function findOptimalMove(gridSize, usedNumbers) {
  const legalMoves = listLegalMoves(gridSize, usedNumbers);
  if (legalMoves.length === 0) return null;

  const vertices = new Set(listGridNumbers(gridSize));
  usedNumbers.slice(0, -1).forEach((number) => vertices.delete(number));
  const partners = findMaximumMatching(listDivisorEdges(vertices, gridSize));
  const partner = partners[usedNumbers.at(-1)];

  // Without a partner every move loses. The largest avoids 1, which loses at once to a large prime.
  return legalMoves.includes(partner) ? partner : legalMoves.at(-1);
}

/** Returns the move of `opponent`, "beginner" or "expert", in a game that has a legal move. */
export function chooseComputerMove({ opponent, gridSize, used, seed }) {
  if (opponent === "expert") return findOptimalMove(gridSize, used);
  return createRandom(seed).pickItem(listLegalMoves(gridSize, used));
}
