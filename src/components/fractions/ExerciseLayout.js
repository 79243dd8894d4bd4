import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useLayout } from "../../hooks/useLayout";
import { ScrollArea } from "../ScrollArea";

/**
 * The body of a lesson exercise or a drill question. `feedback` and the main `action` never scroll
 * out of view. `aid` is an optional card that illustrates the current step.
 */
export function ExerciseLayout({ hero, aid, controls, feedback, action }) {
  const { isWide, isShort, isLandscape } = useLayout();
  // The keyboard leaves room for one row of a short window; its Done key replaces the action.
  const isFooterHidden = useIsKeyboardVisible() && isShort;
  const paneStyle = { gap: isWide ? spacing.md : spacing.sm };

  if (isLandscape) {
    return (
      <View style={styles.row}>
        <View style={[paneStyle, styles.mainPane]}>
          <ScrollArea contentStyle={paneStyle}>
            {hero}
            {isWide && aid}
          </ScrollArea>
          {!isFooterHidden && feedback}
        </View>
        <View style={[paneStyle, isWide ? styles.wideSidePane : styles.shortSidePane]}>
          <ScrollArea contentStyle={paneStyle}>{controls}</ScrollArea>
          {!isFooterHidden && action}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollArea contentStyle={paneStyle}>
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
  mainPane: { flex: 1 },
  wideSidePane: { width: 330 },
  shortSidePane: { width: 298 },
});
