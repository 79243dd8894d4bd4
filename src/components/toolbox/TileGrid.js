import { memo, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { MAX_FONT_SCALE, spacing } from "../../helpers/theme";
import { useElementSize } from "../../hooks/useElementSize";
import { NumberTile } from "../NumberTile";
import { measureText } from "./textMetrics";

const ROW_HEIGHT = 52;
const TILE_FONT_SIZE = 20;
const TILE_MARGINS = 12;

const Tile = memo(function Tile({ label, isHighlighted }) {
  return (
    <NumberTile
      label={label}
      tone={isHighlighted ? "yellow" : "blue"}
      isFilled={isHighlighted}
      style={styles.tile}
    />
  );
});

function getItemLayout(_items, rowIndex) {
  return { length: ROW_HEIGHT, offset: ROW_HEIGHT * rowIndex, index: rowIndex };
}

/**
 * A virtualised grid of `items` that fills its container, and scrolls to the first of
 * `highlightedItems`. Columns are sized for `longestLabel` at the largest font scale.
 */
export function TileGrid({ items, formatItem, longestLabel, highlightedItems = [] }) {
  const listRef = useRef(null);
  const [{ width, height }, handleLayout] = useElementSize({ width: 320, height: 400 });
  const labelWidth = measureText(longestLabel) * TILE_FONT_SIZE * MAX_FONT_SCALE;
  const columnCount = Math.max(1, Math.floor(width / (labelWidth + TILE_MARGINS)));
  const highlightedIndex = items.indexOf(highlightedItems[0]);

  useEffect(() => {
    if (highlightedIndex === -1) return;
    const rowTop = Math.floor(highlightedIndex / columnCount) * ROW_HEIGHT;
    const maxOffset = Math.ceil(items.length / columnCount) * ROW_HEIGHT - height;
    const offset = Math.max(0, Math.min(rowTop - (height - ROW_HEIGHT) / 2, maxOffset));
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [highlightedIndex, columnCount, height, items.length]);

  const renderItem = ({ item }) => (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Tile label={formatItem(item)} isHighlighted={highlightedItems.includes(item)} />
    </View>
  );

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <FlatList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        ref={listRef}
        testID="tile-grid"
        data={items}
        numColumns={columnCount}
        keyExtractor={String}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
        initialNumToRender={Math.ceil(height / ROW_HEIGHT)}
        windowSize={3}
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -spacing.xs },
  cell: { height: ROW_HEIGHT, padding: 3 },
  tile: { flex: 1, paddingHorizontal: 0 },
});
