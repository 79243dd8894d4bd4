import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { HeroHeading } from "../HeroHeading";
import { HeroPanel } from "../HeroPanel";
import { PodiumIllustration } from "./PodiumIllustration";

/**
 * The stars earned in all games, with the link to the Best scores screen. It is a full-width row if
 * `isBanner`, and otherwise a cell of a CardGrid.
 */
export function StarTotalPanel({ starCount, maxStarCount, isBanner }) {
  const { t } = useTranslation("games");
  const router = useRouter();
  const { isWide } = useLayout();

  return (
    <HeroPanel style={isBanner ? styles.banner : styles.cell}>
      {isWide && (
        <View aria-hidden style={isBanner ? styles.bannerIllustration : styles.cellIllustration}>
          <PodiumIllustration height={isBanner ? 176 : 150} />
        </View>
      )}
      <View style={[styles.texts, isBanner && styles.bannerTexts]}>
        <HeroHeading
          label={t("stars.label")}
          title={
            starCount === 0 ? t("stars.none") : t("stars.total", { count: starCount, maxStarCount })
          }
          size={isBanner ? 38 : 26}
        />
        <AppText size={isBanner ? 17 : 15} color={colors.heroTextSecondary}>
          {t("stars.description")}
        </AppText>
        <Button
          label={t("bestScores.title")}
          icon="trophy"
          tone="yellow"
          style={styles.button}
          onPress={() => router.navigate("/games/best-scores")}
        />
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row-reverse", alignItems: "center" },
  bannerIllustration: { paddingHorizontal: spacing.xl },
  bannerTexts: { flex: 1, alignItems: "flex-start" },
  cell: { flexGrow: 1 },
  cellIllustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  texts: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
