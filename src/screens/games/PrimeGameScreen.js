import { useLocalSearchParams } from "expo-router";

import { PrimeRound } from "../../components/primeGame/PrimeRound";
import { selectBestScore } from "../../context/gameScoresSlice";
import { parsePrimeGameParams } from "../../domain/games/playParams";
import { getPrimeSettingsKey } from "../../domain/games/primeGame";
import { useRound } from "../../hooks/useRound";
import { NotFoundScreen } from "../NotFoundScreen";

function PrimeGame({ settings, seed }) {
  const [round, startNextRound] = useRound(
    (state) => selectBestScore(state, "prime", getPrimeSettingsKey(settings)),
    seed,
  );
  return (
    <PrimeRound key={round.id} round={round} settings={settings} onPlayAgain={startNextRound} />
  );
}

export function PrimeGameScreen() {
  const gameProps = parsePrimeGameParams(useLocalSearchParams());
  if (gameProps === null) return <NotFoundScreen />;
  return <PrimeGame key={JSON.stringify(gameProps)} {...gameProps} />;
}
