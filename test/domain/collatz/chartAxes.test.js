import * as fc from "fast-check";

import {
  createStepAxis,
  createTermAxis,
  findNearestStep,
} from "../../../src/domain/collatz/chartAxes";

test.each([
  ["linear", 9232, [0, 2000, 4000, 6000, 8000, 10000]],
  ["linear", 1, [0, 1]],
  ["logarithmic", 9232, [1, 10, 100, 1000, 10000]],
  ["logarithmic", 1, [1, 10]],
])("the %s axis up to %i has round ticks", (scale, maxTerm, expectedTicks) => {
  expect(createTermAxis(maxTerm, scale).ticks).toEqual(expectedTicks);
});

test.each(["linear", "logarithmic"])("the %s axis contains any maximum term", (scale) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 56991483520 }), (maxTerm) => {
      expect(createTermAxis(maxTerm, scale).getRatio(maxTerm)).toBeLessThanOrEqual(1);
    }),
  );
});

test("the step axis has no tick beyond the last step", () => {
  expect(createStepAxis(111).ticks).toEqual([0, 20, 40, 60, 80, 100]);
});

test("a sequence of no step is drawn at the origin", () => {
  expect(createStepAxis(0).getRatio(0)).toBe(0);
});

test.each([
  [-0.2, 0],
  [0.52, 8],
  [1.3, 16],
])("the step nearest to the ratio %d of 16 steps is %i", (ratio, expectedIndex) => {
  expect(findNearestStep(ratio, 16)).toBe(expectedIndex);
});
