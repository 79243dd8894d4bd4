import { CHOICE_LETTERS, listShownQuestions } from "../../src/domain/quiz/questionBank";
import { createClassResults, simulateClassAnswers } from "../../test/fixtures/createClassResults";
import { createSession } from "../../test/fixtures/createSession";

function createScenario(sessionFields, listAnswers = () => []) {
  const session = createSession(sessionFields);
  const pupilResults = createClassResults(session, listAnswers(session));
  return { collections: { quizSessions: [session], pupilResults } };
}

export const reportBeforeImport = createScenario({});

export const reportFullClass = createScenario({}, (session) =>
  simulateClassAnswers(session, 35).with(4, ["Élève 5", "-".repeat(15)]),
);

export const reportAllCorrect = createScenario({ questionCount: 6 }, (session) => {
  const answerKey = listShownQuestions(session)
    .map(({ correctIndex }) => CHOICE_LETTERS[correctIndex])
    .join("");
  return [1, 2, 3].map((number) => [`Élève ${number}`, answerKey]);
});

/** 500 pupils, 30 questions on two topics, long labels, and a first question that nobody answered. */
export const reportLargest = createScenario(
  {
    questionCount: 30,
    topics: ["vocabulary", "divisors"],
    classLabel: "Cinquièmes A à P, évaluation de rentrée",
  },
  (session) =>
    simulateClassAnswers(session, 500).map(([label, letters], index) => [
      index === 1 ? `${label} au nom particulièrement long, qui dépasse sa colonne` : label,
      `-${letters.slice(1)}`,
    ]),
);
