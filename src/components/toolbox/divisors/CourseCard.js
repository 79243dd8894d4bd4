import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RULE_DIVISORS } from "../../../domain/arithmetic/divisibilityRules";
import { colors, palettes, spacing } from "../../../helpers/theme";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { HeroPanel } from "../../HeroPanel";
import { HighlightedText } from "../../HighlightedText";
import { RuleRow } from "./RuleRow";

/** The definition of a divisor and the divisibility rules. */
export function CourseCard() {
  const { t } = useTranslation("toolbox");

  return (
    <>
      <HeroPanel>
        <AppText variant="label" role="heading" color={colors.heroTextSecondary}>
          {t("course.definitionTitle")}
        </AppText>
        <HighlightedText
          text={t("course.definition")}
          size={19}
          weight="bold"
          color={colors.heroText}
        />
        <HighlightedText
          text={t("course.example")}
          color={colors.heroTextSecondary}
          highlightColor={palettes.blue.onHero}
        />
      </HeroPanel>
      <Card title={t("divisors.rules")}>
        <View style={styles.rules}>
          {RULE_DIVISORS.map((divisor) => (
            <RuleRow key={divisor} divisor={divisor} tone="blue" isFilled style={styles.rule}>
              <AppText size={16} weight="bold">
                {t(`course.rules.${divisor}`)}
              </AppText>
              <AppText variant="secondary">{t(`course.ruleExamples.${divisor}`)}</AppText>
            </RuleRow>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rules: { flexDirection: "row", flexWrap: "wrap", gap: spacing.lg },
  rule: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
