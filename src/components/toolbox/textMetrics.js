// Advance widths in Inter's heaviest weights, as fractions of the font size.
const DIGIT_WIDTH = 0.67;
const SEPARATOR_WIDTH = 0.28;

/** Estimates the width of mathematical `text` at a font size of 1. */
export function measureText(text) {
  const separatorCount = text.match(/[\s,()]/g)?.length ?? 0;
  return (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

/** Returns the largest font size from `min` to `max` at which each of `texts` fits in `width`. */
export function fitTextSize(texts, width, { min, max }) {
  const sizes = texts.map((text) => Math.floor(width / measureText(text)));
  return Math.max(min, Math.min(max, ...sizes));
}
