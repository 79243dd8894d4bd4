import { isChoiceCell, isMarkedCell } from "../answerCells";
import { listColumnRange, mapOrderedColumns } from "./header";
import { classifyRows, createRecords } from "./records";

// A title row holds a title, or a field name and its value. A fuller row is an unknown header.
const MAX_TITLE_CELL_COUNT = 2;

function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

/**
 * An absent pupil's row is a label and empty cells, as is a padded title. It counts as a pupil when
 * it has the width of the next row and no empty row separates them.
 */
function isAbsentPupilAbove(row, nextRow) {
  return (
    countFilledCells(row) === 1 &&
    row.cells.length === nextRow.cells.length &&
    row.rowNumber + 1 === nextRow.rowNumber
  );
}

/** Reads rows that hold a label, then one cell per question. */
export function readHeaderlessTable(rows) {
  let startIndex = rows.findIndex(({ cells }) => cells.slice(1).some(isMarkedCell));
  if (startIndex === -1) return null;
  while (startIndex > 0 && isAbsentPupilAbove(rows[startIndex - 1], rows[startIndex])) {
    startIndex -= 1;
  }
  const titleRows = rows.slice(0, startIndex);
  if (titleRows.some((row) => countFilledCells(row) > MAX_TITLE_CELL_COUNT)) return null;

  const bodyRows = rows.slice(startIndex);
  const labelColumn = bodyRows.reduce(
    (column, { cells }) => Math.min(column, cells.findIndex(Boolean)),
    Infinity,
  );
  const hasLabels = bodyRows.some(({ cells }) => !isChoiceCell(cells[labelColumn]));
  if (!hasLabels) return null;

  const columnCount = bodyRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const questionColumns = mapOrderedColumns(listColumnRange(labelColumn + 1, columnCount));
  const labelColumns = [labelColumn];
  return createRecords(classifyRows(bodyRows, labelColumns), { questionColumns, labelColumns });
}
