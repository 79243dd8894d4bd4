const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Returns a spreadsheet's name for `columnNumber`: "A" for 1, "AA" for 27. */
export function formatColumnName(columnNumber) {
  if (columnNumber === 0) return "";
  const columnIndex = columnNumber - 1;
  const prefix = formatColumnName(Math.floor(columnIndex / ALPHABET.length));
  return prefix + ALPHABET[columnIndex % ALPHABET.length];
}
