import { StyleSheet, View } from "react-native";

import { expandFactorization } from "../../../domain/arithmetic/factorization";
import { getPrimeTone, palettes, spacing } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { NumberBubble, measureBubbleWidth } from "../NumberBubble";

/** Above this number of primes in a region, repeated primes are grouped as powers. */
const MAX_EXPANDED_COUNT = 6;

// As fractions of a circle's radius. The paddings keep three rows of bubbles inside the outlines.
const DEFAULT_BUBBLE_RATIO = 0.32;
const MAX_BUBBLE_WIDTH_RATIO = 0.84;
const VERTICAL_PADDING_RATIO = 0.47;
const HORIZONTAL_PADDING_RATIO = 0.1;

function Region({ factorization, radius, bubbleRatio }) {
  const { formatPower } = useFormat();
  const primes = expandFactorization(factorization);
  const factors =
    primes.length > MAX_EXPANDED_COUNT
      ? factorization
      : primes.map((prime) => ({ prime, exponent: 1 }));

  return (
    <View
      testID="venn-region"
      style={[styles.region, { width: radius * MAX_BUBBLE_WIDTH_RATIO + 1 }]}
    >
      {factors.map(({ prime, exponent }, index) => {
        const label = formatPower(prime, exponent);
        const ratio = Math.min(bubbleRatio, MAX_BUBBLE_WIDTH_RATIO / measureBubbleWidth(label, 1));
        return (
          <NumberBubble
            key={index}
            label={label}
            tone={getPrimeTone(prime)}
            size={radius * ratio}
          />
        );
      })}
    </View>
  );
}

function Circle({ tone, left, radius }) {
  const palette = palettes[tone];
  const shapeStyle = [styles.circle, { left, width: 2 * radius, borderRadius: radius }];

  return (
    <>
      <View style={[shapeStyle, styles.fill, { backgroundColor: palette.fill }]} />
      <View style={[shapeStyle, styles.outline, { borderColor: palette.shade }]} />
    </>
  );
}

/**
 * Two overlapping circles, `width` wide in all, that hold the factorizations `onlyA`, `common` and
 * `onlyB`. The circles stretch vertically when a region needs more rows.
 */
export function VennDiagram({ onlyA, common, onlyB, width, bubbleRatio = DEFAULT_BUBBLE_RATIO }) {
  const radius = width / 3;
  const frameStyle = {
    width,
    minHeight: 2 * radius,
    paddingVertical: radius * VERTICAL_PADDING_RATIO,
    paddingHorizontal: radius * HORIZONTAL_PADDING_RATIO,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      <Circle tone="blue" left={0} radius={radius} />
      <Circle tone="yellow" left={radius} radius={radius} />
      <Region factorization={onlyA} radius={radius} bubbleRatio={bubbleRatio} />
      <Region factorization={common} radius={radius} bubbleRatio={bubbleRatio} />
      <Region factorization={onlyB} radius={radius} bubbleRatio={bubbleRatio} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  circle: { position: "absolute", top: 0, bottom: 0 },
  fill: { opacity: 0.17 },
  outline: { borderWidth: 2.5 },
  region: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
