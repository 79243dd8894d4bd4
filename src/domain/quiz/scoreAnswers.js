/**
 * Counts the correct `answers` to `questions` (each `{ topic, correctIndex }`, in quiz order).
 * `scoreByTopic` has an entry for each topic of `questions`.
 */
export function scoreAnswers(answers, questions) {
  const scoreByTopic = {};
  let total = 0;
  questions.forEach(({ topic, correctIndex }, index) => {
    const points = answers[index] === correctIndex ? 1 : 0;
    scoreByTopic[topic] = (scoreByTopic[topic] ?? 0) + points;
    total += points;
  });
  return { scoreByTopic, total };
}

export function isAbsent({ answers }) {
  return answers.every((answer) => answer === null);
}
