/** Among equally frequent wrong choices, prefers the first one that has a misconception. */
function findTopWrongChoice({ correctIndex, misconceptions }, choiceCounts) {
  const wrongChoices = choiceCounts
    .map((pupilCount, choiceIndex) => ({
      choiceIndex,
      pupilCount,
      misconception: misconceptions[choiceIndex],
    }))
    .filter(({ choiceIndex, pupilCount }) => choiceIndex !== correctIndex && pupilCount > 0);
  const maxCount = Math.max(...wrongChoices.map(({ pupilCount }) => pupilCount));
  const topChoices = wrongChoices.filter(({ pupilCount }) => pupilCount === maxCount);
  return topChoices.find(({ misconception }) => misconception !== null) ?? topChoices[0] ?? null;
}

/**
 * Counts the answers of `presentResults` to the question at `questionIndex`. `successRatio` is `null`
 * if nobody answered. `topWrongChoice` is `{ choiceIndex, pupilCount, misconception }`, or `null`.
 */
export function analyzeQuestion(question, questionIndex, presentResults) {
  const choiceCounts = [0, 0, 0, 0];
  let unansweredCount = 0;
  for (const { answers } of presentResults) {
    const answer = answers[questionIndex] ?? null;
    if (answer === null) unansweredCount += 1;
    else choiceCounts[answer] += 1;
  }
  const presentCount = presentResults.length;
  const correctCount = choiceCounts[question.correctIndex];

  return {
    question,
    questionIndex,
    presentCount,
    choiceCounts,
    unansweredCount,
    correctCount,
    successRatio: unansweredCount === presentCount ? null : correctCount / presentCount,
    topWrongChoice: findTopWrongChoice(question, choiceCounts),
  };
}
