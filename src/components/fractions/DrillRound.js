import { useState } from "react";
import { useTranslation } from "react-i18next";

import { drillFinished } from "../../context/drillAttemptsSlice";
import {
  DRILL_LENGTH,
  advanceDrill,
  answerFraction,
  createDrill,
  isCurrentFractionAnswered,
} from "../../domain/fractions/drill";
import { FRACTIONS_ACTIVITY } from "../../domain/fractions/exercise";
import { countCorrectAnswers } from "../../domain/games/answers";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSaveOnFinish } from "../../hooks/useRound";
import { useAnswerSound, useCompletionSound } from "../../hooks/useRoundSounds";
import { LeaveDialog } from "../LeaveDialog";
import { RoundProgress } from "../score/RoundProgress";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { DrillCorrection } from "./DrillCorrection";
import { DrillEnd } from "./DrillEnd";
import { DrillQuestion } from "./DrillQuestion";

/** One round of the drill, from its first fraction to its end screen. */
export function DrillRound({ round, onPlayAgain }) {
  const { t } = useTranslation("fractions");
  const [drill, setDrill] = useState(() => createDrill(round.drawSeed));
  const { fractions, index, results, feedback } = drill;
  const isComplete = results.length === DRILL_LENGTH;
  const isOver = index === DRILL_LENGTH;
  const leaveGuard = useLeaveGuard(!isComplete);
  useSaveOnFinish(isComplete, () =>
    drillFinished({
      id: round.id,
      activity: FRACTIONS_ACTIVITY,
      correct: countCorrectAnswers(results),
      total: DRILL_LENGTH,
    }),
  );
  useAnswerSound(feedback);
  useCompletionSound(isOver);

  if (isOver) return <DrillEnd round={round} results={results} onPlayAgain={onPlayAgain} />;

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <RoundProgress
          label={t("position", { position: index + 1, total: DRILL_LENGTH })}
          questionIndex={index}
          questionCount={DRILL_LENGTH}
          answers={results}
          tone="green"
        />
      </ScreenHeader>
      {isCurrentFractionAnswered(drill) ? (
        <DrillCorrection feedback={feedback} onContinue={() => setDrill(advanceDrill(drill))} />
      ) : (
        <DrillQuestion
          fraction={fractions[index]}
          feedback={feedback}
          onAnswer={(answer) => setDrill(answerFraction(drill, answer))}
        />
      )}
      <LeaveDialog
        guard={leaveGuard}
        title={t("drill.leave.title")}
        message={t("drill.leave.message")}
      />
    </Screen>
  );
}
