import { screen, within } from "@testing-library/react-native";

import { SAMPLE_RESULTS_FILE } from "../../dev/sampleResultsFile";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../src/hooks/useDoubleTapGuard";
import { advanceTime, enterText, press, pressInDialog, renderApp } from "../support/renderApp";

/** Creates the default quiz from the home screen, and runs it up to its answer key. */
async function runDefaultQuiz() {
  await press("New quiz");
  await enterText("Class", "5e B");
  await press("Start the quiz");
  for (let index = 1; index < 15; index += 1) await press("Next");
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await press("Show the answer key");
}

function readAnswerKey() {
  return screen
    .getAllByLabelText(/^Question \d+: [A-D]$/)
    .map(({ props }) => props["aria-label"].at(-1));
}

test("check 10: a 15-question quiz ends on a key of 15 letters and is listed as finished", async () => {
  await renderApp("/");
  await runDefaultQuiz();

  expect(readAnswerKey()).toHaveLength(15);

  await press("Close");

  const row = within(screen.getByTestId("session-row"));
  expect(screen.getByRole("heading", { name: "Quiz results" })).toBeOnTheScreen();
  expect(row.getByText("5e B")).toBeOnTheScreen();
  expect(row.getByText("Finished")).toBeOnTheScreen();
});

test("a whole lesson: create, run, import the dev entry's file, overwrite and delete", async () => {
  const pickResultsFile = jest.fn().mockResolvedValueOnce(SAMPLE_RESULTS_FILE);
  const { storage } = await renderApp("/", { pickResultsFile });
  await runDefaultQuiz();
  pickResultsFile.mockResolvedValueOnce(["Élève 1", ...readAnswerKey()].join(";"));
  await press("Go to the results");

  await press("Import");
  expect(screen.getAllByTestId("pupil-row")).toHaveLength(26);

  await press("Import");
  await pressInDialog("Replace");
  expect(within(screen.getByLabelText("Élève 1")).getByText("15 / 15")).toBeOnTheScreen();
  expect(storage.getCollection("pupilResults")).toHaveLength(26);

  await press("Delete the quiz");
  await pressInDialog("Delete");
  expect(screen.getByText("No quiz yet, start one from Activities.")).toBeOnTheScreen();
  expect(storage.getCollection("quizSessions")).toEqual([]);
  expect(storage.getCollection("pupilResults")).toEqual([]);
});
