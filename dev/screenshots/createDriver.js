const { createInstance } = require("i18next");
const fs = require("node:fs");
const path = require("node:path");

const LOCALES_DIRECTORY = path.resolve(__dirname, "../../src/locales");
// Above the timeout of useDoubleTapGuard.
const DOUBLE_TAP_DELAY_MS = 350;

function createTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const namespaces = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [path.basename(fileName, ".json"), require(path.join(directory, fileName))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add("integer", (value) => value.toLocaleString(language));
  return i18n.t;
}

/** Returns what a state's `run` function receives. Controls are found by accessible name. */
function createDriver(page, language) {
  // The last match is the topmost one when a dialog is open.
  const findControl = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  return {
    page,
    t: createTranslator(language),
    findControl,
    waitForDoubleTapTimeout: () => page.waitForTimeout(DOUBLE_TAP_DELAY_MS),
    press: (label) => findControl(label).click(),
    fill: (label, text) => page.getByRole("textbox", { name: label, exact: true }).fill(text),
  };
}

module.exports = { createDriver };
