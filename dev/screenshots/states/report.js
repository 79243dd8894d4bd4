const REPORT = { path: "/quiz/session-1", scenario: "reportFullClass" };
const LARGEST_REPORT = { ...REPORT, scenario: "reportLargest" };
const CORRECTION = { ...REPORT, path: "/correction/session-1" };

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

function scrollToViews({ findControl, t }) {
  return scrollToTop(findControl(t("report:views.label")));
}

function showAnswer({ press, t }) {
  return press(t("report:correction.showAnswer"));
}

module.exports = [
  { ...REPORT, name: "report" },
  { ...REPORT, name: "report-before-import", scenario: "reportBeforeImport" },
  { ...REPORT, name: "report-all-correct", scenario: "reportAllCorrect" },
  { ...LARGEST_REPORT, name: "report-largest", prepareCapture: scrollToViews },
  {
    ...REPORT,
    name: "report-hidden-names",
    run: async ({ press, t }) => {
      await press(t("report:hideNames"));
      await press(t("report:table.sortBy", { column: t("report:table.total") }));
    },
    prepareCapture: scrollToViews,
  },
  {
    ...REPORT,
    name: "report-questions",
    run: async ({ press, t }) => {
      await press(t("report:views.questions"));
      await press(t("report:questionNumber", { number: 2 }));
    },
    prepareCapture: scrollToViews,
  },
  {
    ...REPORT,
    name: "report-groups",
    run: ({ press, t }) => press(t("report:views.groups")),
    prepareCapture: scrollToViews,
  },
  {
    ...REPORT,
    name: "report-pupil",
    run: async ({ press, t }) => {
      await press("Élève 2");
      await press(t("report:pupil.editAnswer", { number: 1 }));
      await press(t("report:noAnswer"));
      await press(t("report:pupil.editAnswer", { number: 2 }));
    },
  },
  {
    ...LARGEST_REPORT,
    name: "report-remove-pupil",
    run: async ({ page, press, t }) => {
      await page.getByTestId("pupil-row").nth(1).click();
      await press(t("report:removePupil.action"));
    },
  },
  {
    ...REPORT,
    name: "report-remove-all",
    run: ({ press, t }) => press(t("report:removeAll.action")),
  },
  { ...CORRECTION, name: "correction-question" },
  { ...CORRECTION, name: "correction-answer", run: showAnswer },
  {
    ...LARGEST_REPORT,
    name: "correction-largest",
    path: `${CORRECTION.path}?question=23`,
    run: showAnswer,
  },
];
