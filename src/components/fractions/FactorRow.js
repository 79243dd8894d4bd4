import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { colors, palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { FactorTile } from "./FactorTile";

/** Width of a multiplication sign, as a fraction of the tile size. */
export const SIGN_WIDTH_RATIO = 0.38;

/** A dashed box on a HeroPanel, where a number is expected. */
export function EmptySlot({ size, isActive }) {
  const color = isActive ? palettes.yellow.onHero : colors.heroTextSecondary;
  const sizeStyle = { width: size, height: size, borderRadius: size * 0.27 };

  return (
    <View
      aria-hidden
      style={[styles.slot, sizeStyle, { borderColor: isActive ? color : colors.heroOutline }]}
    >
      <AppText variant="number" size={size * 0.45} isFixedSize color={color}>
        ?
      </AppText>
    </View>
  );
}

/** The product of `factors`, one term of a fraction. `isActive` highlights it while it is empty. */
export function FactorRow({ term, factors, isActive, selectedIndex, size, color, onFactorPress }) {
  const signStyle = { width: size * SIGN_WIDTH_RATIO };

  return (
    <View style={styles.row}>
      {factors.length === 0 && <EmptySlot size={size} isActive={isActive} />}
      {factors.map((factor, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <AppText
              variant="number"
              size={size * 0.38}
              isFixedSize
              color={color}
              align="center"
              style={signStyle}
            >
              ×
            </AppText>
          )}
          <FactorTile
            {...factor}
            term={term}
            index={index}
            isSelected={index === selectedIndex}
            size={size}
            onPress={onFactorPress}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    rowGap: spacing.xs,
  },
  slot: { alignItems: "center", justifyContent: "center", borderWidth: 2, borderStyle: "dashed" },
});
