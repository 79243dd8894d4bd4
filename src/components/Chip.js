import { StyleSheet, View } from "react-native";

import { palettes, spacing } from "../helpers/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** A short, non-interactive status label. */
export function Chip({ label, icon, tone, isLarge = false, style }) {
  const palette = palettes[tone];

  return (
    <View style={[styles.chip, { backgroundColor: palette.tint }, style]}>
      {icon && <Icon name={icon} size={isLarge ? 22 : 16} color={palette.text} />}
      <AppText variant="number" size={isLarge ? 20 : 14} color={palette.text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: 11,
  },
  label: { flexShrink: 1 },
});
