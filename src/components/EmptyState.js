import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../helpers/theme";
import { AppText } from "./AppText";

/** An illustration, a sentence and, as `children`, the next action. */
export function EmptyState({ illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      <View aria-hidden>{illustration}</View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.sm,
  },
  texts: { maxWidth: 460, gap: spacing.xs },
});
