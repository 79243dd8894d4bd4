import { StyleSheet, View } from "react-native";

import { spacing } from "../../../helpers/theme";
import { NumberTile } from "../../NumberTile";

/** The tile of a divisibility rule's `divisor`, beside the texts in `children`. */
export function RuleRow({ divisor, tone, isFilled, accessory, style, children }) {
  return (
    <View accessible style={[styles.row, style]}>
      <NumberTile label={String(divisor)} tone={tone} isFilled={isFilled} size={42} />
      <View style={styles.texts}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
