import { ResultsFileError } from "../ResultsFileError";
import { findLabelColumns, mapNumberedColumns, splitAtHeader } from "./header";
import { classifyRows, createRecord, createRecords } from "./records";

const ANSWER_TITLE = /^stu ?(\d{1,3})$/i;
const KEY_TITLE = /^(?:pri ?)?key ?(\d{1,3})$/i;

/** Each row repeats its key. Rows with different keys answered different versions of the quiz. */
function findKeyRecord(pupilRows, keyColumns) {
  const keyRecords = pupilRows
    .map((row) => createRecord(row, { questionColumns: keyColumns, labelColumns: [] }))
    .filter(({ answerCells }) => answerCells.length > 0);
  const keys = keyRecords.map(({ answerCells }) =>
    answerCells.map(({ value }) => value.toUpperCase()).join(),
  );
  const recordIndex = keys.findIndex((key) => key !== keys[0]);
  if (recordIndex !== -1) {
    const { rowNumber } = keyRecords[recordIndex];
    throw new ResultsFileError("multipleAnswerKeys", { rowNumber });
  }
  return keyRecords[0];
}

export function readZipGrade(rows) {
  const table = splitAtHeader(rows, (cells) => cells.some((cell) => ANSWER_TITLE.test(cell)));
  const labelColumns = table ? findLabelColumns(table.titles) : [];
  if (labelColumns.length === 0) return null;

  const { header, titles, bodyRows } = table;
  const { pupilRows } = classifyRows(bodyRows, labelColumns);
  const columns = {
    questionColumns: mapNumberedColumns(header, ANSWER_TITLE),
    labelColumns,
    cardColumn: titles.indexOf("studentid"),
  };
  return {
    ...createRecords({ pupilRows }, columns),
    keyRecord: findKeyRecord(pupilRows, mapNumberedColumns(header, KEY_TITLE)),
  };
}
