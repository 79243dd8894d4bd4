import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../components/Button";
import { LessonExercise } from "../../components/fractions/LessonExercise";
import { LessonSummary } from "../../components/fractions/LessonSummary";
import { RestartButton } from "../../components/RestartButton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import {
  activityRestarted,
  activityStepCompleted,
  selectActivityProgress,
} from "../../context/activityProgressSlice";
import { FRACTIONS_ACTIVITY, LESSON_FRACTIONS } from "../../domain/fractions/exercise";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";

const FRACTION_COUNT = LESSON_FRACTIONS.length;

export function FractionsScreen() {
  const { t } = useTranslation("fractions");
  const { isWide, isLandscape } = useLayout();
  const router = useRouter();
  const dispatch = useDispatch();
  const playSound = usePlaySound();
  const progress = useSelector((state) => selectActivityProgress(state, FRACTIONS_ACTIVITY));
  // Saved progress moves on as soon as a fraction is solved; the screen waits for Continue.
  const [fractionIndex, setFractionIndex] = useState(progress?.step ?? 0);
  const [restartCount, setRestartCount] = useState(0);
  const isFinished = fractionIndex === FRACTION_COUNT;
  const isNarrow = !isWide && !isLandscape;
  const openDrill = () => router.navigate("/fractions/drill");

  function handleSolved() {
    dispatch(activityStepCompleted({ activity: FRACTIONS_ACTIVITY, step: fractionIndex + 1 }));
  }

  function handleContinue() {
    if (fractionIndex + 1 === FRACTION_COUNT) playSound("complete");
    setFractionIndex(fractionIndex + 1);
  }

  function handleRestart() {
    dispatch(activityRestarted(FRACTIONS_ACTIVITY));
    setFractionIndex(0);
    setRestartCount(restartCount + 1);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isNarrow ? "shortTitle" : "title")}
        subtitle={
          isFinished
            ? undefined
            : t("position", { position: fractionIndex + 1, total: FRACTION_COUNT })
        }
      >
        {!isFinished && (
          <Button label={t("practise")} icon="barbell" isIconOnly={isNarrow} onPress={openDrill} />
        )}
        <RestartButton onRestart={handleRestart} />
      </ScreenHeader>
      {isFinished ? (
        <LessonSummary onPractise={openDrill} />
      ) : (
        <LessonExercise
          key={`${restartCount}-${fractionIndex}`}
          fraction={LESSON_FRACTIONS[fractionIndex]}
          isFirst={fractionIndex === 0}
          onSolved={handleSolved}
          onContinue={handleContinue}
        />
      )}
    </Screen>
  );
}
