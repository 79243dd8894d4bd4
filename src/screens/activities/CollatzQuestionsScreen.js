import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { CollatzSummary } from "../../components/collatz/CollatzSummary";
import { GuidedQuestion } from "../../components/collatz/GuidedQuestion";
import { ProgressBar } from "../../components/ProgressBar";
import { RestartButton } from "../../components/RestartButton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { activityRestarted, selectCompletedStepCount } from "../../context/activityProgressSlice";
import { QUESTIONS } from "../../domain/collatz/questions";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";

export function CollatzQuestionsScreen() {
  const { t } = useTranslation("collatz");
  const dispatch = useDispatch();
  const playSound = usePlaySound();
  const { isWide, isLandscape } = useLayout();
  const answeredCount = useSelector((state) => selectCompletedStepCount(state, "syracuse"));
  // An answered question stays on screen with its solution, so the index can lag the saved step.
  const [questionIndex, setQuestionIndex] = useState(answeredCount);
  const [restartCount, setRestartCount] = useState(0);
  const isFinished = questionIndex === QUESTIONS.length;
  const position = { questionNumber: questionIndex + 1, questionCount: QUESTIONS.length };

  function handleContinue() {
    if (questionIndex === QUESTIONS.length - 1) playSound("complete");
    setQuestionIndex(questionIndex + 1);
  }

  function handleRestart() {
    dispatch(activityRestarted("syracuse"));
    setQuestionIndex(0);
    setRestartCount(restartCount + 1);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        subtitle={isFinished ? t("questionsTitle") : t("questionPosition", position)}
      >
        <ProgressBar
          ratio={answeredCount / QUESTIONS.length}
          style={isWide || isLandscape ? styles.wideProgress : styles.narrowProgress}
        />
        <RestartButton onRestart={handleRestart} />
      </ScreenHeader>
      {isFinished ? (
        <CollatzSummary />
      ) : (
        <GuidedQuestion
          key={`${restartCount}-${questionIndex}`}
          questionIndex={questionIndex}
          onContinue={handleContinue}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ wideProgress: { width: 256 }, narrowProgress: { width: 48 } });
