import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { MISSING_VALUE } from "../../helpers/format";
import { colors, palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { ProgressBar } from "../ProgressBar";

const MAX_SHORT_CHOICE_LENGTH = 8;

/** Green for the correct choice, red for the most chosen wrong one, and neutral for the others. */
export function getChoiceTone({ question, topWrongChoice }, choiceIndex) {
  if (choiceIndex === question.correctIndex) return "green";
  return choiceIndex === topWrongChoice?.choiceIndex ? "red" : "neutral";
}

function SpreadRow({ letter, text, pupilCount, presentCount, tone = "neutral", hasLongChoices }) {
  const { t } = useTranslation("report");
  const isCorrect = tone === "green";
  const labelParts = [
    letter,
    text,
    isCorrect && t("analysis.correctChoice"),
    t("pupilCount", { count: pupilCount }),
  ];

  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(", ")} style={styles.row}>
      <NumberTile label={letter ?? MISSING_VALUE} tone={tone} isFilled size={30} />
      <View style={[styles.choice, { flex: hasLongChoices ? 5 : 2 }]}>
        <AppText
          size={letter ? 16 : 15}
          weight={letter ? "extraBold" : "medium"}
          color={letter ? undefined : colors.textSecondary}
          style={styles.choiceText}
        >
          {text}
        </AppText>
        {isCorrect && <Icon name="checkmark-circle" size={18} color={palettes.green.fill} />}
      </View>
      <ProgressBar ratio={pupilCount / Math.max(presentCount, 1)} tone={tone} style={styles.bar} />
      <AppText variant="number" size={17} align="right" style={styles.count}>
        {pupilCount}
      </AppText>
    </View>
  );
}

/** How many pupils chose each of the `choices` (their texts), and how many did not answer. */
export function ChoiceSpread({ analysis, choices, style }) {
  const { t } = useTranslation("report");
  const { choiceCounts, unansweredCount, presentCount } = analysis;
  const hasLongChoices = choices.some((text) => text.length > MAX_SHORT_CHOICE_LENGTH);

  return (
    <View style={[styles.rows, style]}>
      {CHOICE_LETTERS.map((letter, choiceIndex) => (
        <SpreadRow
          key={letter}
          letter={letter}
          text={choices[choiceIndex]}
          pupilCount={choiceCounts[choiceIndex]}
          presentCount={presentCount}
          hasLongChoices={hasLongChoices}
          tone={getChoiceTone(analysis, choiceIndex)}
        />
      ))}
      <SpreadRow
        text={t("noAnswer")}
        pupilCount={unansweredCount}
        presentCount={presentCount}
        hasLongChoices={hasLongChoices}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 5 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  choice: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  choiceText: { flexShrink: 1 },
  bar: { flex: 2 },
  count: { minWidth: 36 },
});
