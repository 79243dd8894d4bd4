import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { NumberTile } from "../NumberTile";

export function getReviewTileSize(isWide) {
  return isWide ? 64 : 46;
}

/** `number` beside its explanation, `children`. `hasWideTile` aligns rows of up to five digits. */
export function MistakeRow({ number, hasWideTile = false, children }) {
  const { formatInteger } = useFormat();
  const tileSize = getReviewTileSize(useLayout().isWide);

  return (
    <View style={styles.row}>
      <NumberTile
        label={formatInteger(number)}
        tone="red"
        size={tileSize}
        style={hasWideTile && { minWidth: tileSize * 2 }}
      />
      <View style={styles.explanation}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  explanation: { flex: 1, alignSelf: "center" },
});
