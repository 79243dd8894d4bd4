/** The checked window sizes, with the safe-area insets of an iPad or an iPhone. */
const WINDOW_SIZES = [
  { width: 1180, height: 820, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
].map((size) => ({ ...size, name: `${size.width}x${size.height}` }));

module.exports = { WINDOW_SIZES };
