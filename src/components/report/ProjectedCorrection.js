import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { ProgressBar } from "../ProgressBar";
import { ProjectedQuestion } from "../quiz/ProjectedQuestion";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { ChoiceCount } from "./ChoiceCount";

/** Steps through the questions of `analyses`, which hold counts and no pupil's label. */
export function ProjectedCorrection({ analyses, initialIndex }) {
  const { t } = useTranslation("report");
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const [questionIndex, setQuestionIndex] = useState(initialIndex);
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  useKeepAwake();

  const analysis = analyses[questionIndex];
  const isLast = questionIndex === analyses.length - 1;
  const hasSpread = isAnswerShown && analysis.successRatio !== null;

  function showQuestion(index) {
    setQuestionIndex(index);
    setIsAnswerShown(false);
  }

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <AppText variant="title" size={isWide ? 30 : 21}>
          {`${questionIndex + 1} / ${analyses.length}`}
        </AppText>
        <ProgressBar ratio={(questionIndex + 1) / analyses.length} style={styles.main} />
        {hasSpread && (
          <Chip label={`${t("noAnswer")} · ${analysis.unansweredCount}`} tone="slate" />
        )}
      </ScreenHeader>
      <ProjectedQuestion
        question={analysis.question}
        isAnswerShown={isAnswerShown}
        renderChoiceAccessory={(choiceIndex) =>
          hasSpread && <ChoiceCount analysis={analysis} choiceIndex={choiceIndex} />
        }
      />
      <View style={styles.footer}>
        <Button
          label={t("correction.previous")}
          icon={isWide ? undefined : "arrow-back"}
          isIconOnly={!isWide}
          disabled={questionIndex === 0}
          onPress={() => showQuestion(questionIndex - 1)}
        />
        <Button
          label={t(isAnswerShown ? "correction.hideAnswer" : "correction.showAnswer")}
          icon={isAnswerShown ? "eye-off" : "eye"}
          tone={isAnswerShown ? "neutral" : "green"}
          style={styles.main}
          onPress={() => setIsAnswerShown(!isAnswerShown)}
        />
        <Button
          label={t(isLast ? "correction.finish" : "correction.next")}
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
  main: { flex: 1 },
});
