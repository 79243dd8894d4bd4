import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { ReportIllustration } from "./ReportIllustration";

const STEP_ICONS = { scan: "scan", export: "document-text-outline", import: "download-outline" };

/** What an import gives, and its three steps. `children` end the card. */
export function ImportGuide({ children }) {
  const { t } = useTranslation("report");
  const { isShort } = useLayout();

  return (
    <Card entryIndex={0} style={styles.card}>
      <EmptyState
        illustration={!isShort && <ReportIllustration />}
        title={t("empty.title")}
        message={t("empty.message")}
      >
        <View style={styles.steps}>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <View key={step} style={styles.step}>
              <View style={styles.icon}>
                <Icon name={icon} color={palettes.green.text} />
              </View>
              <AppText size={16} style={styles.text}>
                {t(`empty.steps.${step}`)}
              </AppText>
            </View>
          ))}
        </View>
      </EmptyState>
      <View style={styles.footer}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  steps: { width: "100%", maxWidth: 460, gap: spacing.md },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  icon: { padding: 10, borderRadius: radii.cell, backgroundColor: palettes.green.tint },
  text: { flex: 1 },
  footer: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
