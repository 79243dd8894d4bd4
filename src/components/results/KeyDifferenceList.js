import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";

function KeyLetter({ source, letter, tone }) {
  const palette = palettes[tone];

  return (
    <View style={[styles.letterRow, { backgroundColor: palette.tint }]}>
      <AppText size={14} color={palette.text}>
        {source}
      </AppText>
      <AppText variant="number" size={17} color={palette.text}>
        {letter}
      </AppText>
    </View>
  );
}

/** Shows the results of `findKeyDifferences`: the file's letter above the quiz's. */
export function KeyDifferenceList({ differences }) {
  const { t } = useTranslation("resultsFile");

  return (
    <View style={styles.list}>
      {differences.map(({ questionIndex, fileChoiceIndex, correctIndex }) => {
        const questionNumber = questionIndex + 1;
        const fileLetter = CHOICE_LETTERS[fileChoiceIndex];
        const quizLetter = CHOICE_LETTERS[correctIndex];
        return (
          <View
            key={questionIndex}
            accessible
            aria-label={t("keyMismatch.difference", { questionNumber, fileLetter, quizLetter })}
            style={styles.item}
          >
            <AppText variant="label" align="center">
              {t("keyMismatch.question", { questionNumber })}
            </AppText>
            <KeyLetter source={t("keyMismatch.file")} letter={fileLetter} tone="red" />
            <KeyLetter source={t("keyMismatch.quiz")} letter={quizLetter} tone="green" />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  item: {
    minWidth: 132,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.cell,
    borderWidth: 2,
    borderColor: colors.border,
  },
  letterRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 8,
  },
});
