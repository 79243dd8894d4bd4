import { createRandom } from "../random";
import { CHOICE_LETTERS, QUESTIONS } from "./questionBank";

/** Returns the topic of each question of a quiz, cycling through `topics`. */
export function listQuestionTopics({ topics, questionCount }) {
  return Array.from({ length: questionCount }, (_, index) => topics[index % topics.length]);
}

/**
 * Draws `questionCount` distinct questions, cycling through `topics`. The letters' counts in the
 * answer key differ by at most 1, and each draw prefers the least used kind of question.
 */
export function drawQuestionIds({ topics, questionCount, seed }) {
  const { shuffleItems } = createRandom(seed);
  const choiceIndexes = shuffleItems([...CHOICE_LETTERS.keys()]);
  const answerKey = shuffleItems(
    Array.from(
      { length: questionCount },
      (_, index) => choiceIndexes[index % choiceIndexes.length],
    ),
  );
  const remainingQuestions = new Set(shuffleItems(QUESTIONS));
  const countByKind = {};
  const getKindCount = ({ kind }) => countByKind[kind] ?? 0;

  return listQuestionTopics({ topics, questionCount }).map((topic, index) => {
    const correctIndex = answerKey[index];
    const question = [...remainingQuestions]
      .filter((candidate) => candidate.topic === topic && candidate.correctIndex === correctIndex)
      .reduce((best, candidate) =>
        getKindCount(candidate) < getKindCount(best) ? candidate : best,
      );
    remainingQuestions.delete(question);
    countByKind[question.kind] = getKindCount(question) + 1;
    return question.id;
  });
}
