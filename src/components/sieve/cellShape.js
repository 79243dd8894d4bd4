import { radii } from "../../helpers/theme";

const WIDE_SHAPE = { margin: 3, borderRadius: radii.cell, borderWidth: 2 };
const COMPACT_SHAPE = { margin: 1, borderRadius: 8, borderWidth: 1 };

/** Returns the style that a cell's face and its highlight share. */
export function getCellShape(isCompact) {
  return isCompact ? COMPACT_SHAPE : WIDE_SHAPE;
}
