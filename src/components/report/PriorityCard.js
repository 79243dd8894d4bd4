import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useQuestionText } from "../../hooks/useQuestionText";
import { useReportLayout } from "../../hooks/useReportLayout";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { SegmentedControl } from "../SegmentedControl";
import { AnswerKeyButton } from "./AnswerKeyButton";
import { Pane } from "./Pane";
import { ProjectButton } from "./ProjectButton";
import { QuestionAnalysis } from "./QuestionAnalysis";
import { QuestionPrompt } from "./QuestionPrompt";
import { ReportIllustration } from "./ReportIllustration";

/** The questions to go over first, one at a time. */
export function PriorityCard({ sessionId, report, style }) {
  const { t } = useTranslation("report");
  const getQuestionText = useQuestionText();
  const { isNarrow } = useReportLayout();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { priorityAnalyses, presentCount } = report;
  const analysis =
    priorityAnalyses.find(({ questionIndex }) => questionIndex === selectedIndex) ??
    priorityAnalyses[0];
  const emptyKey = presentCount === 0 ? "priority.allAbsent" : "priority.allCorrect";

  const questionPicker = analysis && (
    <SegmentedControl
      label={t("priority.title")}
      options={priorityAnalyses.map(({ questionIndex }) => ({
        value: questionIndex,
        label: t("shortQuestionNumber", { number: questionIndex + 1 }),
      }))}
      value={analysis.questionIndex}
      onChange={setSelectedIndex}
      style={isNarrow && styles.fullWidth}
    />
  );

  return (
    <Card
      title={t("priority.title")}
      accessory={questionPicker}
      entryIndex={3}
      style={[styles.card, style]}
    >
      <Pane contentStyle={styles.content}>
        {analysis ? (
          <>
            <QuestionPrompt
              prompt={getQuestionText(analysis.question).prompt}
              variant="heading"
              size={19}
              weight="extraBold"
            />
            <QuestionAnalysis analysis={analysis} />
          </>
        ) : (
          <EmptyState
            illustration={presentCount > 0 && <ReportIllustration />}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        )}
      </Pane>
      <View style={[styles.actions, !isNarrow && styles.actionRow]}>
        <ProjectButton sessionId={sessionId} style={!isNarrow && styles.projectButton} />
        <AnswerKeyButton sessionId={sessionId} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, gap: 10 },
  fullWidth: { width: "100%" },
  content: { gap: spacing.sm },
  actions: { gap: spacing.sm },
  actionRow: { flexDirection: "row" },
  projectButton: { flex: 1 },
});
