import { memo, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

import { getRowIndex, splitIntoRows } from "../../domain/sieve/gridGeometry";
import { findSuggestedPrime, listActiveMultiples } from "../../domain/sieve/sieve";
import { useSieveDragGesture } from "../../hooks/useSieveDragGesture";
import { SieveCell } from "./SieveCell";

function areRowPropsEqual({ cells: previousCells, ...previousProps }, { cells, ...props }) {
  return shallowEqual(previousCells, cells) && shallowEqual(previousProps, props);
}

const SieveRow = memo(function SieveRow({ cells, height, ...cellProps }) {
  return (
    <View style={[styles.row, { height }]}>
      {cells.map((cell) => (
        <SieveCell key={cell.number} cell={cell} {...cellProps} />
      ))}
    </View>
  );
}, areRowPropsEqual);

/** The scrolling grid. `layout` is the result of `useSieveLayout`. */
export function SieveGrid({ sieve, layout, onTap, onDrag }) {
  const { t } = useTranslation("sieve");
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const { geometry, viewportHeight, fontSize, isCompact, isScrollable, onLayout } = layout;
  const isEnabled = sieve.activePrime !== null;
  const gesture = useSieveDragGesture({ geometry, isEnabled, isScrollable, onDrag });
  const statusLabels = useMemo(() => t("cellStatus", { returnObjects: true }), [t]);

  // The first multiple of a new prime, then the next prime, can be outside the viewport.
  const targetNumber = listActiveMultiples(sieve)[0]?.number ?? findSuggestedPrime(sieve) ?? 1;
  const scrollOffset = Math.max(
    0,
    getRowIndex(targetNumber) * geometry.cellHeight - viewportHeight / 3,
  );
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [targetNumber, scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={isScrollable}
      persistentScrollbar
      onLayout={onLayout}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="number-grid" collapsable={false}>
          {splitIntoRows(sieve.cells).map((cells, rowIndex) => (
            <SieveRow
              key={rowIndex}
              cells={cells}
              height={geometry.cellHeight}
              fontSize={fontSize}
              isCompact={isCompact}
              statusLabels={statusLabels}
              onPress={onTap}
            />
          ))}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The first row has no cell for 1, so rows are aligned at their end.
  row: { flexDirection: "row", justifyContent: "flex-end" },
});
