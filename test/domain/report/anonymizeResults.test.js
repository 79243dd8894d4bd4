import { anonymizeResults } from "../../../src/domain/report/anonymizeResults";
import { REFERENCE_RESULTS } from "../../fixtures/referenceClass";

function listIds(results) {
  return results.map(({ id }) => id);
}

test("every label is replaced by a distinct number", () => {
  const labels = anonymizeResults(REFERENCE_RESULTS, String).map(({ pupilLabel }) => pupilLabel);

  expect(labels).toEqual(["1", "2", "3", "4", "5", "6"]);
});

test("the numbers do not follow the order of the file", () => {
  expect(listIds(anonymizeResults(REFERENCE_RESULTS, String))).not.toEqual(
    listIds(REFERENCE_RESULTS),
  );
});

test("a pupil keeps their number when scores change", () => {
  const rescoredResults = REFERENCE_RESULTS.map((result) => ({ ...result, total: 0 }));

  expect(listIds(anonymizeResults(rescoredResults, String))).toEqual(
    listIds(anonymizeResults(REFERENCE_RESULTS, String)),
  );
});
