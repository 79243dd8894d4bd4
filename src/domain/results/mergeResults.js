import { isAbsent, scoreAnswers } from "../quiz/scoreAnswers";
import { formatNumberedLabel, getLabelKey } from "./pupilLabels";

function indexByLabel(results) {
  return new Map(results.map((result) => [getLabelKey(result.pupilLabel), result]));
}

/**
 * Returns the `rows` that can change the stored results: a row with no answers is dropped when its
 * pupil is stored. Each gains `matchedLabel`, the label that it would overwrite: for the nth row of
 * a label, that is the stored "label (n)", if there is one.
 */
function listEffectiveRows(storedByLabel, rows) {
  const occurrenceCounts = new Map();
  return rows
    .map((row) => {
      const key = getLabelKey(row.pupilLabel);
      const occurrenceNumber = (occurrenceCounts.get(key) ?? 0) + 1;
      occurrenceCounts.set(key, occurrenceNumber);
      const pupilLabel = formatNumberedLabel(row.pupilLabel, occurrenceNumber);
      const isStored = occurrenceNumber > 1 && storedByLabel.has(getLabelKey(pupilLabel));
      return { ...row, matchedLabel: isStored ? pupilLabel : row.pupilLabel };
    })
    .filter((row) => !isAbsent(row) || !storedByLabel.has(getLabelKey(row.matchedLabel)));
}

/**
 * Returns `{ pupilLabel, hasCorrections }` for each label of `rows` that `storedResults` or an
 * earlier row already has. `hasCorrections` means that overwriting would discard a correction.
 */
export function findDuplicates(storedResults, rows) {
  const storedByLabel = indexByLabel(storedResults);
  const usedKeys = new Set(storedByLabel.keys());
  const duplicatesByLabel = new Map();
  for (const { matchedLabel: pupilLabel } of listEffectiveRows(storedByLabel, rows)) {
    const key = getLabelKey(pupilLabel);
    if (usedKeys.has(key)) {
      const hasCorrections = storedByLabel.get(key)?.correctedQuestionIndexes?.length > 0;
      duplicatesByLabel.set(key, { pupilLabel, hasCorrections });
    }
    usedKeys.add(key);
  }
  return [...duplicatesByLabel.values()];
}

/** Returns `rows` with each label that is already used replaced by the first unused "label (n)". */
function numberDuplicateRows(storedByLabel, rows) {
  const usedKeys = new Set(storedByLabel.keys());
  const reservedKeys = new Set([...usedKeys, ...indexByLabel(rows).keys()]);
  const lastNumbers = new Map();

  return rows.map((row) => {
    const key = getLabelKey(row.pupilLabel);
    if (!usedKeys.has(key)) {
      usedKeys.add(key);
      return row;
    }
    let number = (lastNumbers.get(key) ?? 1) + 1;
    while (reservedKeys.has(formatNumberedLabel(key, number))) number += 1;
    lastNumbers.set(key, number);
    return { ...row, pupilLabel: formatNumberedLabel(row.pupilLabel, number) };
  });
}

/**
 * Scores `rows` against `questions` and adds them to one session's `storedResults`.
 * `duplicateStrategy` is "overwrite" or "keepBoth"; `createId` returns a new result id.
 * Returns `{ sessionResults, importedCount }`, the latter counting added and overwritten results.
 */
export function mergeResults(
  storedResults,
  { rows, sessionId, questions, duplicateStrategy, createId },
) {
  const resultsByLabel = indexByLabel(storedResults);
  const effectiveRows = listEffectiveRows(resultsByLabel, rows);
  const importedRows =
    duplicateStrategy === "keepBoth"
      ? numberDuplicateRows(resultsByLabel, effectiveRows)
      : effectiveRows.map(({ matchedLabel, answers }) => ({ pupilLabel: matchedLabel, answers }));

  const resultsById = new Map(storedResults.map((result) => [result.id, result]));
  const importedIds = new Set();
  for (const { pupilLabel, answers } of importedRows) {
    const key = getLabelKey(pupilLabel);
    if (resultsByLabel.has(key) && isAbsent({ answers })) continue;

    const id = resultsByLabel.get(key)?.id ?? createId();
    const result = { id, sessionId, pupilLabel, answers, ...scoreAnswers(answers, questions) };
    resultsByLabel.set(key, result);
    resultsById.set(id, result);
    importedIds.add(id);
  }
  return { sessionResults: [...resultsById.values()], importedCount: importedIds.size };
}
