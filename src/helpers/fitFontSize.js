/** Advance width of a tabular digit in Inter Black, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;

/** Returns the largest font size, up to `maxSize`, at which the digits of `text` fit in `width`. */
export function fitFontSize(text, width, maxSize) {
  return Math.min(maxSize, Math.floor(width / (text.length * DIGIT_WIDTH_RATIO)));
}
