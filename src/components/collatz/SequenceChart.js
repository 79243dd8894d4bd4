import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useElementSize } from "../../hooks/useElementSize";
import { useFormat } from "../../hooks/useFormat";
import { ChartReadout } from "./ChartReadout";
import { createChartLayout } from "./createChartLayout";
import { SequencePlot } from "./SequencePlot";

const MIN_HEIGHT = 210;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * A line chart of `terms`. A tap, a sideways drag or a screen reader's adjustment calls
 * `onSelect(stepIndex)`. `selectedIndex` is the step that is read out, or `null`.
 */
export function SequenceChart({ terms, scale = "linear", selectedIndex, onSelect }) {
  const { t } = useTranslation("collatz");
  const { formatInteger } = useFormat();
  const [{ width, height }, handleLayout] = useElementSize({ width: 300, height: MIN_HEIGHT });
  const layout = createChartLayout({ terms, scale, width, height, formatInteger });
  const readoutText =
    selectedIndex === null
      ? undefined
      : t("chart.readout", { stepIndex: selectedIndex, term: terms[selectedIndex] });

  function handleTouch({ x }) {
    onSelect(layout.findStepAt(x));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const offset = actionName === "increment" ? 1 : -1;
    const stepIndex = selectedIndex === null ? 0 : selectedIndex + offset;
    if (stepIndex >= 0 && stepIndex < terms.length) onSelect(stepIndex);
  }

  // A vertical swipe activates neither gesture, so it scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("chart-drag")
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .failOffsetY([-8, 8])
      .onUpdate(handleTouch),
    Gesture.Tap().withTestId("chart-tap").runOnJS(true).maxDistance(8).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t("chart.label", { startValue: terms[0] })}
        aria-valuetext={readoutText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={styles.chart}
      >
        <SequencePlot terms={terms} layout={layout} />
        {selectedIndex !== null && (
          <ChartReadout
            x={layout.getX(selectedIndex)}
            y={layout.getY(terms[selectedIndex])}
            text={readoutText}
            layout={layout}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: MIN_HEIGHT, overflow: "hidden" },
});
