import * as fc from "fast-check";

import {
  OUTLINE_WIDTH,
  computeGearAngle,
  layOutGears,
  listOutlinePoints,
} from "../../../src/domain/gears/geometry";

// Reading a global is slow in Jest's sandbox, and these run millions of times.
const { hypot, max, min } = Math;

const TOOTH_COUNTS = Array.from({ length: 53 }, (_, index) => index + 8);
const toothCountArbitrary = fc.constantFrom(...TOOTH_COUNTS);
const trainArbitrary = fc.array(toothCountArbitrary, { minLength: 3, maxLength: 3 });
const passedToothCountArbitrary = fc.integer({ min: 0, max: 1800000 }).map((n) => n / 1000);

/** Returns the edges `[start, end]` of `outline`, positioned as on screen, that reach `neighbor`. */
function listContactEdges({ gear, outline }, passedToothCount, neighbor) {
  const angle = computeGearAngle(gear, passedToothCount);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const points = outline.map(({ x, y }) => ({
    x: gear.centerX + x * cosine - y * sine,
    y: x * sine + y * cosine,
  }));
  const isNear = ({ x, y }) =>
    (x - neighbor.centerX) ** 2 + y ** 2 < (neighbor.outerRadius + 0.2) ** 2;
  return points
    .map((point, index) => [point, points[(index + 1) % points.length]])
    .filter((edge) => edge.some(isNear));
}

function computeCrossProduct(point, [start, end]) {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function isStraddling([start, end], edge) {
  return computeCrossProduct(start, edge) * computeCrossProduct(end, edge) < 0;
}

function computePointDistance(point, [start, end]) {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  const ratio = max(0, min(1, projection));
  return hypot(start.x + ratio * dx - point.x, start.y + ratio * dy - point.y);
}

function computeEdgeDistance(a, b) {
  if (isStraddling(a, b) && isStraddling(b, a)) return 0;
  return min(
    computePointDistance(a[0], b),
    computePointDistance(a[1], b),
    computePointDistance(b[0], a),
    computePointDistance(b[1], a),
  );
}

/** Returns the shortest distance between two outlines, which is 0 if they cross. */
function computeClearance([left, right], leftToothCount, rightToothCount = leftToothCount) {
  const rightEdges = listContactEdges(right, rightToothCount, left.gear);
  const distances = listContactEdges(left, leftToothCount, right.gear).flatMap((leftEdge) =>
    rightEdges.map((rightEdge) => computeEdgeDistance(leftEdge, rightEdge)),
  );
  return min(...distances);
}

/** Returns each pair of neighbouring gears, with their outlines. */
function listMeshedPairs(toothCounts) {
  const shapes = layOutGears(toothCounts).gears.map((gear) => ({
    gear,
    outline: listOutlinePoints(gear),
  }));
  return shapes.slice(1).map((shape, index) => [shapes[index], shape]);
}

test("an outline has as many teeth as its gear", () => {
  const drawnToothCounts = layOutGears(TOOTH_COUNTS).gears.map((gear) => {
    const isOutside = listOutlinePoints(gear).map(
      ({ x, y }) => hypot(x, y) > gear.toothCount / 2 + 0.1,
    );
    return isOutside.filter((value, index) => value && !isOutside.at(index - 1)).length;
  });

  expect(drawnToothCounts).toEqual(TOOTH_COUNTS);
});

test("pitch circles, with radii proportional to the tooth counts, are tangent", () => {
  const [a, b, c] = layOutGears([12, 18, 24]).gears;

  expect(b.centerX - a.centerX).toBeCloseTo(6 + 9);
  expect(c.centerX - b.centerX).toBeCloseTo(9 + 12);
});

test("neighbours rotate in opposite directions, by the ratio of their tooth counts", () => {
  const { gears } = layOutGears([12, 18, 24]);

  const rotationCounts = gears.map((gear) => computeGearAngle(gear, 72) / (2 * Math.PI));

  expect(rotationCounts).toEqual([6, -4, 3].map((count) => expect.closeTo(count)));
});

// The contact repeats after one tooth, so one pitch covers every angle.
test.each([
  [8, 8],
  [8, 9],
  [8, 60],
  [12, 18],
  [59, 8],
  [60, 60],
])("stroked outlines of %i and %i teeth never touch during a pitch", (...toothCounts) => {
  const [pair] = listMeshedPairs(toothCounts);

  const clearances = Array.from({ length: 100 }, (_, index) => computeClearance(pair, index / 100));

  expect(min(...clearances)).toBeGreaterThan(OUTLINE_WIDTH);
});

test("stroked outlines of any three gears never touch, at any angle", () => {
  fc.assert(
    fc.property(trainArbitrary, passedToothCountArbitrary, (toothCounts, passedToothCount) =>
      listMeshedPairs(toothCounts).every(
        (pair) => computeClearance(pair, passedToothCount) > OUTLINE_WIDTH,
      ),
    ),
    { numRuns: 300 },
  );
});

test("teeth are always engaged: a gear cannot slip a fifth of a tooth in either direction", () => {
  fc.assert(
    fc.property(
      trainArbitrary,
      passedToothCountArbitrary,
      fc.constantFrom(-0.2, 0.2),
      (toothCounts, passedToothCount, slip) =>
        listMeshedPairs(toothCounts).every(
          (pair) => computeClearance(pair, passedToothCount, passedToothCount + slip) === 0,
        ),
    ),
  );
});
