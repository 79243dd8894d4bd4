import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_CHAIN_LENGTHS } from "../../domain/games/juniperRules";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { ProgressBar } from "../ProgressBar";
import { PlayerBanner } from "./PlayerBanner";
import { PLAYER_TONES } from "./playerTones";

/** The length of the chain against the longest possible, and the Undo button. */
export function SoloStatus({ game, prompt, onUndo }) {
  const { t } = useTranslation("juniper");
  const { isWide, isLandscape } = useLayout();
  const { length } = game.used;
  const maxLength = MAX_CHAIN_LENGTHS[game.gridSize];

  return (
    <View style={styles.row}>
      {prompt && (
        <PlayerBanner
          name={t("modes.solo")}
          icon="person"
          tone={PLAYER_TONES[1]}
          isActive
          prompt={prompt}
        />
      )}
      <View style={[styles.row, styles.controls]}>
        <Card accessible aria-label={t("chain.length", { length, maxLength })} style={styles.card}>
          <ProgressBar ratio={length / maxLength} tone={PLAYER_TONES[1]} style={styles.bar} />
          <AppText variant="number">{`${length} / ${maxLength}`}</AppText>
        </Card>
        <Button
          label={t("undo")}
          icon="arrow-undo"
          isIconOnly={!(isWide && isLandscape)}
          disabled={length === 0 || game.status === "over"}
          onPress={onUndo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  controls: { flex: 1 },
  card: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: 0 },
  bar: { flex: 1 },
});
