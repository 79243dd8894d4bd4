import { listSupportGroup, sortResults } from "../../../src/domain/report/pupilScores";
import { createClassResults } from "../../fixtures/createClassResults";
import { REFERENCE_RESULTS, REFERENCE_SESSION } from "../../fixtures/referenceClass";

function listLabels(results) {
  return results.map(({ pupilLabel }) => pupilLabel);
}

function sortLabels(labels) {
  const entries = labels.map((label) => [label, "ABCDAB"]);
  return listLabels(sortResults(createClassResults(REFERENCE_SESSION, entries), { key: "label" }));
}

test("labels sort regardless of accents and case", () => {
  expect(sortLabels(["Zoé", "Émile", "adam"])).toEqual(["adam", "Émile", "Zoé"]);
});

test("numbers in labels sort by value", () => {
  expect(sortLabels(["Élève 10", "Élève 2"])).toEqual(["Élève 2", "Élève 10"]);
});

test.each([false, true])("an absent pupil is last when isDescending is %s", (isDescending) => {
  const sortedResults = sortResults(REFERENCE_RESULTS, { key: "total", isDescending });

  expect(sortedResults.at(-1).pupilLabel).toBe("Noah");
});

test("a support group excludes absent pupils and those at exactly half", () => {
  expect(listLabels(listSupportGroup(REFERENCE_RESULTS, "divisors", 2))).toEqual(["Léa"]);
});

test("a topic without a scored question has no support group", () => {
  expect(listSupportGroup(REFERENCE_RESULTS, "rules", 0)).toEqual([]);
});
