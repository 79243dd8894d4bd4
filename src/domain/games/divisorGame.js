import { RULE_DIVISORS } from "../arithmetic/divisibilityRules";
import { createRandom } from "../random";

export const DIVISOR_GAME_MODES = ["tables", "rules"];
export const QUESTION_COUNT = 10;

const TABLE_FACTORS = [2, 3, 4, 5, 6, 7, 8, 9, 10];
const TABLE_PRODUCTS = [...new Set(TABLE_FACTORS.flatMap((a) => TABLE_FACTORS.map((b) => a * b)))];

export const CANDIDATES_BY_MODE = { tables: TABLE_FACTORS, rules: RULE_DIVISORS };

/**
 * A round of the rules mode has one multiple of each entry. Every rule therefore applies at least
 * once, and only the two multiples of 1 can have no divisor among the candidates.
 */
const REQUIRED_DIVISORS = [1, 1, 2, 3, 3, 4, 5, 9, 9, 10];

function drawMultiple(random, divisor) {
  const digitCount = random.drawInteger(3, 5);
  const minQuotient = Math.ceil(10 ** (digitCount - 1) / divisor);
  const maxQuotient = Math.floor((10 ** digitCount - 1) / divisor);
  return divisor * random.drawInteger(minQuotient, maxQuotient);
}

function drawRulesNumbers(random) {
  const divisors = random.shuffleItems(REQUIRED_DIVISORS);
  const numbers = new Set();
  while (numbers.size < QUESTION_COUNT) numbers.add(drawMultiple(random, divisors[numbers.size]));
  return [...numbers];
}

/** Returns the 10 distinct numbers of a round. */
export function generateDivisorGameNumbers({ mode, seed }) {
  const random = createRandom(seed);
  return mode === "tables"
    ? random.shuffleItems(TABLE_PRODUCTS).slice(0, QUESTION_COUNT)
    : drawRulesNumbers(random);
}

/**
 * Compares the candidates in `selection` with the divisors of `number`.
 * `mistakes` is `[{ candidate, kind }]`, where `kind` is "missed" or "wrong".
 */
export function checkSelection(number, candidates, selection) {
  const divisors = candidates.filter((candidate) => number % candidate === 0);
  const mistakes = candidates
    .filter((candidate) => divisors.includes(candidate) !== selection.includes(candidate))
    .map((candidate) => ({ candidate, kind: divisors.includes(candidate) ? "missed" : "wrong" }));
  return { number, divisors, mistakes, isCorrect: mistakes.length === 0 };
}

/**
 * `status` is "selecting", "checked" or "over". `selection` is `null` until the player chooses, and
 * `[]` when the player states that no candidate divides the number.
 */
export function createDivisorGame({ mode, seed }) {
  return {
    numbers: generateDivisorGameNumbers({ mode, seed }),
    candidates: CANDIDATES_BY_MODE[mode],
    status: "selecting",
    questionIndex: 0,
    selection: null,
    answers: [],
  };
}

function toggleCandidate(selection, candidate) {
  if (!selection?.includes(candidate)) return [...(selection ?? []), candidate];
  return selection.length === 1 ? null : selection.filter((other) => other !== candidate);
}

/** Returns `game` after `event`. An event that does not apply to `game.status` changes nothing. */
export function reduceDivisorGame(game, event) {
  const { numbers, candidates, status, questionIndex, selection, answers } = game;

  switch (event.type) {
    case "candidateToggled":
      if (status !== "selecting") return game;
      return { ...game, selection: toggleCandidate(selection, event.candidate) };
    case "noneToggled":
      if (status !== "selecting") return game;
      return { ...game, selection: selection?.length === 0 ? null : [] };
    case "validated": {
      if (status !== "selecting" || selection === null) return game;
      const answer = checkSelection(numbers[questionIndex], candidates, selection);
      return { ...game, status: "checked", answers: [...answers, answer] };
    }
    case "advanced":
      if (status !== "checked") return game;
      if (answers.length === numbers.length) return { ...game, status: "over" };
      return { ...game, status: "selecting", questionIndex: questionIndex + 1, selection: null };
  }
}

/** Returns "idle" or "selected" before validation; then "idle", "correct", "missed" or "wrong". */
export function getCandidateState({ status, selection, answers }, candidate) {
  const isSelected = selection?.includes(candidate);
  if (status === "selecting") return isSelected ? "selected" : "idle";

  const mistake = answers.at(-1).mistakes.find((entry) => entry.candidate === candidate);
  return mistake?.kind ?? (isSelected ? "correct" : "idle");
}

/** Returns the state of the "None" choice, with the values of `getCandidateState`. */
export function getNoneState({ status, selection, answers }) {
  const isSelected = selection?.length === 0;
  if (status === "selecting") return isSelected ? "selected" : "idle";

  const hasDivisor = answers.at(-1).divisors.length > 0;
  if (hasDivisor) return isSelected ? "wrong" : "idle";
  return isSelected ? "correct" : "missed";
}
