import { StyleSheet, View } from "react-native";

import { palettes, radii, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";

export function SettingCard({ title, icon, tone, children }) {
  const palette = palettes[tone];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.badge, { backgroundColor: palette.fill, borderColor: palette.shade }]}>
          <Icon name={icon} size={24} color={palette.onFill} />
        </View>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  badge: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.cell,
    borderBottomWidth: 4,
  },
});
