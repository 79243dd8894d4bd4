import { screen, within } from "@testing-library/react-native";

import { getStorageKey } from "../../../src/context/persistence/collections";
import { createClassResults, simulateClassAnswers } from "../../fixtures/createClassResults";
import { createSession } from "../../fixtures/createSession";
import { PHONE, press, pressInDialog, renderApp } from "../../support/renderApp";

function renderList(quizSessions, pupilResults = []) {
  return renderApp("/quiz", { collections: { quizSessions, pupilResults } });
}

function listClassLabels() {
  return screen
    .queryAllByTestId("session-row")
    .map((row) => within(row).getByTestId("user-text").props.children);
}

test("the empty state says how to start a quiz", async () => {
  await renderList([]);

  expect(screen.getByText("No quiz yet, start one from Activities.")).toBeOnTheScreen();
});

test("New quiz opens the set-up", async () => {
  await renderApp("/quiz", { language: "fr", windowSize: PHONE });

  await press("Nouveau quiz");

  expect(screen).toHavePathname("/quiz/new");
});

test("lists the newest session first", async () => {
  await renderList(["older", "newer"].map((id) => createSession({ id, classLabel: id })));

  expect(listClassLabels()).toEqual(["newer", "older"]);
});

test.each([
  ["Not started", "Start", "/run/session-1", { status: "draft", shownQuestionCount: 0 }],
  ["In progress", "Resume", "/run/session-1", { status: "running", shownQuestionCount: 4 }],
  ["Finished", "Results", "/quiz/session-1", { status: "finished" }],
])("a session marked %s offers %s, which opens %s", async (status, action, pathname, fields) => {
  await renderList([createSession(fields)]);
  expect(screen.getByText(status)).toBeOnTheScreen();

  await press(action);

  expect(screen).toHavePathname(pathname);
});

test("a finished session shows its question and pupil counts", async () => {
  const session = createSession({ shownQuestionCount: 7 });

  await renderList([session], createClassResults(session, simulateClassAnswers(session, 3)));

  expect(screen.getByText("12 January 2027 · 7 questions · 3 pupils")).toBeOnTheScreen();
});

test("a class label that looks like a placeholder stays text", async () => {
  await renderList([createSession({ classLabel: "{{count}} $t(x)" })]);

  expect(listClassLabels()).toEqual(["{{count}} $t(x)"]);
});

test("a stored session with an unknown question is left out", async () => {
  await renderList([createSession(), createSession({ id: "other", questionIds: ["unknown"] })]);

  expect(listClassLabels()).toHaveLength(1);
});

test("a long list renders only its first rows", async () => {
  const session = createSession();

  await renderList(Array.from({ length: 200 }, (_, index) => ({ ...session, id: `s${index}` })));

  expect(listClassLabels().length).toBeLessThan(20);
});

describe("deletion", () => {
  const session = createSession();

  async function openConfirmation(otherResults = []) {
    const services = await renderList(
      [session],
      [...createClassResults(session, simulateClassAnswers(session, 3)), ...otherResults],
    );
    await press("Delete the quiz");
    return services;
  }

  test("removes the session and its results", async () => {
    const { storage } = await openConfirmation();

    await pressInDialog("Delete");

    expect(listClassLabels()).toEqual([]);
    expect(storage.getCollection("quizSessions")).toEqual([]);
    expect(storage.getCollection("pupilResults")).toEqual([]);
  });

  test("writes the results before the sessions", async () => {
    const { storage } = await openConfirmation();
    const setSpy = jest.spyOn(storage, "set");

    await pressInDialog("Delete");

    expect(setSpy.mock.calls.map(([key]) => key)).toEqual(
      ["pupilResults", "quizSessions"].map(getStorageKey),
    );
  });

  test("leaves the stored session alone if only the write of the results fails", async () => {
    const { storage } = await openConfirmation();
    jest.spyOn(storage, "set").mockRejectedValueOnce(new Error("Simulated write failure."));

    await pressInDialog("Delete");

    expect(storage.getCollection("quizSessions")).toEqual([session]);
  });

  test("keeps the results whose session is missing", async () => {
    const orphanResults = createClassResults({ ...session, id: "missing" }, [
      ["Léa", "A".repeat(15)],
    ]);
    const { storage } = await openConfirmation(orphanResults);

    await pressInDialog("Delete");

    expect(storage.getCollection("pupilResults")).toEqual(orphanResults);
  });

  test("does nothing when cancelled", async () => {
    await openConfirmation();

    await pressInDialog("Cancel");

    expect(listClassLabels()).toEqual(["5e B"]);
  });

  test("keeps the session and says so if its results cannot be removed", async () => {
    const { storage } = await openConfirmation();
    jest.spyOn(storage, "set").mockRejectedValue(new Error("Simulated write failure."));

    await pressInDialog("Delete");

    expect(screen.getByText("The quiz could not be deleted. Please try again.")).toBeOnTheScreen();
    expect(listClassLabels()).toEqual(["5e B"]);
  });

  test("can be retried after a failure", async () => {
    const { storage } = await openConfirmation();
    jest.spyOn(storage, "set").mockRejectedValueOnce(new Error("Simulated write failure."));
    await pressInDialog("Delete");

    await pressInDialog("Delete");

    expect(storage.getCollection("quizSessions")).toEqual([]);
    expect(storage.getCollection("pupilResults")).toEqual([]);
  });
});
