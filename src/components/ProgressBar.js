import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors, palettes, radii } from "../helpers/theme";

/** Shows `ratio`, from 0 to 1. It is decorative: state the value in adjacent text. */
export function ProgressBar({ ratio, tone = "green", style }) {
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${ratio * 100}%`) }));
  const backgroundColor = tone === "neutral" ? colors.borderStrong : palettes[tone].fill;

  return (
    <View aria-hidden style={[styles.track, style]}>
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radii.pill },
});
