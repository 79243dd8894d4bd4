import { Children } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { createEntryAnimation } from "../helpers/motion";
import { spacing } from "../helpers/theme";

const HALF_GAP = spacing.sm;

/** Lays out `children` in `columnCount` equal columns that share the free height. */
export function CardGrid({ columnCount, children }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child, index) => (
        <Animated.View
          entering={createEntryAnimation(index)}
          style={[styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%` }]}
        >
          {child}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "stretch",
    marginHorizontal: -HALF_GAP,
    rowGap: spacing.md,
  },
  cell: { paddingHorizontal: HALF_GAP },
});
