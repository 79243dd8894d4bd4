import { isAbsent } from "../quiz/scoreAnswers";

// Numeric collation puts "Pupil 2" before "Pupil 10". French and English share one collation order.
const labelCollator = new Intl.Collator("fr", { numeric: true });

function compareLabels(a, b) {
  return labelCollator.compare(a.pupilLabel, b.pupilLabel);
}

/** `scoreKey` is a topic or "total". */
export function getScore(result, scoreKey) {
  return scoreKey === "total" ? result.total : (result.scoreByTopic[scoreKey] ?? 0);
}

/**
 * Returns a copy of `results` sorted by `key`: "label", a topic or "total". Equal scores are in label
 * order, and absent pupils follow all scores in both directions.
 */
export function sortResults(results, { key, isDescending = false }) {
  const direction = isDescending ? -1 : 1;
  if (key === "label") return [...results].sort((a, b) => direction * compareLabels(a, b));

  const presentResults = results
    .filter((result) => !isAbsent(result))
    .sort((a, b) => direction * (getScore(a, key) - getScore(b, key)) || compareLabels(a, b));
  return [...presentResults, ...results.filter(isAbsent).sort(compareLabels)];
}

/** Returns the present pupils who scored below half of `maxScore` on `topic`, lowest score first. */
export function listSupportGroup(results, topic, maxScore) {
  const members = results.filter(
    (result) => !isAbsent(result) && getScore(result, topic) < maxScore / 2,
  );
  return sortResults(members, { key: topic });
}
