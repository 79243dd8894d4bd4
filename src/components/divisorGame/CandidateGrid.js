import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getCandidateState, getNoneState } from "../../domain/games/divisorGame";
import { chunkItems } from "../../helpers/chunkItems";
import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";

const COLUMN_COUNT = 3;
const APPEARANCES = {
  idle: { tone: "neutral", isChecked: false },
  selected: { tone: "purple", isChecked: true, icon: "checkmark-circle-outline" },
  correct: { tone: "green", isChecked: true, icon: "checkmark-circle" },
  wrong: { tone: "red", isChecked: true, icon: "close-circle" },
  missed: { tone: "yellow", isChecked: false, icon: "alert-circle" },
};

/** `candidate` is `null` for the "None" choice. */
const CandidateTile = memo(function CandidateTile({ candidate, state, disabled, onToggle }) {
  const { t } = useTranslation("divisorGame");
  const { isWide } = useLayout();
  const { tone, isChecked, icon } = APPEARANCES[state];
  const palette = palettes[tone];
  const label = candidate === null ? t("none") : String(candidate);
  const numberSize = isWide ? 52 : 28;

  return (
    <PressableSurface
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      accessibilityHint={disabled && state !== "idle" ? t(`states.${state}`) : undefined}
      disabled={disabled}
      faceColor={palette.fill}
      shadeColor={palette.shade}
      style={styles.tile}
      onPress={() => onToggle(candidate)}
    >
      <AppText
        variant="heading"
        size={candidate === null ? numberSize * 0.65 : numberSize}
        color={palette.onFill}
      >
        {label}
      </AppText>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={isWide ? 30 : 20} color={palette.onFill} />
        </View>
      )}
    </PressableSurface>
  );
});

/** The candidates of `game`, in rows of three. `onToggle` receives `null` for the "None" choice. */
export function CandidateGrid({ game, hasNoneChoice, onToggle }) {
  const choices = hasNoneChoice ? [...game.candidates, null] : game.candidates;

  return chunkItems(choices, COLUMN_COUNT).map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((candidate) => (
        <CandidateTile
          key={String(candidate)}
          candidate={candidate}
          state={candidate === null ? getNoneState(game) : getCandidateState(game, candidate)}
          disabled={game.status !== "selecting"}
          onToggle={onToggle}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 52, flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1 },
  icon: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
