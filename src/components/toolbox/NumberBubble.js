import { StyleSheet, View } from "react-native";

import { palettes } from "../../helpers/theme";
import { AppText } from "../AppText";
import { measureText } from "./textMetrics";

// As fractions of the bubble's height.
const FONT_RATIO = 0.46;
const PADDING_RATIO = 0.3;

/** Returns the width of the bubble of height `size` that shows `label`. */
export function measureBubbleWidth(label, size) {
  return size * Math.max(1, measureText(label) * FONT_RATIO + PADDING_RATIO);
}

/** A number in a diagram: a disc of height `size`, stretched for a long `label`. */
export function NumberBubble({ label, tone, size, style }) {
  const palette = palettes[tone];
  const bubbleStyle = {
    width: measureBubbleWidth(label, size),
    height: size,
    borderRadius: size / 2,
    backgroundColor: palette.fill,
    borderColor: palette.shade,
  };

  return (
    <View style={[styles.bubble, bubbleStyle, style]}>
      <AppText variant="number" size={size * FONT_RATIO} color={palette.onFill} isFixedSize>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderBottomWidth: 3.5,
  },
});
