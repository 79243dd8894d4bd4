import { StyleSheet } from "react-native";

import { useReportLayout } from "../../hooks/useReportLayout";
import { ScrollArea } from "../ScrollArea";

/** A card's body. It scrolls in the split layout, and has its content's height otherwise. */
export function Pane(scrollProps) {
  const { isSplit } = useReportLayout();
  return (
    <ScrollArea
      scrollEnabled={isSplit}
      style={isSplit ? styles.splitPane : styles.stackedPane}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  splitPane: { flex: 1 },
  stackedPane: { flexGrow: 0, flexShrink: 0 },
});
