/** `answers` is `[{ isCorrect }]`. */
export function countCorrectAnswers(answers) {
  return answers.filter(({ isCorrect }) => isCorrect).length;
}

/**
 * Splits `answers` (`[{ number, isCorrect }]`) for an end screen. Each number appears once: in
 * `wrongAnswers` if it was ever answered wrongly, and otherwise in `correctNumbers`.
 */
export function summarizeAnswers(answers) {
  const wrongAnswersByNumber = new Map(
    answers.filter(({ isCorrect }) => !isCorrect).map((answer) => [answer.number, answer]),
  );
  const numbers = [...new Set(answers.map(({ number }) => number))];
  return {
    wrongAnswers: [...wrongAnswersByNumber.values()],
    correctNumbers: numbers.filter((number) => !wrongAnswersByNumber.has(number)),
  };
}
