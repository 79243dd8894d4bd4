import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { ChoiceBadge } from "./ChoiceBadge";

const CARD_TRANSFORMS = [
  [{ translateY: 8 }, { rotate: "-14deg" }],
  [{ translateY: -6 }, { rotate: "-5deg" }],
  [{ translateY: -6 }, { rotate: "5deg" }],
  [{ translateY: 8 }, { rotate: "14deg" }],
];

/** The four answer cards, fanned out. */
export function AnswerCardsIllustration() {
  const { isWide, isShort } = useLayout();
  const compactSize = isShort ? 44 : 64;

  return (
    <View style={styles.cards}>
      {CARD_TRANSFORMS.map((transform, choiceIndex) => (
        <View key={choiceIndex} style={{ transform }}>
          <ChoiceBadge choiceIndex={choiceIndex} size={isWide ? 104 : compactSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.sm },
});
