import { useTranslation } from "react-i18next";

import { useFormat } from "./useFormat";
import { useRuleExplanation } from "./useRuleExplanation";

/**
 * Returns a function that translates a bundled question to
 * `{ prompt, spokenPrompt, choices, explanation }`. `prompt` marks its key words with asterisks, for
 * HighlightedText; `spokenPrompt` omits them, for screen readers.
 */
export function useQuestionText() {
  const { t } = useTranslation("questions");
  const { formatInteger, formatIntegerList } = useFormat();
  const explainRule = useRuleExplanation();

  function formatNumbers(value) {
    return Array.isArray(value) ? formatIntegerList(value) : formatInteger(value);
  }

  function formatValue(value) {
    return value.key ? t(`phrases.${value.key}`, value.values) : formatNumbers(value);
  }

  return ({ kind, values, choices, rule }) => {
    const texts = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, formatValue(value)]),
    );
    const ruleText = rule && explainRule(rule.n, rule.divisor);
    const prompt = t(`${kind}.prompt`, texts);
    return {
      prompt,
      spokenPrompt: prompt.replaceAll("*", ""),
      choices: choices.map(formatValue),
      explanation: t(`${kind}.explanation`, { ...texts, rule: ruleText }),
    };
  };
}
