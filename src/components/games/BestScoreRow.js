import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_STAR_COUNT } from "../../domain/games/stars";
import { MISSING_VALUE } from "../../helpers/format";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useGameSettingsLabel } from "../../hooks/useGameSettingsLabel";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

/** `row` is an entry of `listBestScoreRows`. */
export function BestScoreRow({ row: { game, settings, record, maxScore, starCount } }) {
  const { t } = useTranslation("games");
  const { formatDate } = useFormat();
  const label = useGameSettingsLabel()(game, settings);
  const suffix = maxScore === null ? "" : ` / ${maxScore}`;
  const scoreText = record ? `${record.score}${suffix}` : MISSING_VALUE;
  const spokenParts = record
    ? [label, scoreText, t("common:score.stars", { count: starCount }), formatDate(record.at)]
    : [label, t("bestScores.none")];

  return (
    <View accessible aria-label={spokenParts.join(", ")} style={styles.row}>
      <View style={styles.texts}>
        <AppText weight="bold" size={16}>
          {label}
        </AppText>
        {record && (
          <AppText variant="secondary" size={13}>
            {formatDate(record.at)}
          </AppText>
        )}
      </View>
      <View style={styles.stars}>
        {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
          <Icon
            key={index}
            name={index < starCount ? "star" : "star-outline"}
            size={19}
            color={index < starCount ? palettes.yellow.shade : colors.borderStrong}
          />
        ))}
      </View>
      <AppText
        variant="number"
        size={19}
        align="right"
        color={record ? colors.textPrimary : colors.textSecondary}
        style={styles.score}
      >
        {scoreText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
  stars: { flexDirection: "row", gap: 2 },
  score: { minWidth: 76 },
});
