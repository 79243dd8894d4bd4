import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { divideWithRemainder } from "../../domain/arithmetic/divisors";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useRuleExplanation } from "../../hooks/useRuleExplanation";
import { Explanation } from "../score/Explanation";

/** Explains each mistake of `answer`: by a Euclidean division, or in the rules mode by its rule. */
export function DivisorMistakes({ answer: { number, mistakes }, mode, color }) {
  const { t } = useTranslation("divisorGame");
  const { formatDivision } = useFormat();
  const explainRule = useRuleExplanation();

  return (
    <View style={styles.list}>
      {mistakes.map(({ candidate, kind }) => (
        <Explanation
          key={candidate}
          title={t(`mistakes.${kind}`, { candidate })}
          reason={
            mode === "rules"
              ? explainRule(number, candidate)
              : formatDivision(divideWithRemainder(number, candidate))
          }
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
});
