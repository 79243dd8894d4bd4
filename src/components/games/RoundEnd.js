import { useTranslation } from "react-i18next";

import { computeStarCount, countPointsToNextStar } from "../../domain/games/stars";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useExitToGames } from "../../hooks/useExitToGames";
import { useSettingsLabel } from "../../hooks/useSettingsLabel";
import { EndLayout } from "../score/EndLayout";
import { ScorePanel } from "../score/ScorePanel";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";

/**
 * The end screen of `round`, from `useGameRound`, with `children` as its details. Stars are counted
 * against `targetScore`. `maxScore` and `caption` are optional.
 */
export function RoundEnd({
  round,
  settings,
  score,
  targetScore,
  maxScore,
  caption,
  onPlayAgain,
  children,
}) {
  const { t } = useTranslation("games");
  const getSettingsLabel = useSettingsLabel();
  const handlePlayAgain = useDoubleTapGuard(onPlayAgain);
  const handleExit = useDoubleTapGuard(useExitToGames());
  const missingPointCount = countPointsToNextStar(score, targetScore);
  const goal = missingPointCount === null ? null : t("stars.next", { count: missingPointCount });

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
            score={score}
            maxScore={maxScore}
            starCount={computeStarCount(score, targetScore)}
            caption={[caption, goal].filter(Boolean).join("\n")}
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
