// Every layout reader takes the rows of a table. It returns `null` if they have another layout, and
// otherwise `{ questionColumns, keyRecord, pupilRecords }`. `questionColumns` maps column indexes to
// question indexes, the records come from `createRecord`, and `keyRecord` is optional.

import { normalizeTitle } from "./header";

const KEY_LABEL_PATTERN =
  /^(?:corriges?|correction|bonnes?reponses?|reponses?correctes?|answerkeys?|correctanswers?)$/;
const SUMMARY_LABEL_PATTERN =
  /^(?:moyennes?(?:(?:dela)?classe)?|(?:class)?averages?|totals?|totaux)$/;

/** Returns `{ rowNumber, label, cardNumber, answerCells }`. `answerCells` omits empty cells. */
export function createRecord({ rowNumber, cells }, { questionColumns, labelColumns, cardColumn }) {
  const answerCells = [];
  cells.forEach((value, columnIndex) => {
    if (value && questionColumns.has(columnIndex)) {
      answerCells.push({ value, columnIndex, questionIndex: questionColumns.get(columnIndex) });
    }
  });
  const label = labelColumns
    .map((column) => cells[column])
    .filter(Boolean)
    .join(" ");
  return { rowNumber, label, cardNumber: cells[cardColumn], answerCells };
}

/** The caption of a key or summary row is its label, or else its first non-empty cell. */
function getCaption({ cells }, labelColumns) {
  const labelText = labelColumns.map((column) => cells[column]).join("");
  return normalizeTitle(labelText || cells.find(Boolean));
}

function hasKeyLabel(row, labelColumns) {
  return KEY_LABEL_PATTERN.test(getCaption(row, labelColumns));
}

/**
 * Separates the key row from the pupil rows, and drops summary rows such as averages.
 * The key row is the first one labelled as such, or else the first that satisfies `isKeyRow`.
 */
export function classifyRows(rows, labelColumns, isKeyRow = () => false) {
  const keyRow = rows.find((row) => hasKeyLabel(row, labelColumns)) ?? rows.find(isKeyRow);
  const pupilRows = rows.filter((row) => {
    const caption = getCaption(row, labelColumns);
    return (
      row !== keyRow && !KEY_LABEL_PATTERN.test(caption) && !SUMMARY_LABEL_PATTERN.test(caption)
    );
  });
  return { keyRow, pupilRows };
}

/** Returns a reader's result for rows that all have the same `columns`. */
export function createRecords({ keyRow, pupilRows }, columns) {
  return {
    questionColumns: columns.questionColumns,
    keyRecord: keyRow && createRecord(keyRow, columns),
    pupilRecords: pupilRows.map((row) => createRecord(row, columns)),
  };
}
