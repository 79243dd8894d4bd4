module.exports = [
  { name: "settings", path: "/settings" },
  {
    name: "settings-clear-confirmation",
    path: "/settings",
    run: ({ press, t }) => press(t("settings:bestScores.action")),
  },
  { name: "settings-unreadable-data", path: "/settings", scenario: "unreadableData" },
  {
    name: "settings-write-failure",
    path: "/settings",
    scenario: "failingWrites",
    run: ({ press, t }) => press(t("settings:sound.switch")),
  },
  { name: "not-found", path: "/unknown" },
];
