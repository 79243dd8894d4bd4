import { computePrimeScore } from "../../domain/games/primeGame";
import { useRoundSounds, useSaveScore } from "../../hooks/useGameRound";
import { useHasElapsed } from "../../hooks/useHasElapsed";
import { usePrimeGame } from "../../hooks/usePrimeGame";
import { LeaveDialog } from "../LeaveDialog";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { CountdownDisplay } from "./CountdownDisplay";
import { PrimeBoard } from "./PrimeBoard";
import { PrimeEnd } from "./PrimeEnd";

/** The disabled board stays this long, so that a late answer cannot hit an end screen button. */
export const END_DELAY_MS = 1000;

/** One round of the prime game, from its start to its end screen. */
export function PrimeRound({ round, settings, onPlayAgain }) {
  const { game, isPaused, leaveGuard, submitAnswer } = usePrimeGame({
    ...settings,
    seed: round.drawSeed,
  });
  const { answers, countdown } = game;
  const isOver = game.status === "over";
  const isEndShown = useHasElapsed(END_DELAY_MS, isOver);
  useSaveScore(round, isOver ? computePrimeScore(answers) : null);
  useRoundSounds(answers.at(-1), isOver);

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
