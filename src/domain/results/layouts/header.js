import { ResultsFileError } from "../ResultsFileError";

// Each list holds results of `normalizeTitle`, in order of preference.
const FIRST_NAME_TITLES = ["prenom", "prenoms", "firstname", "givenname", "forename"];
const LAST_NAME_TITLES = ["nomdefamille", "lastname", "surname", "familyname"];
const NAME_TITLES = [
  ...["nom", "noms", "name", "names", "nomprenom", "prenomnom", "nometprenom", "prenometnom"],
  ...["nomcomplet", "fullname", "nomdeleleve", "nomeleve", "pupilname", "studentname"],
  ...["eleve", "eleves", "pupil", "pupils", "student", "students", "participant", "participants"],
];

/** Returns `cell` in lower case, without accents, spaces or punctuation. */
export function normalizeTitle(cell = "") {
  return cell
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^a-z0-9]/g, "");
}

/**
 * Splits `rows` at the first row whose cells satisfy `isHeader`, dropping the title rows above it.
 * Returns `{ header, titles, bodyRows }`, where `titles` are normalised, or `null` without a header.
 */
export function splitAtHeader(rows, isHeader) {
  const headerIndex = rows.findIndex(({ cells }) => isHeader(cells));
  if (headerIndex === -1) return null;
  const header = rows[headerIndex];
  return {
    header,
    titles: header.cells.map(normalizeTitle),
    bodyRows: rows.slice(headerIndex + 1),
  };
}

/** Returns the indexes of the columns that form a pupil's label, first name first. */
export function findLabelColumns(titles) {
  const findColumn = (acceptedTitles) =>
    acceptedTitles.map((title) => titles.indexOf(title)).find((index) => index !== -1);
  const nameColumn = findColumn(NAME_TITLES);
  const columns = new Set([
    findColumn(FIRST_NAME_TITLES) ?? nameColumn,
    findColumn(LAST_NAME_TITLES) ?? nameColumn,
  ]);
  return [...columns].filter((column) => column !== undefined);
}

/**
 * Maps the index of each column of `header` whose title matches `pattern` to its question index.
 * The first group of `pattern` captures the question number.
 */
export function mapNumberedColumns(header, pattern) {
  const questionColumns = new Map();
  const questionNumbers = new Set();
  header.cells.forEach((cell, columnIndex) => {
    const questionNumber = Number(pattern.exec(cell)?.[1]);
    if (!questionNumber) return;
    if (questionNumbers.has(questionNumber)) {
      const { rowNumber } = header;
      throw new ResultsFileError("duplicateQuestion", { rowNumber, questionNumber });
    }
    questionNumbers.add(questionNumber);
    questionColumns.set(columnIndex, questionNumber - 1);
  });
  return questionColumns;
}

/** Maps each of `columnIndexes` to its position in the list, which is its question index. */
export function mapOrderedColumns(columnIndexes) {
  return new Map(columnIndexes.map((columnIndex, questionIndex) => [columnIndex, questionIndex]));
}

/** Returns the integers from `startIndex` up to, but excluding, `endIndex`. */
export function listColumnRange(startIndex, endIndex) {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
}
