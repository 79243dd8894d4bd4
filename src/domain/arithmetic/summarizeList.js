/**
 * Splits `items` into `{ head, omitted, tail }`. A list of at most `maxCount` items is all `head`;
 * a longer one keeps its first `headCount` and last `tailCount` items.
 */
export function summarizeList(items, { maxCount, headCount, tailCount }) {
  if (items.length <= maxCount) return { head: items, omitted: [], tail: [] };

  const tailIndex = items.length - tailCount;
  return {
    head: items.slice(0, headCount),
    omitted: items.slice(headCount, tailIndex),
    tail: items.slice(tailIndex),
  };
}
