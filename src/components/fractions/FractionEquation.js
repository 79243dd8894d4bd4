import { StyleSheet, View } from "react-native";

import { TERMS } from "../../domain/fractions/reducedFraction";
import { MIN_TOUCH_SIZE, colors, palettes, spacing } from "../../helpers/theme";
import { useElementSize } from "../../hooks/useElementSize";
import { AppText } from "../AppText";
import { StackedFraction } from "../StackedFraction";
import { EmptySlot, FactorRow, SIGN_WIDTH_RATIO } from "./FactorRow";

// Widths as multiples of the tile size, with room for text at 130 %.
const SOURCE_WIDTH_RATIO = 1.9;
const EQUALS_WIDTH_RATIO = 0.8;
const RESULT_WIDTH_RATIO = 1.3;

/** On a HeroPanel the largest height is reserved, so that the keys below do not move. */
const HEIGHT_RATIO = 2.4;
const FONT_SIZE_RATIO = 0.72;
const MIN_TILE_SIZE = 22;

/** Returns the width of the equation's longest line, as a multiple of the tile size. */
function computeWidthRatio({ factors, hasResult, isMultiline }) {
  const tileCount = Math.max(1, ...TERMS.map((term) => factors?.[term].length ?? 0));
  const factorsRatio = EQUALS_WIDTH_RATIO + tileCount * (1 + SIGN_WIDTH_RATIO);
  if (isMultiline) return factorsRatio;

  const resultRatio = hasResult ? EQUALS_WIDTH_RATIO + RESULT_WIDTH_RATIO : 0;
  return SOURCE_WIDTH_RATIO + (factors ? factorsRatio : 0) + resultRatio;
}

/** An equals sign, then a fraction bar between `renderTerm("numerator")` and its denominator. */
function EqualFraction({ size, color, renderTerm }) {
  return (
    <>
      <EqualsSign size={size} color={color} />
      <View style={[styles.fraction, { gap: size * 0.14 }]}>
        {renderTerm("numerator")}
        <View style={[styles.bar, { height: Math.max(2, size * 0.07), backgroundColor: color }]} />
        {renderTerm("denominator")}
      </View>
    </>
  );
}

function EqualsSign({ size, color }) {
  return (
    <AppText
      variant="result"
      size={size * 0.6}
      isFixedSize
      color={color}
      align="center"
      style={{ width: size * EQUALS_WIDTH_RATIO }}
    >
      =
    </AppText>
  );
}

/**
 * `fraction` = `factors` = `result`, as large as the width and `maxTileSize` allow.
 * - `factors`: the factor list of each term. Optional.
 * - `result`: a fraction, or "unknown" for empty slots. Optional.
 * - `isMultiline` puts `fraction` on a line of its own, which leaves room for tappable tiles.
 */
export function FractionEquation({
  fraction,
  factors,
  result,
  activeTerm,
  selection,
  maxTileSize,
  isMultiline = false,
  isOnHero = true,
  onFactorPress,
}) {
  const [{ width }, handleLayout] = useElementSize({ width: 320 });
  const widthRatio = computeWidthRatio({ factors, hasResult: Boolean(result), isMultiline });
  const minTileSize = onFactorPress ? MIN_TOUCH_SIZE : MIN_TILE_SIZE;
  const fittedSize = Math.min(maxTileSize, Math.floor(width / widthRatio));
  const size = Math.max(minTileSize, fittedSize);
  const fontSize = Math.max(MIN_TILE_SIZE, fittedSize) * FONT_SIZE_RATIO;
  const color = isOnHero ? colors.heroText : colors.textPrimary;
  const resultColor = isOnHero ? palettes.yellow.onHero : palettes.green.text;

  const renderFactors = (term) => (
    <FactorRow
      term={term}
      factors={factors[term]}
      isActive={term === activeTerm}
      selectedIndex={selection?.term === term ? selection.index : null}
      size={size}
      color={color}
      onFactorPress={onFactorPress}
    />
  );
  const source = (
    <View>
      <StackedFraction {...fraction} size={fontSize} color={color} />
    </View>
  );

  return (
    <View
      style={[styles.equation, isOnHero && { minHeight: maxTileSize * HEIGHT_RATIO }]}
      onLayout={handleLayout}
    >
      {isMultiline && source}
      <View style={styles.line}>
        {!isMultiline && source}
        {factors && <EqualFraction size={size} color={color} renderTerm={renderFactors} />}
        {result === "unknown" && (
          <EqualFraction
            size={size}
            color={color}
            renderTerm={() => <EmptySlot size={size} isActive />}
          />
        )}
        {result && result !== "unknown" && (
          <View style={styles.line}>
            <EqualsSign size={size} color={color} />
            <StackedFraction {...result} size={fontSize} color={resultColor} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  equation: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  fraction: { flexShrink: 1 },
  bar: { borderRadius: 2 },
});
