import { useLocalSearchParams } from "expo-router";

import { DivisorRound } from "../../components/divisorGame/DivisorRound";
import { parseDivisorGameParams } from "../../domain/games/playParams";
import { useGameRound } from "../../hooks/useGameRound";
import { NotFoundScreen } from "../NotFoundScreen";

function DivisorGame({ settings, seed }) {
  const [round, startNextRound] = useGameRound("divisibox", settings.mode, seed);
  return (
    <DivisorRound key={round.id} round={round} settings={settings} onPlayAgain={startNextRound} />
  );
}

export function DivisorGameScreen() {
  const gameProps = parseDivisorGameParams(useLocalSearchParams());
  if (gameProps === null) return <NotFoundScreen />;
  return <DivisorGame key={JSON.stringify(gameProps)} {...gameProps} />;
}
