import { useReducer } from "react";

import { countCorrectAnswers } from "../../domain/games/answers";
import {
  QUESTION_COUNT,
  createDivisorGame,
  reduceDivisorGame,
} from "../../domain/games/divisorGame";
import { useRoundSounds, useSaveScore } from "../../hooks/useGameRound";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { AnswerReview } from "../games/AnswerReview";
import { RoundEnd } from "../games/RoundEnd";
import { LeaveDialog } from "../LeaveDialog";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { DivisorBoard } from "./DivisorBoard";
import { DivisorMistakes } from "./DivisorMistakes";
import { QuestionProgress } from "./QuestionProgress";

/** One round of the divisor game, from its first number to its end screen. */
export function DivisorRound({ round, settings, onPlayAgain }) {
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
  useSaveScore(round, isComplete ? score : null);
  useRoundSounds(answers.at(-1), status === "over");

  if (status === "over") {
    return (
      <RoundEnd
        round={round}
        settings={settings}
        score={score}
        maxScore={QUESTION_COUNT}
        targetScore={QUESTION_COUNT}
        onPlayAgain={onPlayAgain}
      >
        <AnswerReview
          answers={answers}
          renderExplanation={(answer) => <DivisorMistakes answer={answer} mode={mode} />}
        />
      </RoundEnd>
    );
  }

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <QuestionProgress questionIndex={questionIndex} answers={answers} />
      </ScreenHeader>
      <DivisorBoard game={game} mode={mode} dispatch={dispatch} />
      <LeaveDialog guard={leaveGuard} />
    </Screen>
  );
}
