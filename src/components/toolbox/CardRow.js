import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { Card } from "../Card";

/** Places RowCards side by side, and stacks them when they do not fit. */
export function CardRow({ isGrowing = false, children }) {
  return <View style={[styles.row, isGrowing && styles.growingRow]}>{children}</View>;
}

/** A Card that needs `preferredWidth`, and takes a proportional share of the rest of its CardRow. */
export function RowCard({ preferredWidth = 320, ...cardProps }) {
  const style = { flexBasis: preferredWidth, flexGrow: preferredWidth, flexShrink: 1 };
  return <Card {...cardProps} style={style} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", gap: spacing.md },
  growingRow: { flexGrow: 1 },
});
