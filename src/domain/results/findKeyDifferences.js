/**
 * Compares a file's `answerKey`, which may be `null` or incomplete, with the quiz's `questions`.
 * Returns `{ questionIndex, fileChoiceIndex, correctIndex }` for each letter that differs.
 */
export function findKeyDifferences(answerKey, questions) {
  return questions.flatMap(({ correctIndex }, questionIndex) => {
    const fileChoiceIndex = answerKey?.[questionIndex] ?? correctIndex;
    return fileChoiceIndex === correctIndex ? [] : { questionIndex, fileChoiceIndex, correctIndex };
  });
}
