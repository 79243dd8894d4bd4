export const GRID_SIZES = [20, 40, 60, 100];

/** Length of the longest chain of each grid size (OEIS A337125). Each has an even opening. */
export const MAX_CHAIN_LENGTHS = { 20: 17, 40: 32, 60: 49, 100: 77 };

export const MODES = ["solo", "duo"];

/** Who plays as player 2 in a duo game. */
export const OPPONENTS = ["human", "beginner", "expert"];

export function createSettingsKey({ mode, gridSize }) {
  return `${mode}-${gridSize}`;
}

export function listGridNumbers(gridSize) {
  return Array.from({ length: gridSize }, (_, index) => index + 1);
}

function isDivisorOrMultiple(a, b) {
  return a % b === 0 || b % a === 0;
}

/**
 * Checks `number` as the next move after the chain `usedNumbers`.
 * Returns "legal", "outOfRange", "alreadyUsed", "oddOpening" or "notDivisorOrMultiple".
 */
export function checkMove(gridSize, usedNumbers, number) {
  if (number < 1 || number > gridSize) return "outOfRange";
  if (usedNumbers.includes(number)) return "alreadyUsed";
  if (usedNumbers.length === 0) return number % 2 === 0 ? "legal" : "oddOpening";
  return isDivisorOrMultiple(number, usedNumbers.at(-1)) ? "legal" : "notDivisorOrMultiple";
}

export function listLegalMoves(gridSize, usedNumbers) {
  return listGridNumbers(gridSize).filter(
    (number) => checkMove(gridSize, usedNumbers, number) === "legal",
  );
}

/** Returns the player, 1 or 2, who makes the move at `moveIndex`. A solo game has only player 1. */
export function getPlayer(mode, moveIndex) {
  return mode === "duo" ? (moveIndex % 2) + 1 : 1;
}

/** Returns the fields of a JuniperGame whose chain is `used`. */
export function computePosition({ mode, gridSize }, used) {
  return {
    used,
    current: used.at(-1) ?? null,
    turn: getPlayer(mode, used.length),
    status: listLegalMoves(gridSize, used).length > 0 ? "playing" : "over",
  };
}

export function isComputerPlayer({ mode, opponent }, player) {
  return mode === "duo" && player === 2 && opponent !== "human";
}

export function isComputerTurn(game) {
  return game.status === "playing" && isComputerPlayer(game, game.turn);
}

/** Returns the winner of a finished duo game: the player who made the last move. */
export function getWinner({ mode, used }) {
  return getPlayer(mode, used.length - 1);
}

/** Returns the other numbers of the grid that are divisors or multiples of `number`. */
export function listAdjacentNumbers(gridSize, number) {
  return listLegalMoves(gridSize, [number]);
}
