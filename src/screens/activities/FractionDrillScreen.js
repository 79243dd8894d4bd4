import { useLocalSearchParams } from "expo-router";

import { DrillRound } from "../../components/fractions/DrillRound";
import { selectBestDrillScore } from "../../context/drillAttemptsSlice";
import { FRACTIONS_ACTIVITY } from "../../domain/fractions/exercise";
import { parseDrillParams } from "../../domain/games/playParams";
import { useRound } from "../../hooks/useRound";
import { NotFoundScreen } from "../NotFoundScreen";

function FractionDrill({ seed }) {
  const [round, startNextRound] = useRound(
    (state) => selectBestDrillScore(state, FRACTIONS_ACTIVITY),
    seed,
  );
  return <DrillRound key={round.id} round={round} onPlayAgain={startNextRound} />;
}

export function FractionDrillScreen() {
  const params = parseDrillParams(useLocalSearchParams());
  if (params === null) return <NotFoundScreen />;
  return <FractionDrill key={params.seed} seed={params.seed} />;
}
