import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { getParity } from "../../domain/collatz/sequence";
import { MAX_FONT_SCALE, palettes, spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { PARITY_TONES } from "./parityTones";

const FONT_SIZE = 15;
const CHARACTER_WIDTH = FONT_SIZE * 0.66;
const MIN_CHARACTER_COUNT = 3;
const ITEM_MARGIN = 20;

const TermItem = memo(function TermItem({ stepIndex, term, width, isSelected }) {
  const { t } = useTranslation("collatz");
  const { formatInteger } = useFormat();
  const palette = palettes[PARITY_TONES[getParity(term)]];

  return (
    <View accessible aria-label={t("chart.readout", { stepIndex, term })} style={{ width }}>
      <View style={[styles.tile, { backgroundColor: isSelected ? palette.fill : palette.tint }]}>
        <AppText
          variant="number"
          size={FONT_SIZE}
          color={isSelected ? palette.onFill : palette.text}
        >
          {formatInteger(term)}
        </AppText>
      </View>
      <AppText variant="label" align="center">
        {stepIndex}
      </AppText>
    </View>
  );
});

/** Every term above its step number, in a virtualised row that follows `selectedIndex`. */
export function TermList({ terms, maxTerm, selectedIndex }) {
  const { t } = useTranslation("collatz");
  const { formatInteger } = useFormat();
  const { width, fontScale } = useLayout();
  const listRef = useRef(null);
  const characterCount = Math.max(MIN_CHARACTER_COUNT, formatInteger(maxTerm).length);
  const itemWidth = Math.ceil(
    characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + ITEM_MARGIN,
  );

  useEffect(() => {
    if (selectedIndex === null) return;
    listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex]);

  return (
    <Card title={t("terms.title", { count: terms.length })} style={styles.card}>
      <FlatList
        ref={listRef}
        testID="term-list"
        horizontal
        persistentScrollbar
        data={terms}
        initialNumToRender={Math.ceil(width / itemWidth)}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
        renderItem={({ item, index }) => (
          <TermItem
            stepIndex={index}
            term={item}
            width={itemWidth}
            isSelected={index === selectedIndex}
          />
        )}
        contentContainerStyle={styles.content}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs, gap: spacing.sm },
  content: { paddingBottom: 6 },
  tile: {
    alignItems: "center",
    marginHorizontal: 2,
    marginBottom: 2,
    paddingVertical: 6,
    borderRadius: 11,
  },
});
