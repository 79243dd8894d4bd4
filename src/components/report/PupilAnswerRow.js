import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useQuestionText } from "../../hooks/useQuestionText";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { SegmentedControl } from "../SegmentedControl";
import { ListRow } from "./ListRow";
import { QuestionPrompt } from "./QuestionPrompt";

const OUTCOMES = {
  correct: { tone: "green", icon: "checkmark-circle" },
  incorrect: { tone: "red", icon: "close-circle" },
  unanswered: { tone: "slate", icon: "remove-circle" },
};

function getOutcome(answer, { correctIndex }) {
  if (answer === null) return "unanswered";
  return answer === correctIndex ? "correct" : "incorrect";
}

/**
 * A pupil's `answer` to one question. Pressing it calls `onEdit` with the index to edit, or `null`;
 * while `isEditing`, choosing another answer calls `onChange(questionIndex, answer)`.
 */
export const PupilAnswerRow = memo(function PupilAnswerRow({
  question,
  questionIndex,
  answer,
  isScored,
  isCorrected,
  isEditing,
  onEdit,
  onChange,
}) {
  const { t } = useTranslation("report");
  const getQuestionText = useQuestionText();
  const { prompt, spokenPrompt, choices } = getQuestionText(question);
  const number = questionIndex + 1;
  const outcome = getOutcome(answer, question);
  const { tone, icon } = OUTCOMES[outcome];

  const formatChoice = (index) => `${CHOICE_LETTERS[index]} · ${choices[index]}`;
  const answerText = answer === null ? t("noAnswer") : formatChoice(answer);
  const expectedText = t("pupil.expectedAnswer", { answer: formatChoice(question.correctIndex) });
  const note = isScored ? outcome !== "correct" && expectedText : t("pupil.notScored");
  const descriptionParts = [
    spokenPrompt,
    answerText,
    answer !== null && t(`pupil.${outcome}`),
    note,
    isCorrected && t("pupil.corrected"),
  ];

  return (
    <View>
      <ListRow
        label={t("pupil.editAnswer", { number })}
        description={descriptionParts.filter(Boolean).join(", ")}
        aria-expanded={isEditing}
        style={styles.row}
        onPress={() => onEdit(isEditing ? null : questionIndex)}
      >
        <NumberTile label={String(number)} tone={tone} size={36} />
        <View style={styles.texts}>
          <QuestionPrompt prompt={prompt} size={15} />
          <View style={styles.answers}>
            <Chip label={answerText} icon={icon} tone={tone} style={styles.chip} />
            {note && (
              <AppText variant="secondary" size={14} style={styles.chip}>
                {note}
              </AppText>
            )}
            {isCorrected && <Chip label={t("pupil.corrected")} icon="create" tone="blue" />}
          </View>
        </View>
        <Icon
          name={isEditing ? "chevron-up" : "pencil"}
          size={18}
          color={isEditing ? palettes.blue.fill : colors.textSecondary}
        />
      </ListRow>
      {isEditing && (
        <SegmentedControl
          label={t("questionNumber", { number })}
          options={[
            ...CHOICE_LETTERS.map((label, value) => ({ value, label })),
            { value: null, label: t("noAnswer") },
          ]}
          value={answer}
          onChange={(nextAnswer) => onChange(questionIndex, nextAnswer)}
          style={styles.picker}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: spacing.xs },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  chip: { flexShrink: 1 },
  picker: { marginBottom: spacing.md },
});
