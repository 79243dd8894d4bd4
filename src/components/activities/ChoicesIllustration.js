import { StyleSheet, View } from "react-native";

import { CHOICE_TONES, palettes } from "../../helpers/theme";
import { AppText } from "../AppText";

/** `drop` is the vertical offset, as a fraction of the card's width. */
const CARDS = [
  { letter: "A", angle: -12, drop: 0.08 },
  { letter: "B", angle: -4, drop: -0.04 },
  { letter: "C", angle: 4, drop: -0.04 },
  { letter: "D", angle: 12, drop: 0.08 },
];

/** The four answer cards of the quiz, in a fan. */
export function ChoicesIllustration({ cardWidth }) {
  return (
    <View aria-hidden style={[styles.row, { paddingHorizontal: cardWidth * 0.12 }]}>
      {CARDS.map(({ letter, angle, drop }, index) => {
        const palette = palettes[CHOICE_TONES[index]];
        const cardStyle = {
          width: cardWidth,
          height: cardWidth * 1.34,
          borderRadius: cardWidth * 0.2,
          borderBottomWidth: 2 + cardWidth * 0.05,
          backgroundColor: palette.fill,
          borderColor: palette.shade,
          transform: [{ translateY: cardWidth * drop }, { rotate: `${angle}deg` }],
        };
        return (
          <View key={letter} style={[styles.card, cardStyle]}>
            <AppText variant="result" size={cardWidth * 0.56} color={palette.onFill} isFixedSize>
              {letter}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  card: { alignItems: "center", justifyContent: "center", borderWidth: 2 },
});
