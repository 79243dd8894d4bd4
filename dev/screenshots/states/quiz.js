const scenario = "quizSessions";

module.exports = [
  { name: "quiz-setup", path: "/quiz/new" },
  {
    name: "quiz-setup-longest",
    path: "/quiz/new",
    run: async ({ fill, press, t }) => {
      await fill(t("quiz:setup.classLabel"), "5e B");
      await press(t("quiz:topics.divisors.name"));
      await press("30");
    },
  },
  {
    name: "quiz-setup-invalid",
    path: "/quiz/new",
    run: async ({ press, t }) => {
      await press(t("quiz:setup.start"));
      for (const topic of ["vocabulary", "divisors", "rules"]) {
        await press(t(`quiz:topics.${topic}.name`));
      }
    },
  },
  { name: "quiz-setup-reuse", path: "/quiz/new?source=imported", scenario },
  { name: "quiz-run", path: "/run/running", scenario },
  ...["prompt", "sentences", "lists"].map((sessionId) => ({
    name: `quiz-run-longest-${sessionId}`,
    path: `/run/${sessionId}`,
    scenario: "quizLongestQuestions",
  })),
  {
    name: "quiz-run-finish-confirmation",
    path: "/run/running",
    scenario,
    run: ({ press, t }) => press(t("quiz:finish.action")),
  },
  {
    name: "quiz-run-leave-confirmation",
    path: "/run/running",
    scenario,
    run: ({ press, t }) => press(t("actions.close")),
  },
  { name: "quiz-answer-key", path: "/run/imported", scenario },
  { name: "quiz-answer-key-longest", path: "/run/longest", scenario },
  { name: "quiz-answer-key-cut-short", path: "/run/cut-short", scenario },
  { name: "quiz-list", path: "/quiz", scenario },
  { name: "quiz-list-empty", path: "/quiz" },
  {
    name: "quiz-list-delete-confirmation",
    path: "/quiz",
    scenario,
    run: ({ press, t }) => press(t("quiz:deletion.action")),
  },
];
