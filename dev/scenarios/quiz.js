import { createClassResults, simulateClassAnswers } from "../../test/fixtures/createClassResults";
import { createSession } from "../../test/fixtures/createSession";

const LONG_CLASS_LABEL = "Terminale maths expertes, groupe du midi";

const importedSession = createSession({
  id: "imported",
  classLabel: "5e A",
  createdAt: "2027-01-05T09:00:00.000Z",
});

export const quizSessions = {
  collections: {
    quizSessions: [
      importedSession,
      createSession({ id: "longest", classLabel: LONG_CLASS_LABEL, questionCount: 30 }),
      createSession({
        id: "cut-short",
        classLabel: "6e C",
        topics: ["rules"],
        shownQuestionCount: 7,
      }),
      createSession({ id: "draft", classLabel: "4e D", status: "draft", shownQuestionCount: 0 }),
      createSession({ id: "running", status: "running", shownQuestionCount: 4 }),
    ],
    pupilResults: createClassResults(importedSession, simulateClassAnswers(importedSession, 26)),
  },
};

// Each session ends on the question that its id describes.
export const quizLongestQuestions = {
  collections: {
    quizSessions: Object.entries({
      prompt: "divisors-09",
      sentences: "vocabulary-37",
      lists: "divisors-23",
    }).map(([id, questionId]) =>
      createSession({
        id,
        classLabel: LONG_CLASS_LABEL,
        status: "running",
        questionIds: ["rules-01", "rules-02", "rules-03", "rules-04", questionId],
      }),
    ),
  },
};
