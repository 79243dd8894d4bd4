module.exports = [
  { name: "activities", path: "/" },
  { name: "activities-in-progress", path: "/", scenario: "activitiesInProgress" },
  {
    name: "activities-completed",
    path: "/",
    scenario: "activitiesCompleted",
    prepareCapture: ({ findControl, t }) =>
      findControl(t("activities:syracuse.title")).scrollIntoViewIfNeeded(),
  },
];
