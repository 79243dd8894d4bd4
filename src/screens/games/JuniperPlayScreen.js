import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { JuniperBoard } from "../../components/juniper/JuniperBoard";
import { JuniperHeader } from "../../components/juniper/JuniperHeader";
import { JuniperResult } from "../../components/juniper/JuniperResult";
import { RulesDialog } from "../../components/juniper/RulesDialog";
import { LeaveDialog } from "../../components/LeaveDialog";
import { Screen } from "../../components/Screen";
import { selectJuniperGame, startJuniperGame } from "../../context/juniperGameSlice";
import { useHasElapsed } from "../../hooks/useHasElapsed";
import { useJuniperMoves } from "../../hooks/useJuniperMoves";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { NotFoundScreen } from "../NotFoundScreen";

/** Time for which the final position stays on screen before the result. */
const RESULT_DELAY_MS = 1000;

function JuniperGame({ game }) {
  const dispatch = useDispatch();
  const [isShowingRules, setIsShowingRules] = useState(false);
  const isOver = game.status === "over";
  const isShowingResult = useHasElapsed(RESULT_DELAY_MS, isOver);
  const leaveGuard = useLeaveGuard(!isOver);
  const moves = useJuniperMoves(game, isShowingRules || leaveGuard.isConfirming);

  if (isShowingResult) {
    return (
      <Screen isFullScreen>
        <JuniperHeader mode={game.mode} gridSize={game.gridSize} />
        <JuniperResult
          game={game}
          rejections={moves.rejections}
          onPlayAgain={() => dispatch(startJuniperGame(game))}
        />
      </Screen>
    );
  }

  return (
    <Screen isFullScreen>
      <JuniperBoard
        header={
          <JuniperHeader
            mode={game.mode}
            gridSize={game.gridSize}
            onShowRules={() => setIsShowingRules(true)}
          />
        }
        game={game}
        rejection={moves.activeRejection}
        onNumberPress={moves.playNumber}
        onUndo={moves.undoMove}
      />
      {isShowingRules && <RulesDialog game={game} onClose={() => setIsShowingRules(false)} />}
      <LeaveDialog guard={leaveGuard} />
    </Screen>
  );
}

/** Plays the game that the set-up screen started. */
export function JuniperPlayScreen() {
  const game = useSelector(selectJuniperGame);
  return game === null ? <NotFoundScreen /> : <JuniperGame key={game.id} game={game} />;
}
