import Papa from "papaparse";

const DELIMITERS = ["\t", ";", ","];

function normalizeCell(cell) {
  return cell.length > 1 ? cell.replace(/\s+/g, " ").trim() : cell.trim();
}

function readTable(text, delimiter) {
  // Papa Parse treats a quote as literal text unless it is the first character of its cell.
  const spacesBeforeQuote = new RegExp(`(^|${delimiter}) +"`, "gm");
  const { data, errors } = Papa.parse(text.replace(spacesBeforeQuote, '$1"'), {
    delimiter,
    newline: "\n",
  });

  const rows = [];
  data.forEach((rawCells, rowIndex) => {
    const cells = rawCells.map(normalizeCell);
    if (cells.some(Boolean)) rows.push({ rowNumber: rowIndex + 1, cells });
  });
  const quoteError = errors.find(({ type }) => type === "Quotes");
  return { rows, quoteErrorRowNumber: quoteError ? quoteError.row + 1 : null };
}

/**
 * Reads `text` once per delimiter that it contains, most frequent delimiter first, because Papa
 * Parse's own detection fails on title rows. Each table is `{ rows, quoteErrorRowNumber }`.
 * `rows` omits empty rows; each is `{ rowNumber, cells }`, numbered as in a spreadsheet.
 */
export function readTables(text) {
  const normalizedText = text.normalize("NFC").replace(/\r\n?/g, "\n");
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    occurrenceCount: normalizedText.split(delimiter).length - 1,
  }))
    .filter(({ occurrenceCount }) => occurrenceCount > 0)
    .sort((a, b) => b.occurrenceCount - a.occurrenceCount)
    .map(({ delimiter }) => readTable(normalizedText, delimiter));
}
