import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../helpers/theme";

/** A column that fills the remaining height, and scrolls when its content is taller. */
export function ScrollArea({ style, contentStyle, ...scrollProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      nestedScrollEnabled
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.lg } });
