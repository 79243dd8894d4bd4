import { StyleSheet, View } from "react-native";

import { palettes } from "../../../helpers/theme";
import { AppText } from "../../AppText";
import { removeHighlights } from "./lineFormat";

/**
 * The parts of `text`, for a parent to lay out. Each part marked by `highlight` is shown on a tile,
 * coloured by the matching item of `tones`.
 */
export function EqualityParts({ text, tones = ["yellow"], size, color, ...textProps }) {
  const partProps = { variant: "number", size, ...textProps };
  const tileStyle = { borderRadius: size * 0.35, paddingHorizontal: size * 0.35 };

  return text.split("*").map((part, index) => {
    if (part === "") return null;
    if (index % 2 === 0) {
      return (
        <AppText key={index} {...partProps} color={color} style={styles.plainPart}>
          {part.trim()}
        </AppText>
      );
    }

    const palette = palettes[tones[(index - 1) / 2]];
    return (
      <View key={index} style={[tileStyle, { backgroundColor: palette.fill }]}>
        <AppText {...partProps} color={palette.onFill}>
          {part}
        </AppText>
      </View>
    );
  });
}

/** A line of mathematics that wraps; it takes the props of EqualityParts. */
export function Equality({ text, size = 20, ...partProps }) {
  return (
    <View
      accessible
      aria-label={removeHighlights(text)}
      testID="equality"
      style={[styles.row, { columnGap: size * 0.3 }]}
    >
      <EqualityParts text={text} size={size} {...partProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", flexShrink: 1, rowGap: 2 },
  plainPart: { flexShrink: 1 },
});
