import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { COLUMN_COUNT, getColumnIndex, getRowIndex } from "../../domain/sieve/gridGeometry";
import { getPrimeTone, palettes } from "../../helpers/theme";
import { getCellShape } from "./cellShape";

const COLUMN_PERCENTAGE = 100 / COLUMN_COUNT;
const FADE_DURATION_MS = 220;
const ROW_DELAY_MS = 40;
const MAX_DELAY_MS = 440;

/** Outlines the highlighted `cells` of a row. Rows fade in one after the other, each as one view. */
export function SieveHighlights({ cells, isCompact }) {
  const [{ number: firstNumber, prime }] = cells;
  const delayMs = Math.min(getRowIndex(firstNumber) * ROW_DELAY_MS, MAX_DELAY_MS);
  const shape = getCellShape(isCompact);
  const outlineStyle = {
    ...shape,
    borderWidth: shape.borderWidth + 1.5,
    borderBottomWidth: shape.borderWidth + 2.5,
    borderColor: palettes[getPrimeTone(prime)].shade,
  };

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS).delay(delayMs)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {cells.map(({ number }) => (
        <View
          key={number}
          style={[styles.column, { left: `${getColumnIndex(number) * COLUMN_PERCENTAGE}%` }]}
        >
          <View testID="sieve-highlight" style={[styles.outline, outlineStyle]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  column: { position: "absolute", top: 0, bottom: 0, width: `${COLUMN_PERCENTAGE}%` },
  outline: { flex: 1 },
});
