import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { HeroPanel } from "../HeroPanel";
import { PodiumIllustration } from "./PodiumIllustration";

/** The stars earned in all games, with the link to the Best scores screen. */
export function StarTotalPanel({ starCount, maxStarCount }) {
  const { t } = useTranslation("games");
  const router = useRouter();
  const { isWide, isLandscape } = useLayout();
  const hasIllustration = isWide || isLandscape;

  return (
    <HeroPanel style={styles.panel}>
      <View style={styles.texts}>
        <AppText variant="label" color={colors.heroTextSecondary}>
          {t("stars.label")}
        </AppText>
        <AppText variant="title" role="heading" size={isWide ? 38 : 26} color={colors.heroText}>
          {starCount === 0 ? t("stars.none") : t("stars.total", { count: starCount, maxStarCount })}
        </AppText>
        <AppText size={isWide ? 17 : 15} color={colors.heroTextSecondary}>
          {t("stars.description")}
        </AppText>
        <Button
          label={t("bestScores.title")}
          icon="trophy"
          tone="yellow"
          style={[styles.button, hasIllustration && styles.inlineButton]}
          onPress={() => router.navigate("/games/best-scores")}
        />
      </View>
      {hasIllustration && (
        <View aria-hidden style={styles.illustration}>
          <PodiumIllustration height={isWide && isLandscape ? 176 : 130} />
        </View>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  button: { marginTop: spacing.sm },
  inlineButton: { alignSelf: "flex-start" },
  illustration: { paddingHorizontal: spacing.xl },
});
