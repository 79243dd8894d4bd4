import { FadeInDown } from "react-native-reanimated";

const ENTRY_DURATION_MS = 260;
const ENTRY_INTERVAL_MS = 60;

/** Returns the `entering` animation of the card at `index`. Reanimated skips it under reduced motion. */
export function createEntryAnimation(index) {
  return FadeInDown.duration(ENTRY_DURATION_MS).delay(index * ENTRY_INTERVAL_MS);
}
