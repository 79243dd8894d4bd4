import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { ScrollArea } from "../ScrollArea";

/**
 * The body of a lesson exercise or a drill question. `feedback` and the main `action` never scroll
 * out of view. `aid` is an optional card that illustrates the current step.
 */
export function ExerciseLayout({ hero, aid, controls, feedback, action }) {
  const { isWide, isLandscape } = useLayout();
  const controlsScrollRef = useRef(null);

  // The fields end the scrolling content, so this keeps both above the system keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      controlsScrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  if (isLandscape) {
    return (
      <View style={styles.row}>
        <View style={[styles.pane, styles.mainPane]}>
          <ScrollArea contentStyle={styles.pane}>
            {hero}
            {isWide && aid}
          </ScrollArea>
          {feedback}
        </View>
        <View style={[styles.pane, isWide ? styles.wideSidePane : styles.shortSidePane]}>
          <ScrollArea ref={controlsScrollRef} contentStyle={styles.pane}>
            {controls}
          </ScrollArea>
          {action}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollArea ref={controlsScrollRef} contentStyle={styles.pane}>
        {hero}
        {isWide && aid}
        {controls}
      </ScrollArea>
      {feedback}
      {action}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", gap: spacing.lg },
  pane: { gap: spacing.sm + 2 },
  mainPane: { flex: 1 },
  wideSidePane: { width: 330 },
  shortSidePane: { width: 300 },
});
