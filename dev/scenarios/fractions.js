function createProgressScenario(step) {
  const progress = {
    id: "irreducibles",
    activity: "irreducibles",
    step,
    completed: step === 4,
    updatedAt: "2027-01-11T08:00:00.000Z",
  };
  return { collections: { activityProgress: [progress] } };
}

export const fractionsSecondExercise = createProgressScenario(1);

export const fractionsLastExercise = createProgressScenario(3);

export const fractionsCompleted = createProgressScenario(4);
