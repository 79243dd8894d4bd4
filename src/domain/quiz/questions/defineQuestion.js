export const CHOICE_LETTERS = ["A", "B", "C", "D"];

/** Returns a phrase: the text `key` of the questions namespace, to be filled with `values`. */
export function createPhrase(key, values = {}) {
  return { key, values };
}

export function createDistractor(choice, misconception = null) {
  return { choice, misconception };
}

/**
 * Returns a question whose `answer` is inserted among its three `distractors` at `correctLetter`.
 * `kind` names its prompt and explanation, which are filled with `values`. A value or a choice is a
 * number, an array of numbers or a phrase. The explanation can quote `rule`: `{ n, divisor }`.
 */
export function defineQuestion(id, correctLetter, { answer, distractors, ...content }) {
  const correctIndex = CHOICE_LETTERS.indexOf(correctLetter);
  const options = [...distractors];
  options.splice(correctIndex, 0, { choice: answer, misconception: null });

  return {
    id,
    ...content,
    correctIndex,
    choices: options.map(({ choice }) => choice),
    misconceptions: options.map(({ misconception }) => misconception),
  };
}
