import Papa from "papaparse";

import { ResultsFileError } from "./ResultsFileError";

const DELIMITERS = ["\t", ";", ","];
// Control characters other than tab and line feed, and the zero-width space.
const INVISIBLE_CHARACTERS = /(?![\t\n])\p{Cc}|\u200B/gu;
// Unicode normalisation is quadratic in a run of combining marks.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;
// Papa Parse slices the rest of the line at each misplaced quote, which is quadratic in a line such
// as minified JSON. A fully quoted ZipGrade row of 100 questions has under 1,000 quotes.
const MAX_LINE_QUOTE_COUNT = 4000;

function countOccurrences(text, character) {
  return text.split(character).length - 1;
}

function hasExcessQuotes(line) {
  return line.length > MAX_LINE_QUOTE_COUNT && countOccurrences(line, '"') > MAX_LINE_QUOTE_COUNT;
}

function normalizeText(text) {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(EXCESS_COMBINING_MARKS, "$1")
    .normalize("NFC");
}

function normalizeCell(cell) {
  return cell.replace(/\s+/g, " ").trim();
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
  const normalizedText = normalizeText(text);
  if (normalizedText.split("\n").some(hasExcessQuotes)) throw new ResultsFileError("unknownFormat");

  return DELIMITERS.map((delimiter) => ({
    delimiter,
    occurrenceCount: countOccurrences(normalizedText, delimiter),
  }))
    .filter(({ occurrenceCount }) => occurrenceCount > 0)
    .sort((a, b) => b.occurrenceCount - a.occurrenceCount)
    .map(({ delimiter }) => readTable(normalizedText, delimiter));
}
