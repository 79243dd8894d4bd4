import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { useLayout } from "../../hooks/useLayout";
import { useWakeLock } from "../../hooks/useWakeLock";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { ProjectedHeader } from "../quiz/ProjectedHeader";
import { ProjectedQuestion } from "../quiz/ProjectedQuestion";
import { Screen } from "../Screen";
import { ChoiceCount } from "./ChoiceCount";

/** Steps through the questions of `analyses`, which hold counts and no pupil's label. */
export function ProjectedCorrection({ analyses, initialIndex }) {
  const { t } = useTranslation("report");
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const [questionIndex, setQuestionIndex] = useState(initialIndex);
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  useWakeLock();

  const analysis = analyses[questionIndex];
  const isLast = questionIndex === analyses.length - 1;
  const hasSpread = isAnswerShown && analysis.successRatio !== null;

  function showQuestion(index) {
    setQuestionIndex(index);
    setIsAnswerShown(false);
  }

  return (
    <Screen isFullScreen>
      <ProjectedHeader questionIndex={questionIndex} questionCount={analyses.length}>
        {hasSpread && (
          <Chip
            label={`${t("noAnswer")} · ${analysis.unansweredCount}`}
            tone="slate"
            isLarge={isWide}
            style={styles.chip}
          />
        )}
      </ProjectedHeader>
      <ProjectedQuestion
        question={analysis.question}
        isAnswerShown={isAnswerShown}
        renderChoiceAccessory={(choiceIndex) =>
          hasSpread && <ChoiceCount analysis={analysis} choiceIndex={choiceIndex} />
        }
      />
      <View style={styles.footer}>
        <Button
          label={t("quiz:run.previous")}
          icon={isWide ? undefined : "arrow-back"}
          isIconOnly={!isWide}
          disabled={questionIndex === 0}
          onPress={() => showQuestion(questionIndex - 1)}
        />
        <Button
          label={t(isAnswerShown ? "correction.hideAnswer" : "correction.showAnswer")}
          icon={isAnswerShown ? "eye-off" : "eye"}
          tone={isAnswerShown ? "neutral" : "green"}
          style={isWide ? styles.wideAnswerButton : styles.flexible}
          onPress={() => setIsAnswerShown(!isAnswerShown)}
        />
        <Button
          label={t(isLast ? "correction.finish" : "quiz:run.next")}
          icon={isLast ? "checkmark" : "arrow-forward"}
          isIconOnly={!isWide}
          tone={isAnswerShown ? "green" : "neutral"}
          onPress={isLast ? goBack : () => showQuestion(questionIndex + 1)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: spacing.md },
  chip: { maxWidth: "44%" },
  flexible: { flex: 1 },
  wideAnswerButton: { minWidth: 280, marginLeft: "auto" },
});
