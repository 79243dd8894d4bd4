import { ACTIVITY_STEP_COUNTS } from "../../src/domain/records/activityProgress";
import { countCompletedSteps, restoreSieve } from "../../src/domain/sieve/progress";

const FINISHED_GRID = {
  maxNumber: 100,
  selectedPrimes: [2, 3, 5, 7],
  crossedMultiples: [49, 77, 91],
};

function createRecord(activity, step) {
  const completed = step === ACTIVITY_STEP_COUNTS[activity];
  return { id: activity, activity, step, completed, updatedAt: "2027-01-11T08:00:00.000Z" };
}

/** `steps` maps each started activity to its number of completed steps; `grid` is the sieve's. */
function createScenario(steps, grid) {
  const activityProgress = Object.entries(steps).map(([activity, step]) =>
    createRecord(activity, step),
  );
  if (grid) {
    activityProgress.push({
      ...createRecord("sieve", countCompletedSteps(restoreSieve(grid))),
      grid,
    });
  }
  return { collections: { activityProgress } };
}

export const activitiesInProgress = createScenario(
  { gears: 2, irreducibles: 1, syracuse: 3 },
  FINISHED_GRID,
);

export const activitiesCompleted = createScenario(
  { gears: 3, irreducibles: 4, syracuse: 10 },
  FINISHED_GRID,
);

export const sieveAtPrime3 = createScenario(
  {},
  { maxNumber: 100, selectedPrimes: [2, 3], crossedMultiples: [9, 15, 21, 27, 33] },
);

export const sieve400AtPrime7 = createScenario(
  {},
  { maxNumber: 400, selectedPrimes: [19, 17, 13, 11, 7], crossedMultiples: [] },
);

export const gearsAtStep2 = createScenario({ gears: 1 });

export const collatzQuestion2 = createScenario({ syracuse: 1 });
export const collatzQuestion3 = createScenario({ syracuse: 2 });
export const collatzQuestion4 = createScenario({ syracuse: 3 });
export const collatzQuestion5 = createScenario({ syracuse: 4 });
export const collatzQuestion6 = createScenario({ syracuse: 5 });
export const collatzQuestion7 = createScenario({ syracuse: 6 });
export const collatzQuestion8 = createScenario({ syracuse: 7 });
export const collatzQuestion9 = createScenario({ syracuse: 8 });
export const collatzQuestion10 = createScenario({ syracuse: 9 });
export const collatzFinished = createScenario({ syracuse: 10 });
