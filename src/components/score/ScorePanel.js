import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isNewBestScore } from "../../domain/games/stars";
import { formatSeed } from "../../domain/seed";
import { colors, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { HeroPanel } from "../HeroPanel";
import { Confetti } from "./Confetti";
import { CountingScore } from "./CountingScore";
import { Stars } from "./Stars";

const SIZES = {
  wide: { star: 96, score: 84 },
  compact: { star: 60, score: 60 },
  short: { star: 40, score: 44 },
};

function getSizes({ isWide, isShort }) {
  if (isWide) return SIZES.wide;
  return isShort ? SIZES.short : SIZES.compact;
}

/**
 * The result of a finished game or drill. `previousBestScore` is the best score before this round,
 * and `seed` is the class code; each is `null` if there is none. `maxScore` and `caption` are optional.
 */
export function ScorePanel({
  score,
  maxScore,
  starCount,
  previousBestScore,
  caption,
  seed = null,
}) {
  const { t } = useTranslation();
  const layout = useLayout();
  const sizes = getSizes(layout);
  const isNewBest = isNewBestScore(score, previousBestScore);
  const suffix = maxScore === undefined ? "" : ` / ${maxScore}`;
  const bestLabel = isNewBest
    ? t("score.newBest")
    : t("score.bestValue", { score: previousBestScore ?? score });
  useAnnouncement(`${t("score.label")} ${score}${suffix}. ${bestLabel}`);

  return (
    <HeroPanel style={[styles.panel, layout.isShort && styles.shortPanel]}>
      {isNewBest && <Confetti />}
      <Stars starCount={starCount} size={sizes.star} />
      <CountingScore score={score} suffix={suffix} size={sizes.score} />
      {caption && (
        <AppText size={layout.isWide ? 19 : 15} color={colors.heroTextSecondary} align="center">
          {caption}
        </AppText>
      )}
      <View style={styles.chips}>
        <Chip icon="trophy" tone={isNewBest ? "yellow" : "green"} label={bestLabel} />
        {seed !== null && (
          <Chip icon="people" tone="blue" label={t("seed.value", { seed: formatSeed(seed) })} />
        )}
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  shortPanel: { padding: spacing.lg, gap: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
