import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_CHAIN_LENGTHS, listAdjacentNumbers } from "../../domain/games/juniperRules";
import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { GameEnd } from "../games/GameEnd";
import { NumberTile } from "../NumberTile";
import { ScorePanel } from "../score/ScorePanel";
import { ChainTiles } from "./ChainTiles";
import { RejectionReview } from "./RejectionReview";
import { WinnerPanel } from "./WinnerPanel";

const MAX_LENGTH_WITH_LARGE_TILES = 20;

function SoloScorePanel({ round, game: { gridSize, used } }) {
  const { t } = useTranslation("juniper");
  const maxLength = MAX_CHAIN_LENGTHS[gridSize];

  return (
    <ScorePanel
      score={used.length}
      maxScore={maxLength}
      round={round}
      caption={t(used.length === maxLength ? "end.longest" : "end.shorter", { maxLength })}
    />
  );
}

/** The end screen of `game`. `rejections` are its illegal taps. */
export function JuniperEnd({ round, game, rejections, onPlayAgain }) {
  const { t } = useTranslation("juniper");
  const { isWide } = useLayout();
  const { mode, gridSize, used, current } = game;
  const tileSize = isWide && used.length <= MAX_LENGTH_WITH_LARGE_TILES ? 64 : 36;

  return (
    <GameEnd
      game="juniper"
      settings={game}
      summary={
        mode === "duo" ? <WinnerPanel game={game} /> : <SoloScorePanel round={round} game={game} />
      }
      onPlayAgain={onPlayAgain}
    >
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
    </GameEnd>
  );
}

const styles = StyleSheet.create({
  chainCard: { flexGrow: 1 },
  chain: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
