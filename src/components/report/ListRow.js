import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, colors, spacing } from "../../helpers/theme";

/** A pressable row with a separator. Screen readers read `label`, then `description`. */
export function ListRow({ label, description, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={description}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressedRow]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  pressedRow: { backgroundColor: colors.background },
});
