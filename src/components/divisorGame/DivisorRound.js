import { useReducer } from "react";
import { useTranslation } from "react-i18next";

import { gameFinished } from "../../context/gameScoresSlice";
import { countCorrectAnswers } from "../../domain/games/answers";
import {
  QUESTION_COUNT,
  createDivisorGame,
  reduceDivisorGame,
} from "../../domain/games/divisorGame";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSaveOnFinish } from "../../hooks/useRound";
import { useAnswerSound, useCompletionSound } from "../../hooks/useRoundSounds";
import { AnswerReview } from "../games/AnswerReview";
import { GameEnd } from "../games/GameEnd";
import { LeaveDialog } from "../LeaveDialog";
import { RoundProgress } from "../score/RoundProgress";
import { ScorePanel } from "../score/ScorePanel";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { DivisorBoard } from "./DivisorBoard";
import { DivisorMistakes } from "./DivisorMistakes";

/** One round of the divisor game, from its first number to its end screen. */
export function DivisorRound({ round, settings, onPlayAgain }) {
  const { t } = useTranslation("divisorGame");
  const { mode } = settings;
  const [game, dispatch] = useReducer(
    reduceDivisorGame,
    { mode, seed: round.drawSeed },
    createDivisorGame,
  );
  const { answers, questionIndex, status } = game;
  const score = countCorrectAnswers(answers);
  const isComplete = answers.length === QUESTION_COUNT;
  const leaveGuard = useLeaveGuard(!isComplete);
  useSaveOnFinish(isComplete, () =>
    gameFinished({ id: round.id, game: "divisibox", settingsKey: mode, score }),
  );
  useAnswerSound(answers.at(-1));
  useCompletionSound(status === "over");

  if (status === "over") {
    return (
      <GameEnd
        game="divisibox"
        settings={settings}
        summary={<ScorePanel round={round} score={score} maxScore={QUESTION_COUNT} />}
        onPlayAgain={onPlayAgain}
      >
        <AnswerReview
          answers={answers}
          renderExplanation={(answer) => <DivisorMistakes answer={answer} mode={mode} />}
        />
      </GameEnd>
    );
  }

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <RoundProgress
          label={t("progress", { position: questionIndex + 1, total: QUESTION_COUNT })}
          questionIndex={questionIndex}
          questionCount={QUESTION_COUNT}
          answers={answers}
          tone="purple"
        />
      </ScreenHeader>
      <DivisorBoard game={game} mode={mode} dispatch={dispatch} />
      <LeaveDialog guard={leaveGuard} />
    </Screen>
  );
}
