import { useImperativeHandle, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../helpers/theme";
import { useFocusedInputScroll } from "../hooks/useFocusedInputScroll";

/** A column that fills the remaining height, and scrolls when its content is taller. */
export function ScrollArea({ ref, scrollEnabled = true, contentStyle, onLayout, ...scrollProps }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current, []);
  const handleViewportLayout = useFocusedInputScroll(scrollViewRef, scrollEnabled);

  function handleLayout(event) {
    handleViewportLayout(event);
    onLayout?.(event);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      nestedScrollEnabled
      ref={scrollViewRef}
      scrollEnabled={scrollEnabled}
      onLayout={handleLayout}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.lg } });
