import { StyleSheet, View } from "react-native";

import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

/** The content of a toast. `type` is "danger" for a failure; any other type is a confirmation. */
export function Toast({ message, type }) {
  const isFailure = type === "danger";
  useAnnouncement(message);

  return (
    <View style={styles.toast}>
      <Icon
        name={isFailure ? "alert-circle" : "checkmark-circle"}
        color={palettes[isFailure ? "red" : "green"].onHero}
      />
      <AppText size={16} weight="bold" color={colors.surface} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 520,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.textPrimary,
  },
  message: { flexShrink: 1 },
});
