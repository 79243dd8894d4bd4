import { ACTIVITY_STEP_COUNTS } from "../../src/domain/records/activityProgress";

function createScenario(step) {
  const record = {
    id: "syracuse",
    activity: "syracuse",
    step,
    completed: step === ACTIVITY_STEP_COUNTS.syracuse,
    updatedAt: "2027-01-11T08:00:00.000Z",
  };
  return { collections: { activityProgress: [record] } };
}

export const collatzQuestion2 = createScenario(1);
export const collatzQuestion3 = createScenario(2);
export const collatzQuestion4 = createScenario(3);
export const collatzQuestion5 = createScenario(4);
export const collatzQuestion6 = createScenario(5);
export const collatzQuestion7 = createScenario(6);
export const collatzQuestion8 = createScenario(7);
export const collatzQuestion9 = createScenario(8);
export const collatzQuestion10 = createScenario(9);
export const collatzFinished = createScenario(10);
