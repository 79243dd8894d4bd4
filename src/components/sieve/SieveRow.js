import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LayoutAnimationConfig } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

import { SieveCell } from "./SieveCell";
import { SieveHighlights } from "./SieveHighlights";

function arePropsEqual({ cells: previousCells, ...previousProps }, { cells, ...props }) {
  return shallowEqual(previousCells, cells) && shallowEqual(previousProps, props);
}

/** A row mounts again when it scrolls into view, so what it mounts with does not animate. */
export const SieveRow = memo(function SieveRow({ cells, height, ...cellProps }) {
  const highlightedCells = cells.filter((cell) => cell.status === "highlighted");

  return (
    <LayoutAnimationConfig skipEntering>
      <View style={[styles.row, { height }]}>
        {cells.map((cell) => (
          <SieveCell key={cell.number} cell={cell} {...cellProps} />
        ))}
        {highlightedCells.length > 0 && (
          <SieveHighlights cells={highlightedCells} isCompact={cellProps.isCompact} />
        )}
      </View>
    </LayoutAnimationConfig>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // The first row has no cell for 1, so rows are aligned at their end.
  row: { flexDirection: "row", justifyContent: "flex-end" },
});
