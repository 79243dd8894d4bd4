import { ACTIVITY_STEP_COUNTS } from "../../src/domain/records/activityProgress";

/** `steps` maps each started activity to its number of completed steps. */
function createScenario(steps) {
  const activityProgress = Object.entries(steps).map(([activity, step]) => ({
    id: activity,
    activity,
    step,
    completed: step === ACTIVITY_STEP_COUNTS[activity],
    updatedAt: "2027-01-11T08:00:00.000Z",
  }));
  return { collections: { activityProgress } };
}

export const activitiesInProgress = createScenario({ sieve: 4, gears: 2, irreducibles: 1 });

export const activitiesCompleted = createScenario(ACTIVITY_STEP_COUNTS);

export const gearsAtStep2 = createScenario({ gears: 1 });
