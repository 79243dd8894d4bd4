import { StyleSheet, View } from "react-native";

import { colors, palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";

/** Shows distinct `texts` that come from a file, each truncated to one line. */
export function UserTextList({ texts, tone = "neutral", style }) {
  const palette = palettes[tone];

  return (
    <View style={[styles.list, style]}>
      {texts.map((text) => (
        <View key={text} style={[styles.item, { borderColor: palette.border }]}>
          <AppText
            testID="user-text"
            size={15}
            weight="bold"
            color={palette.text}
            numberOfLines={1}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  item: {
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 11,
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
});
