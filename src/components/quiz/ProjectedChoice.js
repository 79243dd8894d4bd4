import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { ChoiceBadge } from "./ChoiceBadge";

const APPEARANCES = {
  unrevealed: { textColor: colors.textPrimary },
  correct: { textColor: palettes.green.text, cardTone: "green", badgeTone: "green" },
  incorrect: { textColor: colors.textSecondary, badgeTone: "neutral" },
};

/** One choice of a ProjectedQuestion. `status` is a key of `APPEARANCES`; `children` end the row. */
export function ProjectedChoice({ choiceIndex, text, status, metrics, children }) {
  const { t } = useTranslation("quiz");
  const { textColor, cardTone, badgeTone } = APPEARANCES[status];
  const { badgeSize, choiceSize, choicePadding, isFixedSize } = metrics;
  const isCorrect = status === "correct";
  const paddingStyle = {
    paddingVertical: choicePadding,
    paddingHorizontal: Math.max(choicePadding, spacing.md),
  };
  const letter = CHOICE_LETTERS[choiceIndex];

  return (
    <Card tone={cardTone} style={[styles.card, paddingStyle]}>
      <View
        accessible
        aria-label={t(isCorrect ? "correctChoice" : "choice", { letter, text })}
        style={[styles.content, { gap: badgeSize * 0.27 }]}
      >
        <View>
          <ChoiceBadge choiceIndex={choiceIndex} size={badgeSize} tone={badgeTone} />
          {isCorrect && (
            <View style={[styles.checkmark, { right: -badgeSize * 0.18, top: -badgeSize * 0.12 }]}>
              <Icon name="checkmark-circle" size={badgeSize * 0.45} color={textColor} />
            </View>
          )}
        </View>
        <AppText
          variant="title"
          weight="extraBold"
          size={choiceSize}
          color={textColor}
          isFixedSize={isFixedSize}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  content: { flex: 1, flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
  checkmark: { position: "absolute", borderRadius: radii.pill, backgroundColor: colors.surface },
});
