import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computeStarCount, countPointsToNextStar, isNewBestScore } from "../../domain/games/stars";
import { formatSeed } from "../../domain/seed";
import { fitFontSize } from "../../helpers/fitFontSize";
import { colors, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { HeroPanel } from "../HeroPanel";
import { Confetti } from "./Confetti";
import { CountingScore } from "./CountingScore";
import { Stars } from "./Stars";

/** The screen margins and panel padding beside the score. */
const HORIZONTAL_MARGIN = 80;
const SIZES = {
  wide: { star: 130, score: 120 },
  compact: { star: 60, score: 60 },
  short: { star: 40, score: 40 },
};

function getSizes({ isWide, isShort }) {
  if (isWide) return SIZES.wide;
  return isShort ? SIZES.short : SIZES.compact;
}

/**
 * The result of `round`, from `useRound`. Stars are counted against `targetScore`. `maxScore` and
 * `caption` are optional.
 */
export function ScorePanel({ round, score, maxScore, targetScore = maxScore, caption }) {
  const { previousBestScore, seed } = round;
  const { t } = useTranslation();
  const layout = useLayout();
  const sizes = getSizes(layout);
  const isNewBest = isNewBestScore(score, previousBestScore);
  const suffix = maxScore === undefined ? "" : ` / ${maxScore}`;
  const paneWidth = layout.isLandscape ? layout.width / 2 : layout.width;
  const scoreSize = fitFontSize(`${score}${suffix}`, paneWidth - HORIZONTAL_MARGIN, sizes.score);
  const bestLabel = isNewBest
    ? t("score.newBest")
    : t("score.bestValue", { score: previousBestScore ?? score });
  const missingPointCount = countPointsToNextStar(score, targetScore);
  const goal =
    missingPointCount === null ? null : t("games:stars.next", { count: missingPointCount });
  const captionText = [caption, goal].filter(Boolean).join("\n");
  useAnnouncement(`${t("score.label")} ${score}${suffix}. ${bestLabel}`);

  return (
    <HeroPanel
      style={[styles.panel, layout.isWide && styles.widePanel, layout.isShort && styles.shortPanel]}
    >
      {isNewBest && <Confetti />}
      <View style={[styles.result, layout.isShort && styles.shortResult]}>
        <Stars starCount={computeStarCount(score, targetScore)} size={sizes.star} />
        <CountingScore score={score} suffix={suffix} size={scoreSize} />
      </View>
      {captionText !== "" && (
        <AppText size={layout.isWide ? 19 : 15} color={colors.heroTextSecondary} align="center">
          {captionText}
        </AppText>
      )}
      <View style={styles.chips}>
        <Chip
          isLarge={layout.isWide}
          icon="trophy"
          tone={isNewBest ? "yellow" : "green"}
          label={bestLabel}
        />
        {seed !== null && (
          <Chip
            isLarge={layout.isWide}
            icon="people"
            tone="blue"
            label={t("seed.value", { seed: formatSeed(seed) })}
          />
        )}
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  widePanel: { paddingVertical: 48, gap: spacing.md },
  shortPanel: { padding: spacing.lg, gap: spacing.xs },
  result: { alignItems: "center", gap: spacing.sm },
  shortResult: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
