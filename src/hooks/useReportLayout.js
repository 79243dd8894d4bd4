import { useLayout } from "./useLayout";

const MIN_SPLIT_WIDTH = 1000;
const MIN_SPLIT_HEIGHT = 700;

/**
 * `isSplit`: the report fills the window with two panes instead of scrolling as one column.
 * `isNarrow`: a phone in portrait.
 */
export function useReportLayout() {
  const { width, height, isWide, isShort } = useLayout();
  return {
    isSplit: width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT,
    isNarrow: !isWide && !isShort,
  };
}
