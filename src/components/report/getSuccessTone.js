/** Returns the palette name for a success `ratio`. Red matches the support groups: below half. */
export function getSuccessTone(ratio) {
  if (ratio >= 0.75) return "green";
  return ratio >= 0.5 ? "yellow" : "red";
}
