import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import { getRenderedRowRange, getRowIndex, splitIntoRows } from "../../domain/sieve/gridGeometry";
import { findSuggestedPrime, listActiveMultiples } from "../../domain/sieve/sieve";
import { useSieveDragGesture } from "../../hooks/useSieveDragGesture";
import { SieveRow } from "./SieveRow";

/** The scroll offset is rounded to this distance, so that scrolling does not render each frame. */
const SCROLL_OFFSET_STEP = 32;

/** The scrolling grid, with only the rows near the viewport. `layout` is from `useSieveLayout`. */
export function SieveGrid({ sieve, layout, onTap, onDrag }) {
  const { t } = useTranslation("sieve");
  const scrollViewRef = useRef(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isMotionReduced = useReducedMotion();
  const { geometry, viewportHeight, fontSize, isCompact, isScrollable, onLayout } = layout;
  const isEnabled = sieve.activePrime !== null;
  const gesture = useSieveDragGesture({ geometry, isEnabled, isScrollable, onDrag });
  const statusLabels = t("cellStatus", { returnObjects: true });
  const { startIndex, endIndex } = getRenderedRowRange(scrollOffset, viewportHeight, geometry);
  const gridStyle = {
    height: geometry.rowCount * geometry.cellHeight,
    paddingTop: startIndex * geometry.cellHeight,
  };

  // The first multiple of a new prime, then the next prime, can be outside the viewport.
  const targetNumber = listActiveMultiples(sieve)[0]?.number ?? findSuggestedPrime(sieve) ?? 1;
  const targetTop = getRowIndex(targetNumber) * geometry.cellHeight;
  const targetOffset = Math.max(0, targetTop - viewportHeight / 3);
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }, [targetNumber, targetOffset, isMotionReduced]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setScrollOffset(Math.round(contentOffset.y / SCROLL_OFFSET_STEP) * SCROLL_OFFSET_STEP);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={isScrollable}
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={onLayout}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="number-grid" collapsable={false} style={gridStyle}>
          {splitIntoRows(sieve.cells)
            .slice(startIndex, endIndex)
            .map((cells) => (
              <SieveRow
                key={cells[0].number}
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
