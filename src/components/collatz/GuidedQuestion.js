import { getQuestionFigure } from "../../domain/collatz/questionFigure";
import { QUESTIONS } from "../../domain/collatz/questions";
import { useCollatzQuestion } from "../../hooks/useCollatzQuestion";
import { useLayout } from "../../hooks/useLayout";
import { SplitLayout } from "../SplitLayout";
import { AnswerFeedback } from "./AnswerFeedback";
import { ChoiceAnswer } from "./ChoiceAnswer";
import { NumberAnswer } from "./NumberAnswer";
import { QuestionFigure } from "./QuestionFigure";
import { QuestionPrompt } from "./QuestionPrompt";
import { SolutionPanel } from "./SolutionPanel";

function AnswerForm({ question, attempt, onSubmit, onReveal }) {
  const part = question.parts[attempt.partIndex];
  const feedback = <AnswerFeedback question={question} attempt={attempt} onReveal={onReveal} />;

  if (part.type === "choice") {
    return (
      <ChoiceAnswer
        questionId={question.id}
        choices={part.choices}
        wrongChoice={attempt.error?.answer}
        onSubmit={onSubmit}
      >
        {feedback}
      </ChoiceAnswer>
    );
  }
  return (
    <NumberAnswer part={part} onSubmit={onSubmit}>
      {feedback}
    </NumberAnswer>
  );
}

export function GuidedQuestion({ questionIndex, onContinue }) {
  const { isWide, isLandscape } = useLayout();
  const { question, attempt, answerQuestion, showSolution } = useCollatzQuestion(questionIndex);
  const { chains, charts } = getQuestionFigure(question, attempt);
  const figure = <QuestionFigure charts={charts} />;
  const isFigureFirst = isWide || isLandscape;

  return (
    <SplitLayout
      isSplit={isLandscape}
      narrowPane={isWide ? "end" : undefined}
      start={
        <>
          <QuestionPrompt question={question} chains={chains} />
          {isFigureFirst && figure}
        </>
      }
      end={
        <>
          {attempt.status === "answering" ? (
            <AnswerForm
              question={question}
              attempt={attempt}
              onSubmit={answerQuestion}
              onReveal={showSolution}
            />
          ) : (
            <SolutionPanel
              question={question}
              status={attempt.status}
              isLast={questionIndex === QUESTIONS.length - 1}
              onContinue={onContinue}
            />
          )}
          {!isFigureFirst && figure}
        </>
      }
    />
  );
}
