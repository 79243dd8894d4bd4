import { StyleSheet, View } from "react-native";

import { palettes, spacing } from "../helpers/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={20} color={palettes.red.fill} />
      <AppText variant="secondary" weight="bold" color={palettes.red.text} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1 },
});
