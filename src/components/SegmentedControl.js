import { Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, colors, radii, spacing } from "../helpers/theme";
import { AppText } from "./AppText";

/** A single choice among `options`: `[{ value, label }]`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selectedSegment,
              pressed && styles.pressedSegment,
            ]}
          >
            <AppText
              variant="secondary"
              weight="extraBold"
              align="center"
              color={isSelected ? colors.textPrimary : colors.textSecondary}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.cell + 3,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.cell,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  pressedSegment: { opacity: 0.55 },
});
