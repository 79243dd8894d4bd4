import { useWindowDimensions } from "react-native";

const MIN_WIDE_WIDTH = 700;
const MIN_WIDE_HEIGHT = 560;

/**
 * Describes the live window. `isWide`: a tablet in either orientation, with two panes and the app's
 * keypad. `isShort`: a phone in landscape. Neither: a phone in portrait.
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const isWide = width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
  const isShort = isLandscape && height < MIN_WIDE_HEIGHT;
  return { width, height, fontScale, isLandscape, isWide, isShort };
}
