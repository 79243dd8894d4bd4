import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { useLayout } from "../../hooks/useLayout";
import { useWakeLock } from "../../hooks/useWakeLock";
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
  useWakeLock();

  const analysis = analyses[questionIndex];
  const number = questionIndex + 1;
  const total = analyses.length;
  const isLast = number === total;
  const hasSpread = isAnswerShown && analysis.successRatio !== null;

  function showQuestion(index) {
    setQuestionIndex(index);
    setIsAnswerShown(false);
  }

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <AppText
          variant="number"
          weight="black"
          size={isWide ? 36 : 21}
          aria-label={t("quiz:run.position", { number, total })}
        >
          {`${number} / ${total}`}
        </AppText>
        <ProgressBar ratio={number / total} style={styles.flexible} />
        {hasSpread && (
          <Chip
            label={`${t("noAnswer")} · ${analysis.unansweredCount}`}
            tone="slate"
            isLarge={isWide}
            style={styles.chip}
          />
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
