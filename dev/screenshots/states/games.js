const CANDIDATES = { tables: [2, 3, 4, 5, 6, 7, 8, 9, 10], rules: [2, 3, 4, 5, 9, 10] };
const BLOCK_DURATION_MS = 1500;

async function readNumber({ page }) {
  return Number((await page.getByTestId("game-number").innerText()).replace(/\D/g, ""));
}

async function enterSeed({ press, fill, t }, text) {
  await press(t("seed.add"));
  await fill(t("seed.label"), text);
  await press(t("seed.apply"));
}

/** Selects the divisors of the current number, with each of `invertedCandidates` the wrong way. */
async function selectDivisors(driver, mode, invertedCandidates = []) {
  const number = await readNumber(driver);
  const labels = CANDIDATES[mode]
    .filter((candidate) => (number % candidate === 0) !== invertedCandidates.includes(candidate))
    .map(String);
  for (const label of labels.length > 0 ? labels : [driver.t("divisorGame:none")]) {
    await driver.press(label);
  }
}

async function answerDivisors(driver, mode, invertedCandidates) {
  await selectDivisors(driver, mode, invertedCandidates);
  await driver.press(driver.t("actions.validate"));
}

/** `mistakesByIndex` maps a question index to its inverted candidates. */
async function playDivisorRound(driver, mode, mistakesByIndex) {
  for (let index = 0; index < 10; index += 1) {
    await answerDivisors(driver, mode, mistakesByIndex[index]);
    await driver.waitForDoubleTapTimeout();
    await driver.press(driver.t(index === 9 ? "divisorGame:showScore" : "divisorGame:next"));
  }
}

function createDivisorState(name, mode, run) {
  const path = `/play/divisors?mode=${mode}&seed=2027`;
  return {
    name: `divisor-game-${name}`,
    path,
    scenario: "bestScores",
    run: (driver) => run(driver, mode),
  };
}

function isPrime(number) {
  return !Array.from({ length: number - 2 }, (_, index) => index + 2).some((d) => number % d === 0);
}

/** `results` holds `true` for each right answer to give, and `false` for each wrong one. */
async function answerPrimes(driver, results) {
  for (const isCorrect of results) {
    await driver.page.clock.runFor(BLOCK_DURATION_MS);
    const isPrimeChosen = isPrime(await readNumber(driver)) === isCorrect;
    await driver.press(driver.t(isPrimeChosen ? "primeGame:prime" : "primeGame:notPrime"));
  }
}

async function finishPrimeRound({ page }) {
  await page.clock.fastForward(32000);
  await page.waitForTimeout(100);
  await page.clock.resume();
  await page.getByRole("img").filter({ visible: true }).first().waitFor();
}

/** Starts a game of 30 seconds with the clock stopped, so that only `run` makes time pass. */
function createPrimeState(name, { maxNumber = 100, scenario = "bestScores", run }) {
  return {
    name: `prime-game-${name}`,
    path: "/games/prime",
    scenario,
    run: async (driver) => {
      const { page, press, t } = driver;
      await page
        .getByRole("radio")
        .nth(Math.log10(maxNumber) + 1)
        .click();
      await page.clock.install({ time: 0 });
      await page.clock.pauseAt(60000);
      await press(t("actions.start"));
      await page.getByText(t("primeGame:notices.starting")).waitFor();
      await run?.(driver);
    },
    // Layout measurements wait for a timer.
    prepareCapture: ({ page }) => page.clock.runFor(50),
  };
}

module.exports = [
  { name: "games", path: "/games", scenario: "bestScores" },
  { name: "games-empty", path: "/games" },
  { name: "best-scores", path: "/games/best-scores", scenario: "bestScores" },
  { name: "best-scores-empty", path: "/games/best-scores" },
  { name: "divisor-game-setup", path: "/games/divisors" },
  {
    name: "divisor-game-class-code-invalid",
    path: "/games/divisors",
    run: (driver) => enterSeed(driver, "12"),
  },
  createDivisorState("selecting", "tables", selectDivisors),
  createDivisorState("correct", "tables", answerDivisors),
  createDivisorState("wrong", "rules", (driver, mode) => answerDivisors(driver, mode, [3, 4])),
  createDivisorState("all-wrong", "tables", (driver, mode) =>
    answerDivisors(driver, mode, CANDIDATES[mode]),
  ),
  createDivisorState("end", "tables", (driver, mode) =>
    playDivisorRound(driver, mode, { 1: [8], 4: [4, 7] }),
  ),
  createDivisorState("end-record", "rules", (driver, mode) =>
    playDivisorRound(driver, mode, { 0: [3, 9], 5: [4] }),
  ),
  createDivisorState("end-perfect", "tables", (driver, mode) => playDivisorRound(driver, mode, {})),
  {
    name: "prime-game-setup",
    path: "/games/prime",
    scenario: "bestScores",
    run: (driver) => enterSeed(driver, "0427"),
  },
  createPrimeState("starting", {}),
  createPrimeState("correct", { run: (driver) => answerPrimes(driver, Array(7).fill(true)) }),
  createPrimeState("wrong", {
    maxNumber: 10000,
    run: (driver) => answerPrimes(driver, [true, true, false]),
  }),
  createPrimeState("quit-confirmation", {
    run: async (driver) => {
      await answerPrimes(driver, [true]);
      await driver.press(driver.t("actions.close"));
    },
  }),
  createPrimeState("paused", {
    run: ({ page }) =>
      page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
      }),
  }),
  createPrimeState("time-up", { run: ({ page }) => page.clock.fastForward(32000) }),
  createPrimeState("end", {
    scenario: "empty",
    run: async (driver) => {
      await answerPrimes(driver, [true, false, true, false, false, ...Array(10).fill(true)]);
      await finishPrimeRound(driver);
    },
  }),
  createPrimeState("end-no-answer", { run: finishPrimeRound }),
];
