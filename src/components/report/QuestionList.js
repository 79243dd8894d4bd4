import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { MISSING_VALUE } from "../../helpers/format";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useQuestionText } from "../../hooks/useQuestionText";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { getChoiceTone } from "./ChoiceSpread";
import { getSuccessTone } from "./getSuccessTone";
import { ListRow } from "./ListRow";
import { ProjectButton } from "./ProjectButton";
import { QuestionAnalysis } from "./QuestionAnalysis";
import { QuestionPrompt } from "./QuestionPrompt";

function CountBadge({ letter, pupilCount, tone = "neutral" }) {
  const { tint, text } = palettes[tone];
  const color = tone === "neutral" ? colors.textSecondary : text;

  return (
    <View
      style={[styles.badge, { backgroundColor: tone === "neutral" ? colors.background : tint }]}
    >
      {tone === "green" && <Icon name="checkmark" size={13} color={color} />}
      <AppText variant="number" size={13} weight="bold" color={color}>
        {`${letter} · ${pupilCount}`}
      </AppText>
    </View>
  );
}

const QuestionRow = memo(function QuestionRow({ sessionId, analysis, isExpanded, onExpand }) {
  const { t } = useTranslation("report");
  const { formatPercent } = useFormat();
  const getQuestionText = useQuestionText();
  const { question, questionIndex, successRatio, choiceCounts, unansweredCount } = analysis;
  const { prompt, spokenPrompt } = getQuestionText(question);
  const isScored = successRatio !== null;
  const percent = isScored ? formatPercent(successRatio) : MISSING_VALUE;
  const number = questionIndex + 1;

  return (
    <View>
      <ListRow
        label={t("questionNumber", { number })}
        description={`${isScored ? percent : t("pupil.notScored")}, ${spokenPrompt}`}
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => onExpand(isExpanded ? null : questionIndex)}
      >
        <View style={styles.summary}>
          <AppText variant="label" style={styles.title}>
            {`${t("shortQuestionNumber", { number })} · ${t(`quiz:topics.${question.topic}.shortName`)}`}
          </AppText>
          <Chip label={percent} tone={isScored ? getSuccessTone(successRatio) : "slate"} />
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
        </View>
        <QuestionPrompt prompt={prompt} />
        {!isExpanded && (
          <View style={styles.badges}>
            {CHOICE_LETTERS.map((letter, choiceIndex) => (
              <CountBadge
                key={letter}
                letter={letter}
                pupilCount={choiceCounts[choiceIndex]}
                tone={getChoiceTone(analysis, choiceIndex)}
              />
            ))}
            <CountBadge letter={t("noAnswer")} pupilCount={unansweredCount} />
          </View>
        )}
      </ListRow>
      {isExpanded && (
        <View style={styles.details}>
          <QuestionAnalysis analysis={analysis} />
          <ProjectButton sessionId={sessionId} questionIndex={questionIndex} />
        </View>
      )}
    </View>
  );
});

/** Every question's success and spread, in quiz order. Pressing a row expands its analysis. */
export function QuestionList({ sessionId, analyses }) {
  const [expandedIndex, setExpandedIndex] = useState(null);

  return (
    <View>
      {analyses.map((analysis) => (
        <QuestionRow
          key={analysis.questionIndex}
          sessionId={sessionId}
          analysis={analysis}
          isExpanded={analysis.questionIndex === expandedIndex}
          onExpand={setExpandedIndex}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xs },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: spacing.sm,
  },
  details: { gap: spacing.md, paddingBottom: spacing.lg },
});
