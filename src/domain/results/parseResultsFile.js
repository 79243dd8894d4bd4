import { ResultsFileError } from "./ResultsFileError";
import { parseAnswerCell } from "./answerCells";
import { readHeaderlessTable } from "./layouts/headerlessTable";
import { readPlainTable, refuseUnnamedHeader } from "./layouts/plainTable";
import { readPlickers } from "./layouts/plickers";
import { readQcmCam1 } from "./layouts/qcmCam1";
import { readQcmCam2 } from "./layouts/qcmCam2";
import { readZipGrade } from "./layouts/zipGrade";
import { MAX_FILE_BYTE_COUNT, MAX_PUPIL_COUNT } from "./limits";
import { isValidLabel, listDistinctLabels } from "./pupilLabels";
import { readTables } from "./readTables";

// From the most specific layout to the least. layouts/records.js describes what a reader returns.
const LAYOUT_READERS = [
  readPlickers,
  readZipGrade,
  readQcmCam1,
  readQcmCam2,
  readPlainTable,
  refuseUnnamedHeader,
  readHeaderlessTable,
];

function readRecords(text) {
  const tables = readTables(text);
  for (const readLayout of LAYOUT_READERS) {
    for (const { rows, quoteErrorRowNumber } of tables) {
      const records = readLayout(rows);
      if (!records) continue;
      // An unbalanced quote merges the following rows into one cell.
      if (quoteErrorRowNumber === null) return records;
      throw new ResultsFileError("unbalancedQuotes", { rowNumber: quoteErrorRowNumber });
    }
  }
  throw new ResultsFileError("unknownFormat");
}

function checkQuestionColumns(questionColumns, shownQuestionCount) {
  if (questionColumns.size < shownQuestionCount) {
    throw new ResultsFileError("questionCountMismatch", {
      fileQuestionCount: questionColumns.size,
      quizQuestionCount: shownQuestionCount,
    });
  }
  const questionIndexes = new Set(questionColumns.values());
  for (let questionIndex = 0; questionIndex < shownQuestionCount; questionIndex += 1) {
    if (!questionIndexes.has(questionIndex)) {
      throw new ResultsFileError("missingQuestion", { questionNumber: questionIndex + 1 });
    }
  }
}

/** Returns the record's choice indexes by question index, with holes where it has no answer. */
function parseAnswers({ rowNumber, answerCells }) {
  const answers = [];
  for (const { value, columnIndex, questionIndex } of answerCells) {
    const answer = parseAnswerCell(value);
    if (answer === undefined) {
      throw new ResultsFileError("invalidAnswer", {
        rowNumber,
        columnNumber: columnIndex + 1,
        questionNumber: questionIndex + 1,
        value,
      });
    }
    if (answer !== null) answers[questionIndex] = answer;
  }
  return answers;
}

function checkPupilRecords(pupilRecords) {
  if (pupilRecords.length === 0) throw new ResultsFileError("noPupilRows");
  if (pupilRecords.length > MAX_PUPIL_COUNT) {
    throw new ResultsFileError("tooManyRows", {
      pupilCount: pupilRecords.length,
      maxPupilCount: MAX_PUPIL_COUNT,
    });
  }
  const unlabelledRecord = pupilRecords.find(({ label }) => !isValidLabel(label));
  if (unlabelledRecord) {
    throw new ResultsFileError("missingPupilLabel", { rowNumber: unlabelledRecord.rowNumber });
  }
}

/**
 * Reads the text of a results file in any supported layout, or throws a `ResultsFileError`.
 * Returns `{ answerKey, rows: [{ pupilLabel, answers }] }`. `answerKey` and `answers` hold a choice
 * index or `null` for each shown question; `answerKey` is `null` if the file has no key.
 */
export function parseResultsFile(
  text,
  shownQuestionCount,
  totalQuestionCount = shownQuestionCount,
) {
  if (text.length > MAX_FILE_BYTE_COUNT) throw new ResultsFileError("fileTooLarge");

  const { questionColumns, keyRecord, pupilRecords: allRecords } = readRecords(text);
  // An unused card or a prefilled row number has neither a label nor an answer.
  const pupilRecords = allRecords.filter(
    ({ label, answerCells }) => label || answerCells.length > 0,
  );
  checkPupilRecords(pupilRecords);
  checkQuestionColumns(questionColumns, shownQuestionCount);

  const answerLists = pupilRecords.map(parseAnswers);
  const answeredQuestionCount = Math.max(...answerLists.map(({ length }) => length));
  if (answeredQuestionCount > totalQuestionCount) {
    throw new ResultsFileError("questionCountMismatch", {
      fileQuestionCount: answeredQuestionCount,
      quizQuestionCount: totalQuestionCount,
    });
  }

  const cutToShownQuestions = (answers) =>
    Array.from({ length: shownQuestionCount }, (_, index) => answers[index] ?? null);
  const answerKey = cutToShownQuestions(keyRecord ? parseAnswers(keyRecord) : []);
  return {
    answerKey: answerKey.some((answer) => answer !== null) ? answerKey : null,
    rows: listDistinctLabels(pupilRecords).map((pupilLabel, index) => ({
      pupilLabel,
      answers: cutToShownQuestions(answerLists[index]),
    })),
  };
}
