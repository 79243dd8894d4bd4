// Lengths are in modules: a gear of n teeth has a pitch diameter of n. Angles are in radians,
// clockwise from the positive x axis, as on screen.

const ADDENDUM = 0.7;
const DEDENDUM = 0.92;
// Teeth are trapezoids, narrow enough for the stroked outlines of any two gears not to touch.
const TIP_WIDTH = 0.86;
const ROOT_WIDTH = 1.46;

export const OUTLINE_WIDTH = 0.14;

/** Returns the polar coordinates of a tooth's corner, from its centre line. `offset` is signed. */
function getToothCorner(radius, offset) {
  return { radius, angle: Math.asin(offset / radius) };
}

/** Returns the vertices `{ x, y }` of a gear of `layOutGears`, around its centre, before rotation. */
export function listOutlinePoints({ toothCount, toothPhase, rootRadius }) {
  const tipRadius = toothCount / 2 + ADDENDUM;
  const tooth = [
    getToothCorner(rootRadius, -ROOT_WIDTH / 2),
    getToothCorner(tipRadius, -TIP_WIDTH / 2),
    getToothCorner(tipRadius, TIP_WIDTH / 2),
    getToothCorner(rootRadius, ROOT_WIDTH / 2),
  ];

  return Array.from({ length: toothCount }, (_, toothIndex) => {
    const toothAngle = (2 * Math.PI * (toothIndex + toothPhase)) / toothCount;
    return tooth.map(({ radius, angle }) => ({
      x: radius * Math.cos(toothAngle + angle),
      y: radius * Math.sin(toothAngle + angle),
    }));
  }).flat();
}

/**
 * Meshes gears from left to right on one horizontal axis, and returns `{ gears, width, height }`.
 * A gear's `direction` is 1 (clockwise) or -1. Its `toothPhase` is 0 if a tooth points right, and
 * 0.5 if a gap does.
 */
export function layOutGears(toothCounts) {
  const gears = [];
  for (const toothCount of toothCounts) {
    const previous = gears.at(-1);
    const outerRadius = toothCount / 2 + ADDENDUM + OUTLINE_WIDTH;
    const placement = previous
      ? {
          centerX: previous.centerX + (previous.toothCount + toothCount) / 2,
          direction: -previous.direction,
          // The left side is half a pitch from the previous gear; the right is half a turn further.
          toothPhase: (previous.toothPhase + 0.5 + toothCount / 2) % 1,
        }
      : { centerX: outerRadius, direction: 1, toothPhase: 0 };
    gears.push({ toothCount, outerRadius, rootRadius: toothCount / 2 - DEDENDUM, ...placement });
  }

  return {
    gears,
    width: gears.at(-1).centerX + gears.at(-1).outerRadius,
    height: 2 * Math.max(...gears.map(({ outerRadius }) => outerRadius)),
  };
}

/** Returns the rotation of a gear after `passedToothCount` teeth have passed the contact point. */
export function computeGearAngle({ toothCount, direction }, passedToothCount) {
  "worklet";
  return (direction * 2 * Math.PI * passedToothCount) / toothCount;
}
