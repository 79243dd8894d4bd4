import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useElementSize } from "../../hooks/useElementSize";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { GearTrain } from "./GearTrain";

const MIN_LANDSCAPE_HEIGHT = 110;
const PORTRAIT_HEIGHT_RATIOS = { wide: 0.25, compact: 0.18 };

/** A GearTrain, described to screen readers, that fills the free space of a column. */
export function FittedGearTrain({ toothCounts, ...trainProps }) {
  const { t } = useTranslation("gears");
  const { formatIntegerList } = useFormat();
  const { height, isWide, isLandscape } = useLayout();
  const minHeight = isLandscape
    ? MIN_LANDSCAPE_HEIGHT
    : height * PORTRAIT_HEIGHT_RATIOS[isWide ? "wide" : "compact"];
  const [size, handleLayout] = useElementSize({ width: 280, height: minHeight });

  return (
    <View
      accessible
      role="img"
      aria-label={t("diagram", { toothCounts: formatIntegerList(toothCounts) })}
      onLayout={handleLayout}
      style={[styles.frame, { minHeight }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <GearTrain toothCounts={toothCounts} {...size} {...trainProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  content: { alignItems: "center", justifyContent: "center" },
});
