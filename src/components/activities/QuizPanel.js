import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { HeroHeading } from "../HeroHeading";
import { HeroPanel } from "../HeroPanel";
import { ChoicesIllustration } from "./ChoicesIllustration";

const MAX_CARD_WIDTH = 96;

export function QuizPanel() {
  const { t } = useTranslation("activities");
  const router = useRouter();
  const { width, isWide, isShort } = useLayout();
  const isRow = isWide || isShort;
  const illustration = (
    <ChoicesIllustration cardWidth={Math.min(width * (isRow ? 0.08 : 0.07), MAX_CARD_WIDTH)} />
  );

  return (
    <HeroPanel style={[styles.panel, isWide && styles.widePanel]}>
      <View style={[styles.content, isWide && styles.wideContent]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <HeroHeading label={t("quiz.label")} title={t("quiz.title")} size={isWide ? 38 : 25} />
          </View>
          {!isRow && illustration}
        </View>
        <AppText size={isWide ? 17 : 15} color={colors.heroTextSecondary}>
          {t("quiz.description")}
        </AppText>
        <View style={styles.actions}>
          <Button
            label={t("quiz.create")}
            icon={isRow ? "arrow-forward" : undefined}
            tone="yellow"
            style={!isRow && styles.growingButton}
            onPress={() => router.navigate("/quiz/new")}
          />
          <Button
            label={t("quiz.results")}
            icon={isRow ? "stats-chart" : undefined}
            style={!isRow && styles.growingButton}
            onPress={() => router.navigate("/quiz")}
          />
        </View>
      </View>
      {isRow && illustration}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", padding: 20, gap: spacing.lg },
  widePanel: { paddingHorizontal: spacing.xxl, paddingVertical: 28 },
  content: { flex: 1, gap: spacing.xs },
  wideContent: { gap: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md, marginTop: spacing.sm },
  growingButton: { flexGrow: 1 },
});
