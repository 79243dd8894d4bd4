import { gameFinished } from "../../context/gameScoresSlice";
import { computePrimeScore, getPrimeSettingsKey } from "../../domain/games/primeGame";
import { useIsEndShown } from "../../hooks/useIsEndShown";
import { usePrimeGame } from "../../hooks/usePrimeGame";
import { useSaveOnFinish } from "../../hooks/useRound";
import { useAnswerSound, useCompletionSound } from "../../hooks/useRoundSounds";
import { LeaveDialog } from "../LeaveDialog";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { CountdownDisplay } from "./CountdownDisplay";
import { PrimeBoard } from "./PrimeBoard";
import { PrimeEnd } from "./PrimeEnd";

/** One round of the prime game, from its start to its end screen. */
export function PrimeRound({ round, settings, onPlayAgain }) {
  const { game, isPaused, leaveGuard, submitAnswer } = usePrimeGame({
    ...settings,
    seed: round.drawSeed,
  });
  const { answers, countdown } = game;
  const isOver = game.status === "over";
  const isEndShown = useIsEndShown(isOver);
  useSaveOnFinish(isOver, () =>
    gameFinished({
      id: round.id,
      game: "prime",
      settingsKey: getPrimeSettingsKey(settings),
      score: computePrimeScore(answers),
    }),
  );
  useAnswerSound(answers.at(-1));
  useCompletionSound(isOver);

  if (isEndShown) {
    return (
      <PrimeEnd round={round} settings={settings} answers={answers} onPlayAgain={onPlayAgain} />
    );
  }

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close">
        <CountdownDisplay countdown={countdown} durationSeconds={settings.durationSeconds} />
      </ScreenHeader>
      <PrimeBoard
        game={game}
        isPaused={isPaused}
        bestScore={round.previousBestScore}
        onAnswer={submitAnswer}
      />
      <LeaveDialog guard={leaveGuard} />
    </Screen>
  );
}
