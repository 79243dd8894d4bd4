const GEAR_NAMES = ["A", "B", "C"];
const LOTTIE_DURATION_MS = 1200;
// These class codes draw the challenges with the most multiples, and with the most unequal gears.
const LARGEST_CHALLENGE = { seed: "0205", solution: [27, 30, 25] };
const UNEQUAL_CHALLENGE = { seed: "0931", solution: [27, 4, 6] };

async function fillAnswer({ fill, t }, rotationCounts) {
  for (const [index, count] of rotationCounts.entries()) {
    await fill(t("gears:field", { name: GEAR_NAMES[index] }), String(count));
  }
}

async function submitAnswer(driver, rotationCounts) {
  await fillAnswer(driver, rotationCounts);
  await driver.waitForDoubleTapTimeout();
  await driver.press(driver.t("gears:actions.rotate"));
}

async function startChallenge({ waitForDoubleTapTimeout, press, fill, t }, seed) {
  await press(t("seed.add"));
  await fill(t("seed.label"), seed);
  await press(t("seed.apply"));
  await waitForDoubleTapTimeout();
  await press(t("actions.start"));
}

async function solveChallenge(driver, { seed, solution }) {
  await startChallenge(driver, seed);
  await submitAnswer(driver, solution);
}

async function enableMotion({ page }) {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.reload();
}

/** Reaches the feedback with motion enabled, so that the Lottie animation loads and plays. */
async function playFeedback(driver, rotationCounts) {
  await enableMotion(driver);
  await submitAnswer(driver, rotationCounts);
  await driver.findControl(driver.t("gears:actions.replay")).waitFor();
  await driver.page.waitForTimeout(LOTTIE_DURATION_MS);
}

async function freezeRotation(driver) {
  const { clock } = driver.page;
  await clock.install({ time: 0 });
  await enableMotion(driver);
  await fillAnswer(driver, [6, 4, 3]);
  await clock.pauseAt(3600000);
  await driver.press(driver.t("gears:actions.rotate"));
  await clock.runFor(2000);
}

const atStep1 = { path: "/gears" };
const atStep2 = { path: "/gears", scenario: "gearsAtStep2" };
const atStep3 = { path: "/gears", scenario: "activitiesInProgress" };

module.exports = [
  { name: "gears", ...atStep1 },
  { name: "gears-correct", ...atStep1, run: (driver) => playFeedback(driver, [3, 2]) },
  { name: "gears-misaligned", ...atStep1, run: (driver) => playFeedback(driver, [2, 1]) },
  { name: "gears-swapped", ...atStep1, run: (driver) => submitAnswer(driver, [2, 3]) },
  { name: "gears-non-minimal", ...atStep1, run: (driver) => submitAnswer(driver, [18, 12]) },
  { name: "gears-invalid-input", ...atStep2, run: (driver) => fillAnswer(driver, [6, 0, 999]) },
  {
    name: "gears-rotating",
    ...atStep2,
    run: freezeRotation,
    prepareCapture: ({ page }) => page.clock.runFor(200),
  },
  { name: "gears-miscounted", ...atStep2, run: (driver) => submitAnswer(driver, [6, 4, 2]) },
  { name: "gears-challenge-setup", ...atStep3 },
  {
    name: "gears-challenge",
    ...atStep3,
    run: (driver) => startChallenge(driver, UNEQUAL_CHALLENGE.seed),
  },
  {
    name: "gears-challenge-largest",
    ...atStep3,
    run: (driver) => solveChallenge(driver, { ...LARGEST_CHALLENGE, solution: [998, 999, 999] }),
  },
  {
    name: "gears-summary",
    ...atStep3,
    run: async (driver) => {
      await solveChallenge(driver, LARGEST_CHALLENGE);
      await driver.waitForDoubleTapTimeout();
      await driver.press(driver.t("actions.continue"));
    },
  },
  { name: "gears-reopened", path: "/gears", scenario: "activitiesCompleted" },
  { name: "gears-restart", ...atStep2, run: ({ press, t }) => press(t("actions.restart")) },
];
