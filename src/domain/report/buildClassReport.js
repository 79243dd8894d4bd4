import { isAbsent } from "../quiz/scoreAnswers";
import { TOPICS } from "../records/quizSession";
import { analyzeQuestion } from "./analyzeQuestion";

const MAX_PRIORITY_QUESTION_COUNT = 3;

function summarizeTopic(topic, scoredAnalyses, presentCount) {
  const topicAnalyses = scoredAnalyses.filter(({ question }) => question.topic === topic);
  const questionCount = topicAnalyses.length;
  const correctCount = topicAnalyses.reduce((sum, analysis) => sum + analysis.correctCount, 0);
  const successRatio = questionCount === 0 ? null : correctCount / (questionCount * presentCount);
  return { topic, questionCount, successRatio };
}

/** Returns the analyses with the lowest success. Equal ones stay in quiz order. */
function listPriorityAnalyses(scoredAnalyses) {
  return scoredAnalyses
    .filter(({ successRatio }) => successRatio < 1)
    .sort((a, b) => a.correctCount - b.correctCount || a.questionIndex - b.questionIndex)
    .slice(0, MAX_PRIORITY_QUESTION_COUNT);
}

/**
 * Computes a class's figures from the shown `questions` and its pupils' `results`. Absent pupils and
 * questions that nobody answered count in no figure.
 * - `analyses`, `priorityAnalyses`: results of `analyzeQuestion`.
 * - `topics`: `{ topic, questionCount, successRatio }`; the ratio is `null` without a question.
 * - `maxScores`: the number of scored questions, by topic and in `total`.
 */
export function buildClassReport(questions, results) {
  const presentResults = results.filter((result) => !isAbsent(result));
  const analyses = questions.map((question, questionIndex) =>
    analyzeQuestion(question, questionIndex, presentResults),
  );
  const scoredAnalyses = analyses.filter(({ successRatio }) => successRatio !== null);
  const topics = TOPICS.map((topic) =>
    summarizeTopic(topic, scoredAnalyses, presentResults.length),
  );

  return {
    presentCount: presentResults.length,
    analyses,
    priorityAnalyses: listPriorityAnalyses(scoredAnalyses),
    topics,
    maxScores: {
      ...Object.fromEntries(topics.map(({ topic, questionCount }) => [topic, questionCount])),
      total: scoredAnalyses.length,
    },
  };
}
