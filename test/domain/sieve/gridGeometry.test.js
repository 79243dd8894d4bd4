import {
  findNumberAtPoint,
  getRenderedRowRange,
  listNumbersOnSegment,
  splitIntoRows,
} from "../../../src/domain/sieve/gridGeometry";

const GEOMETRY = { cellWidth: 40, cellHeight: 30, rowCount: 10 };

test("rows end on multiples of 10, as in a hundred square", () => {
  const numbers = Array.from({ length: 19 }, (_, index) => index + 2);

  expect(splitIntoRows(numbers)).toEqual([
    [2, 3, 4, 5, 6, 7, 8, 9, 10],
    [11, 12, 13, 14, 15, 16, 17, 18, 19, 20],
  ]);
});

test.each([
  [{ x: 45, y: 5 }, 2],
  [{ x: 399, y: 299 }, 100],
  [{ x: 450, y: 35 }, 20],
  [{ x: -10, y: 900 }, 91],
])("the number nearest to %o is %i", (point, expectedNumber) => {
  expect(findNumberAtPoint(point, GEOMETRY)).toBe(expectedNumber);
});

test.each([
  [4, 4, [4]],
  [4, 34, [4, 14, 24, 34]],
  [15, 12, [15, 14, 13, 12]],
  [3, 21, [3, 12, 21]],
])("the segment from %i to %i skips no cell", (startNumber, endNumber, expectedNumbers) => {
  expect(listNumbersOnSegment(startNumber, endNumber)).toEqual(expectedNumbers);
});

test.each([
  ["at the top", 0, { startIndex: 0, endIndex: 12 }],
  ["in the middle", 615, { startIndex: 18, endIndex: 33 }],
  ["past the end", 5000, { startIndex: 28, endIndex: 40 }],
])("the rendered rows %s cover the viewport and two more rows", (_, offset, expectedRange) => {
  expect(getRenderedRowRange(offset, 300, { ...GEOMETRY, rowCount: 40 })).toEqual(expectedRange);
});
