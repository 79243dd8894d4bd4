import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Feedback } from "../Feedback";

/**
 * The response to the latest answer of an unfinished `attempt`. Only an error offers the solution,
 * so it stays hidden until the pupil has tried.
 */
export function AnswerFeedback({ question, attempt: { partIndex, error }, onReveal }) {
  const { t } = useTranslation("collatz");

  if (error === null) {
    if (partIndex === 0) return null;
    const [answer] = question.parts[partIndex - 1].solutions;
    return <Feedback kind="correct" title={t("answer.correctPart", { answer })} />;
  }

  const isChoice = error.code === "wrongChoice";
  const messageKey = isChoice
    ? `questions.${question.id}.errors.${error.answer}`
    : `errors.${error.code}`;

  return (
    <Feedback
      kind="incorrect"
      title={t(isChoice ? "answer.wrongChoice" : "answer.wrongNumber", error)}
      message={t(messageKey, error)}
    >
      <Button label={t("answer.reveal")} onPress={onReveal} />
    </Feedback>
  );
}
