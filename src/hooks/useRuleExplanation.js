import { useTranslation } from "react-i18next";

import { applyDivisibilityRule } from "../domain/arithmetic/divisibilityRules";

/** Returns a function that states the divisibility rule of `divisor`, applied to `n`. */
export function useRuleExplanation() {
  const { t } = useTranslation();

  return (n, divisor) => {
    const { kind, digits, testedValue, isDivisible } = applyDivisibilityRule(n, divisor);
    return t(`divisibilityRule.${kind}.${isDivisible ? "divisible" : "notDivisible"}`, {
      n,
      divisor,
      testedValue,
      sum: digits.length === 1 ? testedValue : `${digits.join(" + ")} = ${testedValue}`,
      acceptedDigits: kind === "lastDigit" && t(`divisibilityRule.acceptedDigits.${divisor}`),
    });
  };
}
