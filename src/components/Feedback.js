import { StyleSheet, View } from "react-native";

import { palettes, radii, spacing } from "../helpers/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const KINDS = {
  correct: { tone: "green", icon: "checkmark-circle" },
  incorrect: { tone: "red", icon: "close-circle" },
  warning: { tone: "yellow", icon: "alert-circle" },
  hint: { tone: "yellow", icon: "bulb" },
  info: { tone: "blue", icon: "information-circle" },
};

/** An icon and a reason, announced to screen readers. `kind` is a key of `KINDS`. */
export function Feedback({ kind, title, message, style, children }) {
  const { tone, icon } = KINDS[kind];
  const palette = palettes[tone];
  useAnnouncement([title, message].filter(Boolean).join(" "));

  return (
    <View
      style={[styles.box, { backgroundColor: palette.tint, borderColor: palette.border }, style]}
    >
      <Icon name={icon} size={24} color={palette.text} />
      <View style={styles.texts}>
        {title && (
          <AppText weight="extraBold" color={palette.text}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText size={16} color={palette.text}>
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
  texts: { flex: 1, gap: spacing.xs },
});
