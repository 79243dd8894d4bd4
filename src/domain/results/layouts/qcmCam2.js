import { findQuestionTable, readQuestionTable } from "./plainTable";

const KEY_ROW_SCORE = "--";

/** A plain table whose key row has a translated label, and is identified by its score. */
export function readQcmCam2(rows) {
  const table = findQuestionTable(rows);
  if (!table?.titles.includes("participant") || !table.titles.includes("scores")) return null;

  const scoreColumn = table.titles.indexOf("scores");
  return readQuestionTable(table, ({ cells }) => cells[scoreColumn] === KEY_ROW_SCORE);
}
