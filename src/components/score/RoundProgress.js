import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { countCorrectAnswers } from "../../domain/games/answers";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Chip } from "../Chip";

function getSegmentColor(answer, isCurrent) {
  if (answer) return palettes[answer.isCorrect ? "green" : "red"].fill;
  return isCurrent ? palettes.purple.fill : colors.track;
}

/**
 * The header content of a round: `label`, one segment per question, and the score.
 * `answers` is `[{ isCorrect }]`.
 */
export function RoundProgress({ label, questionIndex, questionCount, answers, tone }) {
  const { t } = useTranslation("games");
  const { isWide } = useLayout();

  return (
    <>
      <View style={styles.progress}>
        <AppText variant="label">{label}</AppText>
        <View aria-hidden style={styles.segments}>
          {Array.from({ length: questionCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: getSegmentColor(answers[index], index === questionIndex) },
              ]}
            />
          ))}
        </View>
      </View>
      <Chip
        isLarge={isWide}
        icon="star"
        tone={tone}
        label={t("points", { count: countCorrectAnswers(answers) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: spacing.xs },
  segments: { flexDirection: "row", gap: 3 },
  segment: { flex: 1, height: 12, borderRadius: radii.pill },
});
