import { StyleSheet, View } from "react-native";

import { isComputerPlayer } from "../../domain/games/juniperRules";
import { spacing } from "../../helpers/theme";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { PlayerBanner } from "./PlayerBanner";
import { PLAYER_TONES } from "./playerTones";

export function DuoStatus({ game, prompt }) {
  const { getPlayerName } = useJuniperTexts();

  return (
    <View style={styles.row}>
      {[1, 2].map((player) => (
        <PlayerBanner
          key={player}
          name={getPlayerName(game, player)}
          icon={isComputerPlayer(game, player) ? "hardware-chip" : "person"}
          tone={PLAYER_TONES[player]}
          isActive={player === game.turn}
          prompt={prompt}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: spacing.md } });
