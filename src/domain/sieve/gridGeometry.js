/** As in a hundred square, a row holds ten numbers and the first row starts at 1. */
export const COLUMN_COUNT = 10;

/** Rows rendered beyond each edge of the viewport, for scrolling and screen readers to move into. */
const OVERSCAN_ROW_COUNT = 2;

export function getRowIndex(number) {
  return Math.floor((number - 1) / COLUMN_COUNT);
}

export function getColumnIndex(number) {
  return (number - 1) % COLUMN_COUNT;
}

/** Splits `cells`, which start at the number 2, into rows. */
export function splitIntoRows(cells) {
  return Array.from({ length: Math.ceil(cells.length / COLUMN_COUNT) }, (_, rowIndex) =>
    cells.slice(Math.max(0, rowIndex * COLUMN_COUNT - 1), (rowIndex + 1) * COLUMN_COUNT - 1),
  );
}

/** Returns the rows to render, from `startIndex` to `endIndex` excluded. */
export function getRenderedRowRange(scrollOffset, viewportHeight, { cellHeight, rowCount }) {
  const top = Math.max(0, Math.min(scrollOffset, rowCount * cellHeight - viewportHeight));
  const bottom = top + viewportHeight;
  return {
    startIndex: Math.max(0, Math.floor(top / cellHeight) - OVERSCAN_ROW_COUNT),
    endIndex: Math.min(rowCount, Math.ceil(bottom / cellHeight) + OVERSCAN_ROW_COUNT),
  };
}

/** Returns the number under the point `{ x, y }`, or the nearest one if it is outside the grid. */
export function findNumberAtPoint({ x, y }, { cellWidth, cellHeight, rowCount }) {
  "worklet";
  const columnIndex = Math.min(Math.max(Math.floor(x / cellWidth), 0), COLUMN_COUNT - 1);
  const rowIndex = Math.min(Math.max(Math.floor(y / cellHeight), 0), rowCount - 1);
  return rowIndex * COLUMN_COUNT + columnIndex + 1;
}

/** Returns the numbers on the straight line from `startNumber` to `endNumber`, both included. */
export function listNumbersOnSegment(startNumber, endNumber) {
  const rowOffset = getRowIndex(endNumber) - getRowIndex(startNumber);
  const columnOffset = getColumnIndex(endNumber) - getColumnIndex(startNumber);
  const distance = Math.max(Math.abs(rowOffset), Math.abs(columnOffset));
  if (distance === 0) return [startNumber];

  return Array.from({ length: distance + 1 }, (_, index) => {
    const ratio = index / distance;
    return (
      startNumber + Math.round(rowOffset * ratio) * COLUMN_COUNT + Math.round(columnOffset * ratio)
    );
  });
}
