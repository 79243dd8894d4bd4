import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useSettingsLabel } from "../../hooks/useSettingsLabel";
import { EndLayout } from "../score/EndLayout";
import { ScorePanel } from "../score/ScorePanel";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";

/** The end screen of `round`, from `useGameRound`. `children` are the details, and `scoreProps` go to ScorePanel. */
export function RoundEnd({ round, settings, onPlayAgain, children, ...scoreProps }) {
  const { t } = useTranslation("games");
  const router = useRouter();
  const getSettingsLabel = useSettingsLabel();
  const handlePlayAgain = useDoubleTapGuard(onPlayAgain);
  const handleExit = useDoubleTapGuard(() => router.dismissTo("/games"));

  return (
    <Screen isFullScreen>
      <ScreenHeader
        navigation="close"
        title={t(`${round.game}.title`)}
        subtitle={getSettingsLabel(round.game, settings)}
      />
      <EndLayout
        summary={
          <ScorePanel
            {...scoreProps}
            previousBestScore={round.previousBestScore}
            seed={round.seed}
          />
        }
        details={children}
        tone="purple"
        exitLabel={t("backToGames")}
        onExit={handleExit}
        onPlayAgain={handlePlayAgain}
      />
    </Screen>
  );
}
