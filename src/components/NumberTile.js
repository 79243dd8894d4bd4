import { StyleSheet, View } from "react-native";

import { palettes } from "../helpers/theme";
import { AppText } from "./AppText";

/** A non-interactive tile, at least `size` wide and high, that shows the formatted text `label`. */
export function NumberTile({ label, tone = "neutral", isFilled = false, size = 44, style }) {
  const palette = palettes[tone];
  const tileStyle = {
    minWidth: size,
    minHeight: size,
    paddingHorizontal: size * 0.14,
    borderRadius: size * 0.29,
    backgroundColor: isFilled ? palette.fill : palette.tint,
    borderColor: isFilled ? palette.shade : palette.border,
  };

  return (
    <View style={[styles.tile, tileStyle, style]}>
      <AppText variant="number" size={size * 0.46} color={isFilled ? palette.onFill : palette.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderWidth: 2, borderBottomWidth: 4 },
});
