import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../helpers/theme";
import { useGoBack } from "../hooks/useGoBack";
import { useLayout } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { Button } from "./Button";

/**
 * `navigation` is "back", "close" (full-screen routes) or "none" (tab roots). `children` are shown
 * at the end of the row. Without `title`, `children` take the whole row.
 */
export function ScreenHeader({ title, subtitle, navigation = "back", children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const isTabRoot = navigation === "none";

  return (
    <View style={styles.header}>
      {!isTabRoot && (
        <Button
          isIconOnly
          icon={navigation === "back" ? "arrow-back" : "close"}
          label={t(`actions.${navigation}`)}
          onPress={goBack}
        />
      )}
      {title && (
        <View style={styles.titles}>
          <AppText variant="title" role="heading" size={isWide || isTabRoot ? 30 : 21}>
            {title}
          </AppText>
          {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});
