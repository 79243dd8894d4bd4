import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PRIME_TILES } from "../../domain/fractions/exercise";
import { chunkItems } from "../../helpers/chunkItems";
import { MIN_TOUCH_SIZE, getPrimeTone, palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";

const PrimeKey = memo(function PrimeKey({ prime, disabled, dispatch }) {
  const { t } = useTranslation("fractions");
  const { isWide } = useLayout();
  const palette = palettes[getPrimeTone(prime)];

  return (
    <PressableSurface
      label={t("pad.prime", { prime })}
      disabled={disabled}
      faceColor={palette.fill}
      shadeColor={palette.shade}
      borderColor={palette.fill}
      radius={isWide ? radii.button : radii.cell}
      style={[styles.key, disabled && styles.disabledKey]}
      onPress={() => dispatch({ type: "factorAppended", base: prime })}
    >
      <AppText variant="number" weight="black" size={isWide ? 32 : 22} color={palette.onFill}>
        {prime}
      </AppText>
    </PressableSurface>
  );
});

function EditKey({ label, caption, icon, disabled, onPress }) {
  return (
    <PressableSurface
      label={label}
      disabled={disabled}
      radius={radii.cell}
      depth={3}
      style={[styles.key, disabled && styles.disabledKey]}
      onPress={onPress}
    >
      <Icon name={icon} size={20} />
      <AppText size={13} weight="extraBold">
        {caption}
      </AppText>
    </PressableSurface>
  );
}

/** The keys that edit a factor list. `dispatch` takes the actions of `updateExercise`. */
export function FactorPad({ canAppend, canIncrement, canRemove, dispatch, onTypeFactor }) {
  const { t } = useTranslation("fractions");
  const { isWide, isLandscape, isShort } = useLayout();
  const columnCount = isWide && isLandscape ? 2 : 4;
  const rows = chunkItems(PRIME_TILES, columnCount);

  return (
    <View
      style={[styles.pad, isWide && !isLandscape && styles.tallPad, isShort && styles.shortPad]}
    >
      {rows.map((primes) => (
        <View key={primes[0]} style={styles.row}>
          {primes.map((prime) => (
            <PrimeKey key={prime} prime={prime} disabled={!canAppend} dispatch={dispatch} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <EditKey
          label={t("pad.other")}
          caption={t("pad.otherCaption")}
          icon="keypad"
          disabled={!canAppend}
          onPress={onTypeFactor}
        />
        <EditKey
          label={t("pad.exponent")}
          caption={t("pad.exponentCaption")}
          icon="chevron-up"
          disabled={!canIncrement}
          onPress={() => dispatch({ type: "exponentIncremented" })}
        />
        <EditKey
          label={t("pad.remove")}
          caption={t("pad.removeCaption")}
          icon="backspace-outline"
          disabled={!canRemove}
          onPress={() => dispatch({ type: "factorRemoved" })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: spacing.sm },
  shortPad: { gap: spacing.xs },
  tallPad: { flexGrow: 0, minHeight: 250 },
  row: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  key: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  disabledKey: { opacity: 0.5 },
});
