import { computeCollatzSequence, getParity } from "./sequence";

/**
 * An attempt at one guided question.
 * - `status` is "answering", "solved" or "revealed".
 * - `partIndex` is the number of parts answered.
 * - `error` is `{ code, answer, ...values }` if the latest answer is wrong, otherwise `null`.
 */
export const INITIAL_ATTEMPT = { status: "answering", partIndex: 0, error: null };

function diagnoseNextTerm({ term }, answer) {
  const parity = getParity(term);
  const isIncrementMissing = parity === "odd" && answer === 3 * term;
  return { code: isIncrementMissing ? "missingIncrement" : `${parity}Term`, term };
}

/** Returns the reason why `answer` is wrong, as `{ code, ...values }`. */
function diagnoseAnswer(part, answer) {
  switch (part.type) {
    case "nextTerm":
      return diagnoseNextTerm(part, answer);
    case "stepCount":
      return { code: answer === part.solutions[0] + 1 ? "termsCounted" : "wrongStepCount" };
    case "maxTerm":
      return { code: "wrongMaxTerm" };
    case "startValue":
      return { code: "wrongStartValue", count: computeCollatzSequence(answer).stepCount };
    case "doubledStepCount":
      return { code: answer === part.knownStepCount ? "firstStepOmitted" : "firstStepIgnored" };
    case "choice":
      return { code: "wrongChoice" };
  }
}

export function submitAnswer(question, attempt, answer) {
  const part = question.parts[attempt.partIndex];
  if (!part.solutions.includes(answer)) {
    return { ...attempt, error: { ...diagnoseAnswer(part, answer), answer } };
  }
  const partIndex = attempt.partIndex + 1;
  const status = partIndex === question.parts.length ? "solved" : "answering";
  return { status, partIndex, error: null };
}

export function revealSolution(question) {
  return { status: "revealed", partIndex: question.parts.length, error: null };
}
