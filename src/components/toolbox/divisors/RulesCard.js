import { useTranslation } from "react-i18next";

import { RULE_DIVISORS, applyDivisibilityRule } from "../../../domain/arithmetic/divisibilityRules";
import { colors, palettes } from "../../../helpers/theme";
import { useRuleExplanation } from "../../../hooks/useRuleExplanation";
import { AppText } from "../../AppText";
import { Icon } from "../../Icon";
import { RowCard } from "../CardRow";
import { RuleRow } from "./RuleRow";

function AppliedRule({ n, divisor }) {
  const { t } = useTranslation("toolbox");
  const explainRule = useRuleExplanation();
  const { isDivisible } = applyDivisibilityRule(n, divisor);

  return (
    <RuleRow
      divisor={divisor}
      tone={isDivisible ? "green" : "slate"}
      isFilled={isDivisible}
      accessory={
        <Icon
          name={isDivisible ? "checkmark-circle" : "close-circle-outline"}
          color={isDivisible ? palettes.green.fill : colors.textSecondary}
        />
      }
    >
      <AppText size={15} weight="extraBold">
        {t(isDivisible ? "divisors.divisible" : "divisors.notDivisible", { divisor })}
      </AppText>
      <AppText variant="secondary" size={14}>
        {explainRule(n, divisor)}
      </AppText>
    </RuleRow>
  );
}

/** Each divisibility rule, applied to `n`. */
export function RulesCard({ n }) {
  const { t } = useTranslation("toolbox");

  return (
    <RowCard title={t("divisors.rules")} preferredWidth={380} entryIndex={2}>
      {RULE_DIVISORS.map((divisor) => (
        <AppliedRule key={divisor} n={n} divisor={divisor} />
      ))}
    </RowCard>
  );
}
