import { ResultsFileError } from "../ResultsFileError";
import { isChoiceCell } from "../answerCells";
import { findLabelColumns, mapNumberedColumns, normalizeTitle, splitAtHeader } from "./header";
import { classifyRows, createRecords } from "./records";

const PREFIXED_QUESTION_TITLE = /^(?:q|question)[ ._-]{0,2}(?:n[°ºo] ?|#)?(\d{1,3})\.?$/i;
const BARE_QUESTION_TITLE = /^(\d{1,3})\.?$/;

function countPrefixedTitles(cells) {
  return cells.filter((cell) => PREFIXED_QUESTION_TITLE.test(cell)).length;
}

function isHeader(cells) {
  const prefixedTitleCount = countPrefixedTitles(cells);
  if (prefixedTitleCount > 1) return true;
  const hasFirstQuestion = prefixedTitleCount === 1 || cells.some((cell) => /^0?1\.?$/.test(cell));
  return hasFirstQuestion && findLabelColumns(cells.map(normalizeTitle)).length > 0;
}

/** Returns `{ header, titles, bodyRows, columns }` for a header of numbered questions, or `null`. */
export function findQuestionTable(rows) {
  const table = splitAtHeader(rows, isHeader);
  if (!table) return null;

  const { header, titles } = table;
  const titlePattern =
    countPrefixedTitles(header.cells) > 0 ? PREFIXED_QUESTION_TITLE : BARE_QUESTION_TITLE;
  const questionColumns = mapNumberedColumns(header, titlePattern);
  const labelColumns = findLabelColumns(titles);
  if (labelColumns.length === 0) {
    const hasUntitledFirstColumn = header.cells[0] === "" && questionColumns.has(1);
    if (!hasUntitledFirstColumn) {
      throw new ResultsFileError("missingNameColumn", { rowNumber: header.rowNumber });
    }
    labelColumns.push(0);
  }
  return { ...table, columns: { questionColumns, labelColumns } };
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
