/** The name and the palette of each gear, from left to right. */
export const GEAR_IDENTITIES = [
  { name: "A", tone: "yellow" },
  { name: "B", tone: "blue" },
  { name: "C", tone: "purple" },
];
