import { useDispatch, useSelector } from "react-redux";

import { JuniperRound } from "../../components/juniper/JuniperRound";
import {
  gameStarted,
  selectJuniperBestScore,
  selectJuniperGame,
} from "../../context/juniperGameSlice";
import { useRound } from "../../hooks/useRound";
import { NotFoundScreen } from "../NotFoundScreen";

function JuniperGame({ game }) {
  const dispatch = useDispatch();
  const [round] = useRound((state) => selectJuniperBestScore(state, game), null);
  return <JuniperRound round={round} game={game} onPlayAgain={() => dispatch(gameStarted(game))} />;
}

/** Plays the game that the set-up screen started. */
export function JuniperPlayScreen() {
  const game = useSelector(selectJuniperGame);
  return game === null ? <NotFoundScreen /> : <JuniperGame key={game.id} game={game} />;
}
