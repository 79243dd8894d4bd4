import * as fc from "fast-check";

import {
  START_VALUE_RANGE,
  computeCollatzSequence,
  listStartValuesWithStepCount,
} from "../../../src/domain/collatz/sequence";

function listBigIntTerms(term) {
  if (term === 1n) return [term];
  return [term, ...listBigIntTerms(term % 2n === 0n ? term / 2n : 3n * term + 1n)];
}

test.each([
  [1, 0, 1],
  [27, 111, 9232],
  [837799, 524, 2974984576],
  [704511, 242, 56991483520],
])("%i takes %i steps and peaks at %i", (startValue, stepCount, maxTerm) => {
  expect(computeCollatzSequence(startValue)).toMatchObject({
    stepCount,
    maxTerm,
    isTruncated: false,
  });
});

test("the terms of any valid start equal those computed with bigints", () => {
  fc.assert(
    fc.property(fc.integer(START_VALUE_RANGE), (startValue) => {
      const expectedTerms = listBigIntTerms(BigInt(startValue)).map(Number);

      expect(computeCollatzSequence(startValue).terms).toEqual(expectedTerms);
    }),
  );
});

test("the computation stops at maxStepCount", () => {
  expect(computeCollatzSequence(6, 3)).toEqual({
    terms: [6, 3, 10, 5],
    stepCount: 3,
    maxTerm: 10,
    isTruncated: true,
  });
});

test("a sequence that reaches 1 at maxStepCount is not truncated", () => {
  expect(computeCollatzSequence(6, 8).isTruncated).toBe(false);
});

test("only 5 and 32 take five steps", () => {
  expect(listStartValuesWithStepCount(5)).toEqual([5, 32]);
});
