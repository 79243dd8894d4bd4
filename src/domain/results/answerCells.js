const CHOICE_PATTERN = /^[a-d]$/i;
const NO_ANSWER_PATTERN = /^(?:[-–—]|abs|e)$/i;
const LETTER_SEPARATORS = /[ ,;/+|]/g;
const MULTIPLE_LETTERS_PATTERN = /^[a-e]{2,5}$/i;

/** Returns whether `cell` is one letter from A to D. */
export function isChoiceCell(cell = "") {
  return CHOICE_PATTERN.test(cell);
}

/** Returns whether `cell` is a single choice, or an explicit mark for no answer. */
export function isMarkedCell(cell) {
  return isChoiceCell(cell) || NO_ANSWER_PATTERN.test(cell);
}

/** Returns the choice index of a non-empty `cell`, `null` for no answer, `undefined` if invalid. */
export function parseAnswerCell(cell) {
  if (isChoiceCell(cell)) return "ABCD".indexOf(cell.toUpperCase());
  const isUnanswered =
    NO_ANSWER_PATTERN.test(cell) ||
    MULTIPLE_LETTERS_PATTERN.test(cell.replace(LETTER_SEPARATORS, ""));
  return isUnanswered ? null : undefined;
}
