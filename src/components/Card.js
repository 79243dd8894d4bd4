import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { createEntryAnimation } from "../helpers/motion";
import { palettes, radii, spacing } from "../helpers/theme";
import { AppText } from "./AppText";

/** `accessory` is shown opposite `title`. `entryIndex`, if given, staggers an entry animation. */
export function Card({ title, accessory, tone = "neutral", entryIndex, style, children, ...rest }) {
  const palette = palettes[tone];

  return (
    <Animated.View
      entering={entryIndex === undefined ? undefined : createEntryAnimation(entryIndex)}
      style={[styles.card, { backgroundColor: palette.tint, borderColor: palette.border }, style]}
      {...rest}
    >
      {title && (
        <View style={styles.header}>
          <AppText
            variant="label"
            role="heading"
            color={tone === "neutral" ? undefined : palette.text}
            style={styles.title}
          >
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 2,
    borderBottomWidth: 5,
    padding: spacing.lg,
    gap: spacing.md,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
