import { Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, colors, palettes, radii, spacing } from "../helpers/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** A labelled on/off control whose whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange, tone = "green" }) {
  const trackColor = value ? palettes[tone].fill : colors.textSecondary;

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <View style={styles.texts}>
        <AppText weight="bold">{label}</AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      <View style={[styles.track, { backgroundColor: trackColor }, value && styles.enabledTrack]}>
        <View style={styles.thumb}>
          <Icon name={value ? "checkmark" : "close"} size={16} color={trackColor} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  pressedRow: { opacity: 0.6 },
  texts: { flexGrow: 1, flexShrink: 1 },
  track: { width: 56, padding: 3, borderRadius: radii.pill, alignItems: "flex-start" },
  enabledTrack: { alignItems: "flex-end" },
  thumb: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
