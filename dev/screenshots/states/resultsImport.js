function importFile({ press, t }) {
  return press(t("resultsFile:import"));
}

function createState(name, scenario, run = importFile) {
  return { name, path: "/quiz/session-1", scenario, run };
}

module.exports = [
  {
    name: "import-help",
    path: "/quiz/session-1",
    scenario: "importSample",
    prepareCapture: ({ findControl, t }) =>
      findControl(t("resultsFile:help.sampleDescription")).evaluate((element) =>
        element.scrollIntoView({ block: "center" }),
      ),
  },
  createState("import-unsaved", "importFailingWrites", async (driver) => {
    await importFile(driver);
    // A toast that slides out during a capture counts as clipped text.
    const toast = driver.page.getByText(driver.t("storage.writeFailed"));
    await toast.waitFor();
    await toast.waitFor({ state: "detached" });
  }),
  createState("import-unknown-format", "importUnknownFormat"),
  createState("import-invalid-answer", "importInvalidAnswer"),
  createState("import-workbook", "importWorkbook"),
  createState("import-key-mismatch", "importKeyMismatch"),
  createState("import-other-quiz", "importOtherQuiz"),
  createState("import-duplicates", "importDuplicates"),
  createState("import-duplicates-hidden-names", "importDuplicates", async (driver) => {
    await driver.press(driver.t("report:hideNames"));
    await importFile(driver);
  }),
  createState("import-storage-full", "importStorageFull"),
];
