import { StyleSheet, View } from "react-native";

import { colors, getPrimeTone, palettes } from "../../helpers/theme";
import { AppText } from "../AppText";
import { getCellShape } from "./cellShape";

function getFaceColors(status, prime) {
  const palette = palettes[getPrimeTone(prime)];
  switch (status) {
    case "unmarked":
      return { background: colors.surface, border: colors.border, text: colors.textPrimary };
    case "crossed":
      return { background: palette.tint, border: palette.border, text: palette.text };
    case "prime":
      return { background: palette.fill, border: palette.shade, text: palette.onFill };
    case "error":
      return {
        background: palettes.red.fill,
        border: palettes.red.shade,
        text: palettes.red.onFill,
      };
  }
}

/** The drawing of a cell. `status` is "unmarked", "crossed", "prime" or "error". */
export function SieveCellFace({ number, status, prime, fontSize, isCompact }) {
  const { background, border, text } = getFaceColors(status, prime);
  const shape = getCellShape(isCompact);
  const faceStyle = {
    ...shape,
    borderBottomWidth: shape.borderWidth + 1,
    backgroundColor: background,
    borderColor: border,
  };

  return (
    <View style={[styles.face, faceStyle]}>
      {status === "crossed" && (
        <View
          style={[
            styles.strike,
            {
              width: fontSize * 1.9,
              height: fontSize / 7,
              backgroundColor: palettes[getPrimeTone(prime)].shade,
            },
          ]}
        />
      )}
      <AppText variant="number" size={fontSize} color={text} isFixedSize>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: "center", justifyContent: "center" },
  strike: {
    position: "absolute",
    borderRadius: 2,
    opacity: 0.55,
    transform: [{ rotate: "-32deg" }],
  },
});
