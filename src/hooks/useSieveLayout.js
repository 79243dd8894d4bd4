import { COLUMN_COUNT } from "../domain/sieve/gridGeometry";
import { fitFontSize } from "../helpers/fitFontSize";
import { useElementSize } from "./useElementSize";
import { useLayout } from "./useLayout";

const WIDE_CELL = { minHeight: 49, horizontalInset: 14, maxFontSize: 22 };
const COMPACT_CELL = { minHeight: 33, horizontalInset: 7, maxFontSize: 16 };
/** The half row shows that a larger grid scrolls. */
const MAX_VISIBLE_ROW_COUNT = 10.5;

/**
 * Fits the rows of a sieve up to `maxNumber` in the viewport that `onLayout` measures. If they
 * do not all fit, the grid `isScrollable`.
 */
export function useSieveLayout(maxNumber) {
  const { isWide } = useLayout();
  const [{ width, height }, onLayout] = useElementSize(
    isWide ? { width: 780, height: 620 } : { width: 358, height: 354 },
  );
  const { minHeight, horizontalInset, maxFontSize } = isWide ? WIDE_CELL : COMPACT_CELL;
  const rowCount = maxNumber / COLUMN_COUNT;
  const cellWidth = width / COLUMN_COUNT;
  const cellHeight = Math.max(minHeight, height / Math.min(rowCount, MAX_VISIBLE_ROW_COUNT));

  return {
    geometry: { cellWidth, cellHeight, rowCount },
    viewportHeight: height,
    fontSize: fitFontSize(String(maxNumber), cellWidth - horizontalInset, maxFontSize),
    isCompact: !isWide,
    isScrollable: rowCount > Math.min(height / minHeight, MAX_VISIBLE_ROW_COUNT),
    onLayout,
  };
}
