import { ResultsFileError } from "../ResultsFileError";
import { listColumnRange, mapOrderedColumns } from "./header";
import { findQuestionTable } from "./plainTable";
import { classifyRows, createRecord } from "./records";

/** Returns the index of the row's score: its first cell with a digit from `scoreColumn` on, or -1. */
function findScoreColumn({ cells }, scoreColumn) {
  return cells.findIndex((cell, index) => index >= scoreColumn && /\d/.test(cell));
}

/** Returns the number of cells by which the pupils' scores follow the header's `scoreColumn`. */
function countSurplusCells(pupilRows, scoreColumn) {
  const surplusCounts = pupilRows.map((row) =>
    Math.max(0, findScoreColumn(row, scoreColumn) - scoreColumn),
  );
  const rowIndex = surplusCounts.findIndex((count) => count !== surplusCounts[0]);
  if (rowIndex !== -1) {
    throw new ResultsFileError("misalignedRow", { rowNumber: pupilRows[rowIndex].rowNumber });
  }
  return surplusCounts[0] ?? 0;
}

/** Returns the maximal runs of consecutive `columnIndexes` that are empty for every pupil. */
function listEmptyRuns(pupilRows, columnIndexes) {
  const runs = [[]];
  for (const columnIndex of columnIndexes) {
    if (pupilRows.some(({ cells }) => cells[columnIndex])) runs.push([]);
    else runs.at(-1).push(columnIndex);
  }
  return runs;
}

/**
 * QCMCam 1 writes two empty cells in each pupil row for a question that was never displayed.
 * Returns `columnIndexes` without `surplusCount` of them, taking at most half of each empty run.
 */
function removeSurplusColumns(pupilRows, columnIndexes, surplusCount) {
  const removableRuns = listEmptyRuns(pupilRows, columnIndexes)
    .map((run) => run.slice(0, Math.floor(run.length / 2)))
    .filter((run) => run.length > 0);
  const removableColumns = removableRuns.flat();
  const hasOneDistribution =
    surplusCount === removableColumns.length ||
    (surplusCount < removableColumns.length && removableRuns.length === 1);
  if (!hasOneDistribution) throw new ResultsFileError("ambiguousColumns", { surplusCount });

  const surplusColumns = new Set(removableColumns.slice(0, surplusCount));
  return columnIndexes.filter((columnIndex) => !surplusColumns.has(columnIndex));
}

/** Returns the `questionColumns` of the pupil rows, given those of the header. */
function mapPupilColumns(pupilRows, questionColumns, scoreColumn) {
  const [firstColumn] = questionColumns.keys();
  // A row added in a spreadsheet for an absent pupil has no score, and fits any alignment.
  const filledRows = pupilRows.filter(({ cells }) => cells.findLastIndex(Boolean) >= firstColumn);
  const surplusCount = countSurplusCells(filledRows, scoreColumn);
  if (surplusCount === 0) return questionColumns;

  const isExportOrder = [...questionColumns].every(
    ([columnIndex, questionIndex]) =>
      columnIndex === scoreColumn - questionColumns.size + questionIndex,
  );
  if (!isExportOrder) throw new ResultsFileError("ambiguousColumns", { surplusCount });

  const columnIndexes = listColumnRange(firstColumn, scoreColumn + surplusCount);
  return mapOrderedColumns(removeSurplusColumns(filledRows, columnIndexes, surplusCount));
}

export function readQcmCam1(rows) {
  const table = findQuestionTable(rows);
  if (!table?.titles.includes("id") || !table.titles.includes("score")) return null;

  const { titles, bodyRows } = table;
  const columns = { ...table.columns, cardColumn: titles.indexOf("id") };
  const scoreColumn = titles.indexOf("score");
  const hasScore = (row) => findScoreColumn(row, scoreColumn) !== -1;
  // A table typed by a teacher can have the same header. An export has a score for each pupil.
  const isScoreLast = [...columns.questionColumns.keys()].every((column) => column < scoreColumn);
  if (!isScoreLast || (bodyRows.length > 1 && !bodyRows.some(hasScore))) return null;

  const isKeyRow = (row, rowIndex) =>
    rowIndex === 0 && !row.cells[columns.cardColumn] && !hasScore(row);
  const { keyRow, pupilRows } = classifyRows(bodyRows, columns.labelColumns, isKeyRow);
  const questionColumns = mapPupilColumns(pupilRows, columns.questionColumns, scoreColumn);
  return {
    questionColumns,
    keyRecord: keyRow && createRecord(keyRow, columns),
    pupilRecords: pupilRows.map((row) => createRecord(row, { ...columns, questionColumns })),
  };
}
