import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { REFERENCE_COLLECTIONS } from "../../fixtures/referenceClass";
import { enterText, press, pressInDialog, renderApp } from "../../support/renderApp";

const REPORT_PATHNAME = expect.stringMatching(/^\/quiz\/.{9,}$/);

/** Presses Back until the stack's root, and resolves to each pathname from the current one on. */
async function listBackPathnames() {
  const pathnames = [screen.getPathname()];
  while (router.canDismiss()) {
    await press("Back");
    pathnames.push(screen.getPathname());
  }
  return pathnames;
}

async function startQuiz() {
  await enterText("Class", "5e C");
  await press("Start the quiz");
}

async function finishQuiz() {
  await press("Finish now");
  await pressInDialog("Show the answer key");
  await press("Go to the results");
}

async function leaveQuiz() {
  await press("Close");
  await pressInDialog("Quit");
}

async function startQuizFromHome() {
  await renderApp("/");
  await press("New quiz");
  await startQuiz();
}

async function openReportFromHome() {
  await renderApp("/", { collections: REFERENCE_COLLECTIONS });
  await press("Results");
  await press("Results");
}

describe("Back leads from the report to the list, then home", () => {
  const EXPECTED_PATHNAMES = [REPORT_PATHNAME, "/quiz", "/"];

  test("after a new quiz", async () => {
    await startQuizFromHome();

    await finishQuiz();

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });

  test("after a resumed quiz", async () => {
    await startQuizFromHome();
    await leaveQuiz();
    await press("Resume");

    await finishQuiz();

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });

  test("after a reused quiz", async () => {
    await openReportFromHome();
    await press("Reuse for another class");
    await startQuiz();

    await finishQuiz();

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });

  test("after a return from the answer key", async () => {
    await openReportFromHome();
    await press("Answer key");

    await press("Go to the results");

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });
});

describe("Back leads from the list to home", () => {
  const EXPECTED_PATHNAMES = ["/quiz", "/"];

  test("after leaving a quiz", async () => {
    await startQuizFromHome();

    await leaveQuiz();

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });

  test("after deleting a quiz from its report", async () => {
    await openReportFromHome();

    await press("Delete the quiz");
    await pressInDialog("Delete");

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });

  test("after closing a new quiz's report and switching tabs", async () => {
    await startQuizFromHome();
    await finishQuiz();
    await press("Back");

    await press("Settings");
    await press("Activities");

    expect(await listBackPathnames()).toEqual(EXPECTED_PATHNAMES);
  });
});
