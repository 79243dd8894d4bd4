import { useReducer } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { ChallengeSetup } from "../../components/gears/ChallengeSetup";
import { GearExercise } from "../../components/gears/GearExercise";
import { GearsSummary } from "../../components/gears/GearsSummary";
import { StepSelector } from "../../components/gears/StepSelector";
import { RestartButton } from "../../components/RestartButton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import {
  activityRestarted,
  activityStepCompleted,
  selectCompletedStepCount,
} from "../../context/activityProgressSlice";
import { CHALLENGE_STEP } from "../../domain/gears/exercises";
import {
  createSession,
  getToothCounts,
  isProgressAdvancedBySolution,
  reduceSession,
} from "../../domain/gears/session";
import { createSeed } from "../../helpers/createSeed";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";

const ACTIVITY = "gears";

export function GearsScreen() {
  const { t } = useTranslation("gears");
  const dispatch = useDispatch();
  const playSound = usePlaySound();
  const { isLandscape } = useLayout();
  const completedStepCount = useSelector((state) => selectCompletedStepCount(state, ACTIVITY));
  const [session, updateSession] = useReducer(reduceSession, completedStepCount, createSession);
  const toothCounts = getToothCounts(session);

  function openStep(step) {
    updateSession({ type: "stepOpened", step });
  }

  function handleSolve() {
    if (!isProgressAdvancedBySolution(session, completedStepCount)) return;
    dispatch(activityStepCompleted({ activity: ACTIVITY, step: session.step }));
  }

  function handleContinue() {
    if (session.step === CHALLENGE_STEP) playSound("complete");
    updateSession({ type: "exerciseFinished" });
  }

  function handleRestart() {
    dispatch(activityRestarted(ACTIVITY));
    updateSession({ type: "restarted" });
  }

  const stepSelector = (
    <StepSelector step={session.isFinished ? null : session.step} onChange={openStep} />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t("activities:gears.title")}
        subtitle={t("activities:gears.description")}
      >
        {isLandscape && stepSelector}
        <RestartButton onRestart={handleRestart} />
      </ScreenHeader>
      {!isLandscape && stepSelector}
      {session.isFinished && (
        <GearsSummary
          challenge={session.challenge}
          seed={session.seed}
          onPlayAgain={() => openStep(CHALLENGE_STEP)}
        />
      )}
      {!session.isFinished && toothCounts === null && (
        <ChallengeSetup
          seed={session.seed}
          onSeedChange={(seed) => updateSession({ type: "seedChanged", seed })}
          onStart={() => updateSession({ type: "challengeStarted", fallbackSeed: createSeed() })}
        />
      )}
      {!session.isFinished && toothCounts !== null && (
        <GearExercise
          key={`${session.restartCount}-${session.step}-${session.exerciseIndex}`}
          toothCounts={toothCounts}
          onSolve={handleSolve}
          onContinue={handleContinue}
        />
      )}
    </Screen>
  );
}
