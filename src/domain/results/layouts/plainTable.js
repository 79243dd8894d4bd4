import { ResultsFileError } from "../ResultsFileError";
import { isChoiceCell } from "../answerCells";
import { findLabelColumns, mapNumberedColumns, normalizeTitle, splitAtHeader } from "./header";
import { classifyRows, createRecords } from "./records";

const PREFIXED_QUESTION_TITLE = /^(?:q|question)[ ._-]{0,2}(?:n[°ºo] ?|#)?(\d{1,3})\.?$/i;
const BARE_QUESTION_TITLE = /^(\d{1,3})\.?$/;

function countPrefixedTitles(cells) {
  return cells.filter((cell) => PREFIXED_QUESTION_TITLE.test(cell)).length;
}

/** Returns the label columns of a header. A first column without a title can hold the labels. */
function findHeaderLabelColumns(cells) {
  const labelColumns = findLabelColumns(cells.map(normalizeTitle));
  const hasUntitledLabelColumn = cells[0] === "" && PREFIXED_QUESTION_TITLE.test(cells[1]);
  return labelColumns.length === 0 && hasUntitledLabelColumn ? [0] : labelColumns;
}

function isHeader(cells) {
  const hasQuestions =
    countPrefixedTitles(cells) > 0 || cells.some((cell) => /^0?1\.?$/.test(cell));
  return hasQuestions && findHeaderLabelColumns(cells).length > 0;
}

/** Returns `{ header, titles, bodyRows, columns }` for a header of numbered questions, or `null`. */
export function findQuestionTable(rows) {
  const table = splitAtHeader(rows, isHeader);
  if (!table) return null;

  const { cells } = table.header;
  const titlePattern =
    countPrefixedTitles(cells) > 0 ? PREFIXED_QUESTION_TITLE : BARE_QUESTION_TITLE;
  const columns = {
    questionColumns: mapNumberedColumns(table.header, titlePattern),
    labelColumns: findHeaderLabelColumns(cells),
  };
  return { ...table, columns };
}

/** Refuses a row that has a letter after the last question and extends beyond the header. */
function checkRowAlignment(rows, header, questionColumns) {
  const nextColumn = [...questionColumns.keys()].at(-1) + 1;
  const lastTitledColumn = header.cells.findLastIndex(Boolean);
  const shiftedRow = rows.find(
    ({ cells }) =>
      isChoiceCell(cells[nextColumn]) && cells.findLastIndex(Boolean) > lastTitledColumn,
  );
  if (shiftedRow) throw new ResultsFileError("misalignedRow", { rowNumber: shiftedRow.rowNumber });
}

/** Reads a table returned by `findQuestionTable`. `isKeyRow` is that of `classifyRows`. */
export function readQuestionTable({ header, bodyRows, columns }, isKeyRow) {
  const classifiedRows = classifyRows(bodyRows, columns.labelColumns, isKeyRow);
  checkRowAlignment(classifiedRows.pupilRows, header, columns.questionColumns);
  return createRecords(classifiedRows, columns);
}

export function readPlainTable(rows) {
  const table = findQuestionTable(rows);
  return table && readQuestionTable(table);
}

/** Refuses a header without a name column, which would otherwise pass for a title row. */
export function refuseUnnamedHeader(rows) {
  const header = rows.find(({ cells }) => countPrefixedTitles(cells) > 1);
  if (header) throw new ResultsFileError("missingNameColumn", { rowNumber: header.rowNumber });
  return null;
}
