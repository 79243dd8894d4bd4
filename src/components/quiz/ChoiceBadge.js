import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { CHOICE_TONES, palettes } from "../../helpers/theme";
import { AppText } from "../AppText";

/** The letter of the choice at `choiceIndex`, on a square of side `size`. `tone` replaces its colour. */
export function ChoiceBadge({ choiceIndex, size = 36, tone = CHOICE_TONES[choiceIndex] }) {
  const palette = palettes[tone];
  const badgeStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.27,
    backgroundColor: palette.fill,
    borderColor: palette.shade,
  };

  return (
    <View style={[styles.badge, badgeStyle]}>
      <AppText variant="result" size={size * 0.56} color={palette.onFill} isFixedSize>
        {CHOICE_LETTERS[choiceIndex]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderWidth: 2, borderBottomWidth: 4 },
});
