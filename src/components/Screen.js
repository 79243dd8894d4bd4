import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../helpers/theme";
import { useLayout } from "../hooks/useLayout";

/**
 * The frame of every screen: background, safe area, margins and keyboard avoidance.
 * `isFullScreen` is for routes without the tab bar, which otherwise covers the bottom inset.
 */
export function Screen({ isFullScreen = false, children }) {
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const horizontalMargin = isWide ? 28 : spacing.lg;
  const verticalMargin = isWide ? spacing.lg : spacing.sm;
  const frameStyle = {
    paddingTop: Math.max(insets.top + spacing.xs, verticalMargin),
    paddingBottom: Math.max(isFullScreen ? insets.bottom : 0, verticalMargin),
    paddingLeft: Math.max(insets.left, horizontalMargin),
    paddingRight: Math.max(insets.right, horizontalMargin),
    gap: isShort ? spacing.sm : spacing.md,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.frame, frameStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1 },
});
