export function isValidLabel(label) {
  return /[\p{L}\p{N}]/u.test(label);
}

/** Two labels name the same pupil when their keys are equal. */
export function getLabelKey(label) {
  return label.toLowerCase();
}

export function formatNumberedLabel(label, number) {
  return `${label} (${number})`;
}

/** Returns the label of each record, with its card number if another card has the same label. */
export function listDistinctLabels(records) {
  const cardNumbersByKey = new Map();
  for (const { label, cardNumber } of records) {
    const key = getLabelKey(label);
    if (!cardNumbersByKey.has(key)) cardNumbersByKey.set(key, new Set());
    if (cardNumber) cardNumbersByKey.get(key).add(cardNumber);
  }

  return records.map(({ label, cardNumber }) =>
    cardNumber && cardNumbersByKey.get(getLabelKey(label)).size > 1
      ? formatNumberedLabel(label, cardNumber)
      : label,
  );
}
