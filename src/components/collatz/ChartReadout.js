import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";

const MARKER_SIZE = 20;
const LABEL_OFFSET = 16;
const MAX_LABEL_WIDTH = 220;
const MAX_LABEL_HEIGHT = 52;

/** Marks the point `x`, `y` of a chart, with `text` on its right unless the room is on its left. */
export function ChartReadout({ x, y, text, layout }) {
  const { width, bottom } = layout;
  const sideStyle =
    width - x > Math.min(x, MAX_LABEL_WIDTH)
      ? { left: x + LABEL_OFFSET, right: 0, alignItems: "flex-start" }
      : { left: 0, right: width - x + LABEL_OFFSET, alignItems: "flex-end" };
  const labelTop = Math.min(y - LABEL_OFFSET, bottom - MAX_LABEL_HEIGHT);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.guide, { left: x - 1, top: y, height: bottom - y }]} />
      <View style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]} />
      <View style={[styles.labelFrame, sideStyle, { top: labelTop }]}>
        <View style={styles.label}>
          <AppText variant="number" size={15} color={colors.surface} isFixedSize>
            {text}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
  guide: { position: "absolute", width: 2, backgroundColor: colors.textPrimary, opacity: 0.25 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3.5,
    borderColor: colors.textPrimary,
  },
  labelFrame: { position: "absolute" },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: 11,
    backgroundColor: colors.textPrimary,
  },
});
