import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectBestScore } from "../../context/gameScoresSlice";
import { createPlayParams } from "../../domain/games/playParams";
import { SetupLayout } from "../score/SetupLayout";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { SeedPicker } from "../SeedPicker";
import { GAME_CATALOG } from "./gameCatalog";

/** The set-up screen of a game that has a class code. `children` edit `settings`. */
export function GameSetup({ game, settings, settingsKey, rules, playPath, children }) {
  const { t } = useTranslation("games");
  const router = useRouter();
  const [seed, setSeed] = useState(null);
  const bestScore = useSelector((state) => selectBestScore(state, game, settingsKey));
  const { Illustration } = GAME_CATALOG[game];

  function handleStart() {
    router.navigate({ pathname: playPath, params: createPlayParams(settings, seed) });
  }

  return (
    <Screen>
      <ScreenHeader title={t(`${game}.title`)} />
      <SetupLayout
        illustration={<Illustration />}
        rules={rules}
        bestScore={bestScore}
        tone="purple"
        onStart={handleStart}
      >
        {children}
        <SeedPicker seed={seed} onChange={setSeed} />
      </SetupLayout>
    </Screen>
  );
}
