import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { solveExercise } from "../../domain/gears/solution";
import { spacing } from "../../helpers/theme";
import { useElementSize } from "../../hooks/useElementSize";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { GEAR_IDENTITIES } from "./gearIdentities";
import { MultiplesRow, ROW_HEIGHT } from "./MultiplesRow";

const MIN_BLOCK_WIDTH = 52;
/** Before the answer, the length of a row in rotations of the largest gear. It hides the LCM. */
const CONCEALED_ROTATION_COUNT = 2.5;

/**
 * The multiples of each tooth count, to scale: up to the LCM if `isRevealed`, otherwise the first
 * one. Rows longer than the card scroll to their end, where the LCM is.
 */
export function MultiplesCard({ toothCounts, isRevealed }) {
  const { t } = useTranslation("gears");
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [{ width }, updateSize] = useElementSize({ width: 280 });
  const rowToothCount = isRevealed
    ? solveExercise(toothCounts).lcm
    : Math.max(...toothCounts) * CONCEALED_ROTATION_COUNT;
  const toothWidth = Math.max(width / rowToothCount, MIN_BLOCK_WIDTH / Math.min(...toothCounts));

  function resetScrollPosition() {
    if (isRevealed) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    else scrollRef.current?.scrollTo({ x: 0, animated: false });
  }

  function handleLayout(event) {
    updateSize(event);
    resetScrollPosition();
  }

  return (
    <Card title={t("multiples.title")} style={styles.card}>
      <View style={styles.table}>
        <View aria-hidden style={styles.rows}>
          {toothCounts.map((_, index) => (
            <View key={index} style={styles.name}>
              <AppText weight="black">{GEAR_IDENTITIES[index].name}</AppText>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          alwaysBounceHorizontal={false}
          persistentScrollbar
          onLayout={handleLayout}
          onContentSizeChange={resetScrollPosition}
          style={styles.scrollArea}
        >
          <View style={[styles.rows, { width: rowToothCount * toothWidth }]}>
            {toothCounts.map((toothCount, index) => (
              <MultiplesRow
                key={index}
                identity={GEAR_IDENTITIES[index]}
                toothCount={toothCount}
                lcm={isRevealed ? rowToothCount : null}
                blockWidth={toothCount * toothWidth}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  table: { flexDirection: "row", gap: spacing.md },
  scrollArea: { flex: 1 },
  // The bottom padding is the space of the scroll indicator.
  rows: { gap: spacing.xs, paddingBottom: spacing.sm },
  name: { height: ROW_HEIGHT, justifyContent: "center" },
});
