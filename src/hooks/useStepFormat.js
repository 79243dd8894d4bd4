import { useTranslation } from "react-i18next";

import { useFormat } from "./useFormat";
import { useRuleExplanation } from "./useRuleExplanation";

/** Returns the `format` argument of the functions that turn worked steps into lines of text. */
export function useStepFormat() {
  const { t } = useTranslation("steps");
  const format = useFormat();
  const explainRule = useRuleExplanation();

  /** Formats `[{ prime, exponent }]` as a product of powers; the empty product is 1. */
  function formatFactorization(factorization) {
    const powers = factorization.map(({ prime, exponent }) => format.formatPower(prime, exponent));
    return powers.join(" × ") || "1";
  }

  return { ...format, t, explainRule, formatFactorization };
}
