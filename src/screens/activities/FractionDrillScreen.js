import { nanoid } from "@reduxjs/toolkit";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Chip } from "../../components/Chip";
import { DrillCorrection } from "../../components/fractions/DrillCorrection";
import { DrillQuestion } from "../../components/fractions/DrillQuestion";
import { DrillResult } from "../../components/fractions/DrillResult";
import { LeaveDialog } from "../../components/LeaveDialog";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { drillFinished, selectBestDrillScore } from "../../context/drillAttemptsSlice";
import {
  DRILL_LENGTH,
  advanceDrill,
  answerFraction,
  countCorrectAnswers,
  createDrill,
  isCurrentFractionAnswered,
} from "../../domain/fractions/drill";
import { FRACTIONS_ACTIVITY } from "../../domain/fractions/exercise";
import { parseSeed } from "../../domain/seed";
import { createSeed } from "../../helpers/createSeed";
import { useFractionSound } from "../../hooks/useFractionSound";
import { useLayout } from "../../hooks/useLayout";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { usePlaySound } from "../../hooks/usePlaySound";
import { NotFoundScreen } from "../NotFoundScreen";

function DrillRound({ id, seed, onPlayAgain }) {
  const { t } = useTranslation("fractions");
  const { isWide } = useLayout();
  const dispatch = useDispatch();
  const playSound = usePlaySound();
  const bestScore = useSelector((state) => selectBestDrillScore(state, FRACTIONS_ACTIVITY));
  const [previousBestScore] = useState(bestScore);
  const [drill, setDrill] = useState(() => createDrill(seed ?? createSeed()));
  const { fractions, index, results, feedback } = drill;
  const leaveGuard = useLeaveGuard(results.length < DRILL_LENGTH);
  useFractionSound(feedback);

  function handleAnswer(answer) {
    const nextDrill = answerFraction(drill, answer);
    setDrill(nextDrill);
    if (nextDrill.results.length < DRILL_LENGTH) return;
    const correct = countCorrectAnswers(nextDrill.results);
    dispatch(drillFinished({ id, activity: FRACTIONS_ACTIVITY, correct, total: DRILL_LENGTH }));
  }

  function handleContinue() {
    if (index + 1 === DRILL_LENGTH) playSound("complete");
    setDrill(advanceDrill(drill));
  }

  if (index === DRILL_LENGTH) {
    return (
      <Screen isFullScreen>
        <ScreenHeader navigation="close" title={t("drill.title")} subtitle={t("title")} />
        <DrillResult
          results={results}
          previousBestScore={previousBestScore}
          seed={seed}
          onPlayAgain={onPlayAgain}
        />
      </Screen>
    );
  }

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <ProgressBar ratio={results.length / DRILL_LENGTH} style={styles.progress} />
        <Chip
          tone="green"
          isLarge={isWide}
          label={t("drill.position", { position: index + 1, total: DRILL_LENGTH })}
        />
        <Chip
          tone="yellow"
          isLarge={isWide}
          icon="star"
          label={t("drill.points", { count: countCorrectAnswers(results) })}
        />
      </ScreenHeader>
      {isCurrentFractionAnswered(drill) ? (
        <DrillCorrection feedback={feedback} onContinue={handleContinue} />
      ) : (
        <DrillQuestion fraction={fractions[index]} feedback={feedback} onAnswer={handleAnswer} />
      )}
      <LeaveDialog
        guard={leaveGuard}
        title={t("drill.leave.title")}
        message={t("drill.leave.message")}
      />
    </Screen>
  );
}

/** The optional route parameter `seed` is a four-digit class code. */
export function FractionDrillScreen() {
  const { seed: seedText = "" } = useLocalSearchParams();
  const [roundId, setRoundId] = useState(() => nanoid());
  const { status, value: seed } = parseSeed(String(seedText));
  if (status === "invalid") return <NotFoundScreen />;

  return (
    <DrillRound key={roundId} id={roundId} seed={seed} onPlayAgain={() => setRoundId(nanoid())} />
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
