// Lengths are in modules: a gear of n teeth has a pitch diameter of n. Angles are in radians,
// clockwise from the positive x axis, as on screen.

const PRESSURE_ANGLE = (20 * Math.PI) / 180;
const ADDENDUM = 0.68;
const DEDENDUM = 0.9;
/** Less than half the circular pitch, π / 2: the backlash leaves room for the outline's stroke. */
const TOOTH_THICKNESS = 1.37;
/** Distances from the pitch circle at which a flank is sampled, from root to tip. */
const FLANK_OFFSETS = [-DEDENDUM, -0.5, -0.25, 0, 0.35, ADDENDUM];

export const OUTLINE_WIDTH = 0.14;

function computeInvolute(angle) {
  return Math.tan(angle) - angle;
}

/** Returns half the angle that a tooth covers at `radius`. Flanks are radial inside the base circle. */
function computeToothHalfAngle(toothCount, radius) {
  const baseRadius = (toothCount / 2) * Math.cos(PRESSURE_ANGLE);
  const profileAngle = Math.acos(Math.min(1, baseRadius / radius));
  return (
    TOOTH_THICKNESS / toothCount + computeInvolute(PRESSURE_ANGLE) - computeInvolute(profileAngle)
  );
}

/** Returns the vertices `{ x, y }` of a gear of `layOutGears`, around its centre, before rotation. */
export function listOutlinePoints({ toothCount, toothPhase }) {
  const flank = FLANK_OFFSETS.map((offset) => {
    const radius = toothCount / 2 + offset;
    return { radius, angle: computeToothHalfAngle(toothCount, radius) };
  });
  const tooth = [
    ...flank.map(({ radius, angle }) => ({ radius, angle: -angle })),
    ...[...flank].reverse(),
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
