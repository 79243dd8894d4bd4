const path = require("node:path");

const { createDriver } = require("./createDriver");
const { findLayoutProblems, scaleFonts, seedRandom } = require("./pageScripts");
const { WINDOW_SIZES } = require("./windowSizes");

const ACTION_TIMEOUT_MS = 30000;
const LAYOUT_DELAY_MS = 300;

async function resizeWindow(page, devTools, { width, height, insets }) {
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}

/**
 * Reaches `state` once, at the primary size, then resizes the window for each screenshot, as a
 * rotation would. Resolves to the problems found.
 *
 * A state is `{ name, path, scenario, run, prepareCapture }`; the last three are optional.
 * `run(driver)` reaches the state, and `prepareCapture(driver)` runs before each screenshot.
 */
async function captureState({ browser, origin, state, language, ...options }) {
  const problems = [];
  const page = await browser.newPage({ reducedMotion: "reduce", locale: language });
  const devTools = await page.context().newCDPSession(page);
  const driver = createDriver(page, language);
  const fontSuffix = options.fontScale === 1 ? "" : `-x${options.fontScale}`;
  const getImagePath = (suffix) =>
    path.join(options.outputDirectory, language + fontSuffix, `${state.name}-${suffix}.png`);

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on("pageerror", (error) => problems.push(`uncaught error: ${error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") problems.push(`console error: ${message.text()}`);
  });
  await page.route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`external request: ${route.request().url()}`);
      return route.abort();
    },
  );

  try {
    await page.addInitScript(seedRandom);
    await resizeWindow(page, devTools, WINDOW_SIZES[0]);
    const query = new URLSearchParams({ scenario: state.scenario ?? "empty", language });
    await page.goto(`${origin}${state.path}${state.path.includes("?") ? "&" : "?"}${query}`);
    await page.locator("[role]").filter({ visible: true }).first().waitFor();
    await state.run?.(driver);

    for (const windowSize of options.windowSizes) {
      await resizeWindow(page, devTools, windowSize);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await state.prepareCapture?.(driver);
      if (options.fontScale !== 1) {
        await page.evaluate(scaleFonts, options.fontScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
      await page.screenshot({ path: getImagePath(windowSize.name) });
      const layoutProblems = await page.evaluate(findLayoutProblems);
      problems.push(...layoutProblems.map((problem) => `${windowSize.name} ${problem}`));
      if (options.fontScale !== 1) await page.evaluate(scaleFonts, 1);
    }
  } catch (error) {
    problems.push(error.message);
    await page.screenshot({ path: getImagePath("error") });
  }

  await page.close();
  return problems;
}

module.exports = { captureState };
