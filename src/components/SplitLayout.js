import { StyleSheet } from "react-native";

import { spacing } from "../helpers/theme";
import { useLayout } from "../hooks/useLayout";
import { ScrollArea } from "./ScrollArea";

/**
 * Two panes that scroll separately when `isSplit` (by default, in a wide window), and otherwise one
 * scrolling column. `narrowPane` ("start" or "end") has a fixed width; without it the panes are
 * equal. The element tree is the same in both modes, so rotating keeps the panes' state.
 */
export function SplitLayout({ start, end, narrowPane, isSplit: isSplitOverride }) {
  const { isWide, width } = useLayout();
  const isSplit = isSplitOverride ?? isWide;
  const narrowStyle = { flexGrow: 0, flexShrink: 0, width: width >= 1000 ? 324 : 264 };

  function getPaneStyle(paneName) {
    if (!isSplit) return paneName === "end" ? styles.growingPane : styles.stackedPane;
    return paneName === narrowPane ? narrowStyle : styles.flexiblePane;
  }

  return (
    <ScrollArea scrollEnabled={!isSplit} contentStyle={isSplit ? styles.row : styles.column}>
      <ScrollArea scrollEnabled={isSplit} style={getPaneStyle("start")} contentStyle={styles.pane}>
        {start}
      </ScrollArea>
      <ScrollArea scrollEnabled={isSplit} style={getPaneStyle("end")} contentStyle={styles.pane}>
        {end}
      </ScrollArea>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", gap: 20 },
  column: { gap: spacing.md },
  pane: { gap: spacing.md },
  flexiblePane: { flex: 1 },
  stackedPane: { flexGrow: 0, flexShrink: 0 },
  growingPane: { flexGrow: 1, flexShrink: 0 },
});
