import { useState } from "react";

import { gameFinished } from "../../context/gameScoresSlice";
import { createSettingsKey } from "../../domain/games/juniperRules";
import { useIsEndShown } from "../../hooks/useIsEndShown";
import { useJuniperMoves } from "../../hooks/useJuniperMoves";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSaveOnFinish } from "../../hooks/useRound";
import { useCompletionSound } from "../../hooks/useRoundSounds";
import { LeaveDialog } from "../LeaveDialog";
import { Screen } from "../Screen";
import { JuniperBoard } from "./JuniperBoard";
import { JuniperEnd } from "./JuniperEnd";
import { RulesDialog } from "./RulesDialog";

/** One game of Juniper Green, from its opening to its end screen. */
export function JuniperRound({ round, game, onPlayAgain }) {
  const [isShowingRules, setIsShowingRules] = useState(false);
  const { id, mode, used: chain, status } = game;
  const isOver = status === "over";
  const isEndShown = useIsEndShown(isOver);
  const leaveGuard = useLeaveGuard(!isOver);
  const moves = useJuniperMoves(game, isShowingRules || leaveGuard.isConfirming);
  const settingsKey = createSettingsKey(game);
  useSaveOnFinish(isOver, () =>
    gameFinished({ id, game: "juniper", settingsKey, mode, score: chain.length, chain }),
  );
  useCompletionSound(isEndShown);

  if (isEndShown) {
    return (
      <JuniperEnd
        round={round}
        game={game}
        rejections={moves.rejections}
        onPlayAgain={onPlayAgain}
      />
    );
  }

  return (
    <Screen isFullScreen>
      <JuniperBoard
        game={game}
        rejection={moves.activeRejection}
        onNumberPress={moves.playNumber}
        onUndo={moves.undoMove}
        onShowRules={() => setIsShowingRules(true)}
      />
      {isShowingRules && <RulesDialog game={game} onClose={() => setIsShowingRules(false)} />}
      <LeaveDialog guard={leaveGuard} />
    </Screen>
  );
}
