import { COLUMN_COUNT } from "../domain/sieve/gridGeometry";
import { fitFontSize } from "../helpers/fitFontSize";
import { useElementSize } from "./useElementSize";
import { useLayout } from "./useLayout";

const WIDE_CELL = { minHeight: 49, horizontalInset: 14, maxFontSize: 22 };
const COMPACT_CELL = { minHeight: 33, horizontalInset: 7, maxFontSize: 16 };

/**
 * Fits the rows of a sieve up to `maxNumber` in the viewport that `onLayout` measures. Rows that
 * would be too small keep a minimum height, and the grid `isScrollable`.
 */
export function useSieveLayout(maxNumber) {
  const { isWide } = useLayout();
  const [{ width, height }, onLayout] = useElementSize(
    isWide ? { width: 780, height: 620 } : { width: 358, height: 354 },
  );
  const { minHeight, horizontalInset, maxFontSize } = isWide ? WIDE_CELL : COMPACT_CELL;
  const rowCount = maxNumber / COLUMN_COUNT;
  const cellWidth = width / COLUMN_COUNT;

  return {
    geometry: { cellWidth, cellHeight: Math.max(minHeight, height / rowCount), rowCount },
    viewportHeight: height,
    fontSize: fitFontSize(String(maxNumber), cellWidth - horizontalInset, maxFontSize),
    isCompact: !isWide,
    isScrollable: rowCount * minHeight > height,
    onLayout,
  };
}
