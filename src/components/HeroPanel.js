import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../helpers/theme";

const OUTLINE_INSET = 8;

export function HeroPanel({ style, children, ...viewProps }) {
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <View style={styles.outline} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.heroBackground,
    borderRadius: radii.hero,
    borderBottomWidth: 5,
    borderColor: colors.heroShade,
    padding: spacing.xl,
    gap: spacing.md,
  },
  outline: {
    position: "absolute",
    top: OUTLINE_INSET,
    right: OUTLINE_INSET,
    bottom: OUTLINE_INSET,
    left: OUTLINE_INSET,
    borderRadius: radii.hero - OUTLINE_INSET,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.heroOutline,
    pointerEvents: "none",
  },
});
