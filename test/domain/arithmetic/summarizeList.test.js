import { summarizeList } from "../../../src/domain/arithmetic/summarizeList";

const LIMITS = { maxCount: 4, headCount: 2, tailCount: 1 };

test("a list of maxCount items is kept whole", () => {
  expect(summarizeList([1, 2, 3, 4], LIMITS)).toEqual({
    head: [1, 2, 3, 4],
    omitted: [],
    tail: [],
  });
});

test("a longer list keeps its two ends", () => {
  expect(summarizeList([1, 2, 3, 4, 5], LIMITS)).toEqual({
    head: [1, 2],
    omitted: [3, 4],
    tail: [5],
  });
});
