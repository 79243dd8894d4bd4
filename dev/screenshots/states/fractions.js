const DRILL_LENGTH = 10;
const DRILL_PATH = "/play/fractions?seed=2027";

const check = ({ press, t }) => press(t("actions.validate"));

/** Enters `bases` with the prime tiles, or by typing those that have none. */
async function enterFactors({ press, fill, findControl, t }, bases) {
  for (const base of bases) {
    const tile = findControl(t("fractions:pad.prime", { prime: base }));
    if (await tile.isVisible()) {
      await tile.click();
    } else {
      await press(t("fractions:pad.other"));
      await fill(t("fractions:pad.factor"), String(base));
      await press(t("fractions:pad.add"));
    }
  }
}

function pressFactor({ press, t }, term, position, text) {
  return press(t(`fractions:factor.${term}`, { position, text }));
}

/** Each of `pairs` is `[prime, numeratorPosition, denominatorPosition]`. */
async function cancelPairs(driver, pairs) {
  for (const [prime, numeratorPosition, denominatorPosition] of pairs) {
    await pressFactor(driver, "numerator", numeratorPosition, prime);
    await pressFactor(driver, "denominator", denominatorPosition, prime);
  }
}

async function reachCancellation(driver) {
  await enterFactors(driver, [2, 2, 2, 3, 23]);
  await check(driver);
  await enterFactors(driver, [3, 3, 3, 23]);
  await check(driver);
}

async function reachAnswer(driver) {
  await reachCancellation(driver);
  await cancelPairs(driver, [
    [3, 4, 1],
    [23, 5, 4],
  ]);
  await driver.waitForDoubleTapTimeout();
  await check(driver);
}

async function submitAnswer(driver, numerator, denominator) {
  await driver.fill(driver.t("fractions:terms.numerator"), String(numerator));
  await driver.fill(driver.t("fractions:terms.denominator"), String(denominator));
  await check(driver);
}

/** Reads the drill's current fraction from its accessible name, and answers it correctly. */
async function submitCorrectAnswer(driver) {
  const pattern = driver.t("fraction", { numerator: "\\d+", denominator: "\\d+" });
  const fraction = driver.page.getByLabel(new RegExp(pattern)).filter({ visible: true }).last();
  const [a, b] = (await fraction.getAttribute("aria-label")).match(/\d+/g).map(Number);
  let gcd = a;
  while (a % gcd !== 0 || b % gcd !== 0) gcd -= 1;
  await submitAnswer(driver, a / gcd, b / gcd);
}

/** Answers the first `count` fractions, wrongly at `missedIndexes`. */
async function playDrill(driver, count, missedIndexes = []) {
  for (let index = 0; index < count; index += 1) {
    await (missedIndexes.includes(index)
      ? submitAnswer(driver, 1, 2)
      : submitCorrectAnswer(driver));
    await driver.waitForDoubleTapTimeout();
    await driver.press(driver.t("actions.continue"));
  }
}

function createLessonState(name, scenario, run) {
  return { name: `fractions-${name}`, path: "/fractions", scenario, run };
}

function createDrillState(name, run) {
  return { name: `fractions-drill-${name}`, path: DRILL_PATH, run };
}

module.exports = [
  createLessonState("start"),
  createLessonState("wrong-product", "fractionsSecondExercise", async (driver) => {
    await enterFactors(driver, [2]);
    await driver.press(driver.t("fractions:pad.exponent"));
    await enterFactors(driver, [3, 5]);
    await check(driver);
  }),
  createLessonState("non-prime-factor", "fractionsSecondExercise", async (driver) => {
    await enterFactors(driver, [2, 2, 3, 7]);
    await check(driver);
    await enterFactors(driver, [2, 9, 7]);
    await check(driver);
  }),
  createLessonState("typed-factor", "fractionsLastExercise", async ({ press, fill, t }) => {
    await press(t("fractions:pad.other"));
    await fill(t("fractions:pad.factor"), "23");
  }),
  createLessonState("cancellation", "fractionsLastExercise", async (driver) => {
    await reachCancellation(driver);
    await cancelPairs(driver, [[3, 4, 1]]);
    await pressFactor(driver, "numerator", 5, 23);
  }),
  createLessonState("reducible-answer", "fractionsLastExercise", async (driver) => {
    await reachAnswer(driver);
    await submitAnswer(driver, 24, 27);
  }),
  createLessonState("solved", "fractionsLastExercise", async (driver) => {
    await reachAnswer(driver);
    await submitAnswer(driver, 8, 9);
  }),
  createLessonState("summary", "fractionsCompleted"),
  { name: "fractions-drill-setup", path: "/fractions/drill" },
  createDrillState("question"),
  createDrillState("zero-denominator", (driver) => submitAnswer(driver, 3, 0)),
  createDrillState("correction", async (driver) => {
    await playDrill(driver, DRILL_LENGTH - 1);
    await submitAnswer(driver, 12, 13);
  }),
  createDrillState("leave-confirmation", ({ press, t }) => press(t("actions.close"))),
  createDrillState("end", (driver) => playDrill(driver, DRILL_LENGTH, [4, 9])),
  createDrillState("end-perfect", (driver) => playDrill(driver, DRILL_LENGTH)),
];
