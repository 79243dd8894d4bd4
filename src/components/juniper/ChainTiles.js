import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getPlayer } from "../../domain/games/juniperRules";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { PLAYER_TONES } from "./playerTones";

const ChainLink = memo(function ChainLink({ number, tone, isLast, tileSize, arrowColor }) {
  return (
    <View style={styles.link}>
      <NumberTile label={number} tone={tone} isFilled size={tileSize} />
      {!isLast && (
        <View style={{ marginHorizontal: tileSize * 0.1 }}>
          <Icon name="arrow-forward" size={tileSize * 0.38} color={arrowColor} />
        </View>
      )}
    </View>
  );
});

/** The moves of `game` in order, in the colours of their players. */
export function ChainTiles({ game: { mode, used }, tileSize, arrowColor, isWrapped = false }) {
  const { t } = useTranslation("juniper");
  const { formatIntegerList } = useFormat();

  return (
    <View
      accessible
      aria-label={t("chain.value", { numbers: formatIntegerList(used) })}
      style={[styles.chain, isWrapped && styles.wrappedChain]}
    >
      {used.map((number, moveIndex) => (
        <ChainLink
          key={number}
          number={number}
          tone={PLAYER_TONES[getPlayer(mode, moveIndex)]}
          isLast={moveIndex === used.length - 1}
          tileSize={tileSize}
          arrowColor={arrowColor}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexDirection: "row" },
  wrappedChain: { flexWrap: "wrap", rowGap: spacing.sm },
  link: { flexDirection: "row", alignItems: "center" },
});
