import { useTranslation } from "react-i18next";

import { palettes } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { Feedback } from "../Feedback";
import { DivisorMistakes } from "./DivisorMistakes";

/** `answer` is the result of `checkSelection`. */
export function DivisorFeedback({ answer, mode }) {
  const { t } = useTranslation("divisorGame");
  const { formatIntegerList } = useFormat();
  const { number, divisors, mistakes, isCorrect } = answer;

  if (isCorrect) {
    const messageKey = divisors.length === 0 ? "feedback.noDivisor" : "feedback.divisors";
    const message = t(messageKey, { number, divisors: formatIntegerList(divisors) });
    return <Feedback kind="correct" title={t("feedback.correct")} message={message} />;
  }

  return (
    <Feedback kind="incorrect" title={t("feedback.incorrect", { count: mistakes.length })}>
      <DivisorMistakes answer={answer} mode={mode} color={palettes.red.text} />
    </Feedback>
  );
}
