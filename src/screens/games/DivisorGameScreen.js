import { useLocalSearchParams } from "expo-router";

import { DivisorRound } from "../../components/divisorGame/DivisorRound";
import { selectBestScore } from "../../context/gameScoresSlice";
import { parseDivisorGameParams } from "../../domain/games/playParams";
import { useRound } from "../../hooks/useRound";
import { NotFoundScreen } from "../NotFoundScreen";

function DivisorGame({ settings, seed }) {
  const [round, startNextRound] = useRound(
    (state) => selectBestScore(state, "divisibox", settings.mode),
    seed,
  );
  return (
    <DivisorRound key={round.id} round={round} settings={settings} onPlayAgain={startNextRound} />
  );
}

export function DivisorGameScreen() {
  const gameProps = parseDivisorGameParams(useLocalSearchParams());
  if (gameProps === null) return <NotFoundScreen />;
  return <DivisorGame key={JSON.stringify(gameProps)} {...gameProps} />;
}
