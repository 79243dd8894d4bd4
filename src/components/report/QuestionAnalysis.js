import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useQuestionText } from "../../hooks/useQuestionText";
import { useReportLayout } from "../../hooks/useReportLayout";
import { Feedback } from "../Feedback";
import { ChoiceSpread } from "./ChoiceSpread";

function TeachingNote({ analysis, choices, explanation, style }) {
  const { t } = useTranslation("report");
  const { successRatio, topWrongChoice } = analysis;

  if (successRatio === null) {
    return <Feedback kind="info" message={t("analysis.notScored")} style={style} />;
  }
  if (topWrongChoice === null) {
    const title = t("analysis.noWrongChoice");
    return <Feedback kind="correct" title={title} message={explanation} style={style} />;
  }

  const { choiceIndex, pupilCount, misconception } = topWrongChoice;
  return (
    <Feedback
      kind="hint"
      title={t("analysis.wrongChoice", { count: pupilCount, choice: choices[choiceIndex] })}
      message={misconception ? t(`misconceptions.${misconception}`) : explanation}
      style={style}
    />
  );
}

/** The spread of one question's answers, and what its most chosen wrong answer suggests. */
export function QuestionAnalysis({ analysis }) {
  const getQuestionText = useQuestionText();
  const { isSplit, isNarrow } = useReportLayout();
  const { choices, explanation } = getQuestionText(analysis.question);
  const isRow = !isSplit && !isNarrow;

  return (
    <View style={[styles.container, isRow && styles.row]}>
      <ChoiceSpread analysis={analysis} choices={choices} style={isRow && styles.column} />
      <TeachingNote
        analysis={analysis}
        choices={choices}
        explanation={explanation}
        style={isRow ? styles.column : styles.note}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.xl },
  column: { flex: 1 },
  note: { flexGrow: 1 },
});
