import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_CHAIN_LENGTHS, listAdjacentNumbers } from "../../domain/games/juniperRules";
import { computeStarCount } from "../../domain/games/stars";
import { colors, spacing } from "../../helpers/theme";
import { useExitToGames } from "../../hooks/useExitToGames";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { NumberTile } from "../NumberTile";
import { EndLayout } from "../score/EndLayout";
import { ScorePanel } from "../score/ScorePanel";
import { ChainTiles } from "./ChainTiles";
import { RejectionReview } from "./RejectionReview";
import { WinnerPanel } from "./WinnerPanel";

const MAX_LENGTH_WITH_LARGE_TILES = 20;

function SoloScorePanel({ game: { gridSize, used, previousBestScore } }) {
  const { t } = useTranslation("juniper");
  const maxLength = MAX_CHAIN_LENGTHS[gridSize];

  return (
    <ScorePanel
      score={used.length}
      maxScore={maxLength}
      starCount={computeStarCount(used.length, maxLength)}
      previousBestScore={previousBestScore}
      caption={t(used.length === maxLength ? "end.longest" : "end.shorter", { maxLength })}
    />
  );
}

/** The end screen of `game`. `rejections` are its illegal taps. */
export function JuniperResult({ game, rejections, onPlayAgain }) {
  const { t } = useTranslation("juniper");
  const { isWide } = useLayout();
  const exitToGames = useExitToGames();
  const playSound = usePlaySound();
  const { mode, gridSize, used, current } = game;
  const tileSize = isWide && used.length <= MAX_LENGTH_WITH_LARGE_TILES ? 64 : 36;

  useEffect(() => {
    playSound("complete");
  }, [playSound]);

  const details = (
    <>
      <Card title={t("chain.title")} entryIndex={0} style={styles.chainCard}>
        <View style={styles.chain}>
          <ChainTiles game={game} tileSize={tileSize} arrowColor={colors.textSecondary} isWrapped />
        </View>
      </Card>
      <Card title={t("end.reasonTitle")} tone="purple" entryIndex={1}>
        <AppText>{t("end.reason", { current })}</AppText>
        <View style={styles.tiles}>
          {listAdjacentNumbers(gridSize, current).map((number) => (
            <NumberTile key={number} label={number} size={40} />
          ))}
        </View>
      </Card>
      {rejections.length > 0 && <RejectionReview rejections={rejections} />}
    </>
  );

  return (
    <EndLayout
      tone="purple"
      summary={mode === "duo" ? <WinnerPanel game={game} /> : <SoloScorePanel game={game} />}
      details={details}
      exitLabel={t("games:backToGames")}
      onExit={exitToGames}
      onPlayAgain={onPlayAgain}
    />
  );
}

const styles = StyleSheet.create({
  chainCard: { flexGrow: 1 },
  chain: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
