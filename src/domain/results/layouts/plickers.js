import { isChoiceCell } from "../answerCells";
import {
  findLabelColumns,
  listColumnRange,
  mapOrderedColumns,
  normalizeTitle,
  splitAtHeader,
} from "./header";
import { classifyRows, createRecords } from "./records";

const CARD_TITLES = ["card", "cardnumber"];

function isHeader(cells) {
  return (
    CARD_TITLES.includes(normalizeTitle(cells.find(Boolean))) &&
    cells.map(normalizeTitle).includes("answered")
  );
}

export function readPlickers(rows) {
  const table = splitAtHeader(rows, isHeader);
  if (!table) return null;

  const { header, titles, bodyRows } = table;
  const cardColumn = header.cells.findIndex(Boolean);
  const firstQuestionColumn = titles.indexOf("answered") + 1;
  // A question that is only a picture has no title, so the rows also determine the width.
  const columnCount = [header, ...bodyRows].reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const questionColumns = mapOrderedColumns(listColumnRange(firstQuestionColumn, columnCount));
  const labelColumns = findLabelColumns(titles.slice(0, firstQuestionColumn));

  const hasCardNumber = ({ cells }) => Number(cells[cardColumn]?.replace(",", ".")) > 0;
  const hasAnswers = ({ cells }) => cells.slice(firstQuestionColumn).some(isChoiceCell);
  // The other rows hold set names, links and percentages.
  const answerRows = bodyRows.filter((row) => hasCardNumber(row) || hasAnswers(row));
  // An unnumbered row with a label is a pupil added in a spreadsheet, unless it is the first row.
  const isKeyRow = (row, rowIndex) =>
    !hasCardNumber(row) && (rowIndex === 0 || !labelColumns.some((column) => row.cells[column]));

  const columns = { questionColumns, labelColumns, cardColumn };
  return createRecords(classifyRows(answerRows, labelColumns, isKeyRow), columns);
}
