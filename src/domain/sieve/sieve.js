import { divideWithRemainder } from "../arithmetic/divisors";
import { findSmallestPrimeFactor, isPrime, listPrimesBelow } from "../arithmetic/primes";

export const SIEVE_SIZES = [100, 200, 400];

const FIRST_NUMBER = 2;

/** Number of multiples of the active prime to cross before `crossRemainingMultiples` is allowed. */
const MIN_MANUAL_CROSS_COUNT = 5;

/**
 * Returns an unmarked sieve from 2 to `maxNumber`.
 * - A cell's `status` is "unmarked", "highlighted", "crossed" or "prime". Its `prime` is the prime
 *   that marked it, and `errorCount` counts the wrong taps on it. Updates keep unchanged cells.
 * - `selectedPrimes` are the primes that the pupil tapped, in order.
 * - `activePrime` is the prime whose multiples are highlighted, or `null`.
 * - `outcome` describes the latest move as `{ code, number, division }`; the last two depend on `code`.
 */
export function createSieve(maxNumber) {
  const cells = Array.from({ length: maxNumber - 1 }, (_, index) => ({
    number: index + FIRST_NUMBER,
    status: "unmarked",
    prime: null,
    errorCount: 0,
  }));
  const compositeCount = cells.length - listPrimesBelow(maxNumber + 1).length;
  return {
    maxNumber,
    cells,
    compositeCount,
    crossedCount: 0,
    selectedPrimes: [],
    activePrime: null,
    outcome: null,
  };
}

export function listNumbersWithStatus(sieve, status) {
  return sieve.cells.filter((cell) => cell.status === status).map((cell) => cell.number);
}

export function isSieveFinished(sieve) {
  return sieve.crossedCount === sieve.compositeCount;
}

export function isSieveStarted(sieve) {
  return sieve.selectedPrimes.length > 0;
}

/** Returns the smallest unmarked number, which is prime, or `undefined` if there is none. */
export function findSuggestedPrime(sieve) {
  return sieve.cells.find((cell) => cell.status === "unmarked")?.number;
}

/** Returns the cells that the active prime highlighted, including those crossed since. */
export function listActiveMultiples({ cells, activePrime }) {
  if (activePrime === null) return [];
  return cells.filter((cell) => cell.prime === activePrime && cell.status !== "prime");
}

export function canCrossRemainingMultiples(sieve) {
  const crossedCells = listActiveMultiples(sieve).filter((cell) => cell.status === "crossed");
  return crossedCells.length >= MIN_MANUAL_CROSS_COUNT;
}

/** Returns the smallest prime whose square exceeds `maxNumber`. */
export function findStoppingPrime(maxNumber) {
  return listPrimesBelow(maxNumber).find((prime) => prime * prime > maxNumber);
}

function markAsPrime(cell) {
  return { ...cell, status: "prime", prime: cell.number };
}

function selectPrime(sieve, prime) {
  const cells = sieve.cells.map((cell) => {
    if (cell.number === prime) return markAsPrime(cell);
    const isNewMultiple = cell.status === "unmarked" && cell.number % prime === 0;
    return isNewMultiple ? { ...cell, status: "highlighted", prime } : cell;
  });
  const hasMultiples = cells.some((cell) => cell.status === "highlighted");
  return {
    ...sieve,
    cells,
    selectedPrimes: [...sieve.selectedPrimes, prime],
    activePrime: hasMultiples ? prime : null,
    outcome: { code: hasMultiples ? "primeSelected" : "noMultipleLeft", number: prime },
  };
}

function rejectNumber(sieve, number, code, divisor) {
  const cells = sieve.cells.map((cell) =>
    cell.number === number ? { ...cell, errorCount: cell.errorCount + 1 } : cell,
  );
  const division = divideWithRemainder(number, divisor);
  return { ...sieve, cells, outcome: { code, number, division } };
}

/** Crosses those of `numbers` that are highlighted. Returns `sieve` itself if none is. */
export function crossNumbers(sieve, numbers) {
  const remainingNumbers = listNumbersWithStatus(sieve, "highlighted");
  const crossedNumbers = new Set(numbers.filter((number) => remainingNumbers.includes(number)));
  if (crossedNumbers.size === 0) return sieve;

  const cells = sieve.cells.map((cell) =>
    crossedNumbers.has(cell.number) ? { ...cell, status: "crossed" } : cell,
  );
  const nextSieve = { ...sieve, cells, crossedCount: sieve.crossedCount + crossedNumbers.size };

  if (isSieveFinished(nextSieve)) {
    const finalCells = cells.map((cell) => (cell.status === "unmarked" ? markAsPrime(cell) : cell));
    return { ...nextSieve, cells: finalCells, activePrime: null, outcome: { code: "finished" } };
  }
  if (crossedNumbers.size === remainingNumbers.length) {
    const outcome = { code: "allMultiplesCrossed", number: sieve.activePrime };
    return { ...nextSieve, activePrime: null, outcome };
  }
  const number = [...crossedNumbers].at(-1);
  const division = divideWithRemainder(number, sieve.activePrime);
  return { ...nextSieve, outcome: { code: "crossed", number, division } };
}

export function crossHighlightedNumbers(sieve) {
  return crossNumbers(sieve, listNumbersWithStatus(sieve, "highlighted"));
}

export function crossRemainingMultiples(sieve) {
  return canCrossRemainingMultiples(sieve) ? crossHighlightedNumbers(sieve) : sieve;
}

/** Applies a tap on `number`. A tap on a crossed number or on a found prime is never an error. */
export function tapNumber(sieve, number) {
  const { status, prime } = sieve.cells[number - FIRST_NUMBER];

  if (status === "highlighted") return crossNumbers(sieve, [number]);
  if (status === "prime") return { ...sieve, outcome: { code: "alreadyFound", number } };
  if (status === "crossed") {
    const division = divideWithRemainder(number, prime);
    return { ...sieve, outcome: { code: "alreadyCrossed", number, division } };
  }
  if (sieve.activePrime !== null) {
    return rejectNumber(sieve, number, "notMultiple", sieve.activePrime);
  }
  if (isPrime(number)) return selectPrime(sieve, number);
  return rejectNumber(sieve, number, "notPrime", findSmallestPrimeFactor(number));
}
