import { listShownQuestions } from "../../src/domain/quiz/questionBank";
import { ResultsFileError } from "../../src/domain/results/ResultsFileError";
import { createClassResults, simulateClassAnswers } from "../../test/fixtures/createClassResults";
import { createSession } from "../../test/fixtures/createSession";
import { createFileContent, writeResultsFile } from "../../test/fixtures/writeResultsFile";
import { SAMPLE_RESULTS_FILE } from "../sampleResultsFile";
import { failingWrites } from "./storage";

const SESSION = createSession();
const ANSWER_KEY = listShownQuestions(SESSION).map(({ correctIndex }) => correctIndex);
const LONG_LABEL =
  "Marie-Charlotte de La Tour d’Auvergne-Lauraguais, déléguée de la classe de 5e B";

function createScenario(text, pupilResults = []) {
  return {
    collections: { quizSessions: [SESSION], pupilResults },
    pickResultsFile: async () => text,
  };
}

/** Returns a file of `pupilCount` pupils, whose key differs at each index that `isChanged` accepts. */
function writeFileWithChangedKey(pupilCount, isChanged) {
  const answerKey = ANSWER_KEY.map((answer, index) =>
    isChanged(index) ? (answer + 1) % 4 : answer,
  );
  return writeResultsFile("qcmCam1", createFileContent(answerKey, pupilCount));
}

export const importSample = createScenario(
  writeResultsFile("qcmCam1", {
    answerKey: ANSWER_KEY,
    rows: createClassResults(SESSION, simulateClassAnswers(SESSION, 26)),
  }),
);

export const importFailingWrites = { ...importSample, ...failingWrites };

export const importUnknownFormat = createScenario("Penser aux autorisations de sortie.");

export const importInvalidAnswer = createScenario(SAMPLE_RESULTS_FILE.replace("3;D;;", "3;D;F;"));

export const importWorkbook = {
  ...importSample,
  pickResultsFile: () => Promise.reject(new ResultsFileError("notTextFile")),
};

export const importKeyMismatch = createScenario(
  writeFileWithChangedKey(26, (index) => index % 4 === 2),
);

export const importOtherQuiz = createScenario(writeFileWithChangedKey(26, () => true));

export const importDuplicates = createScenario(
  SAMPLE_RESULTS_FILE.replace("Élève 9;", `${LONG_LABEL};`),
  createClassResults(SESSION, simulateClassAnswers(SESSION, 12)).map((result, index) => ({
    ...result,
    pupilLabel: index === 8 ? LONG_LABEL : result.pupilLabel,
    correctedQuestionIndexes: [1, 6].includes(index) ? [0] : [],
  })),
);

export const importStorageFull = createScenario(
  SAMPLE_RESULTS_FILE,
  createClassResults(createSession({ id: "session-2" }), [["x".repeat(1799000), "A".repeat(15)]]),
);
