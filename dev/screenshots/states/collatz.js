const PATH = "/syracuse";
const QUESTIONS_PATH = "/syracuse/questions";

async function calculateSequence({ fill, press, t }, startValue) {
  await fill(t("collatz:startValue"), String(startValue));
  await press(t("actions.calculate"));
}

async function submitNumbers({ page, press, t }, answers) {
  for (const answer of answers) {
    await page.getByRole("textbox").filter({ visible: true }).last().fill(String(answer));
    await press(t("actions.validate"));
  }
}

async function selectChoice({ waitForDoubleTapTimeout, press, t }, questionId, choice) {
  await waitForDoubleTapTimeout();
  await press(t(`collatz:questions.${questionId}.choices.${choice}`));
}

function scrollToChart({ page }) {
  return page.getByRole("slider").scrollIntoViewIfNeeded();
}

function createQuestionState(questionNumber, suffix, run) {
  return {
    name: `syracuse-question-${questionNumber}-${suffix}`,
    path: QUESTIONS_PATH,
    scenario: questionNumber === 1 ? "empty" : `collatzQuestion${questionNumber}`,
    run,
  };
}

module.exports = [
  { name: "syracuse", path: PATH },
  {
    name: "syracuse-invalid",
    path: PATH,
    run: ({ fill, t }) => fill(t("collatz:startValue"), "0"),
  },
  { name: "syracuse-1", path: PATH, run: (driver) => calculateSequence(driver, 1) },
  { name: "syracuse-27", path: PATH, run: (driver) => calculateSequence(driver, 27) },
  {
    name: "syracuse-highest",
    path: PATH,
    run: (driver) => calculateSequence(driver, 704511),
    prepareCapture: scrollToChart,
  },
  {
    name: "syracuse-longest-logarithmic",
    path: PATH,
    run: async (driver) => {
      await calculateSequence(driver, 837799);
      await driver.press(driver.t("collatz:chart.logarithmic"));
      await driver.page.getByRole("slider").click();
    },
    prepareCapture: scrollToChart,
  },
  createQuestionState(1, "initial"),
  createQuestionState(2, "wrong", (driver) => submitNumbers(driver, [3, 10, 5, 15])),
  createQuestionState(3, "wrong", (driver) => submitNumbers(driver, [9])),
  createQuestionState(4, "solved", (driver) => submitNumbers(driver, [16])),
  createQuestionState(5, "solved", (driver) => selectChoice(driver, "cycle", "cycle")),
  createQuestionState(6, "second-part", (driver) => submitNumbers(driver, [16])),
  createQuestionState(7, "wrong", (driver) => selectChoice(driver, "comparison", "yes")),
  createQuestionState(8, "wrong", (driver) => submitNumbers(driver, [12])),
  createQuestionState(9, "revealed", async (driver) => {
    await submitNumbers(driver, [222]);
    await driver.press(driver.t("collatz:answer.reveal"));
  }),
  createQuestionState(10, "initial"),
  { name: "syracuse-finished", path: QUESTIONS_PATH, scenario: "collatzFinished" },
];
