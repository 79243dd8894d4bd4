import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { createExercise, updateExercise } from "../../domain/fractions/exercise";
import { canAppendFactor, canIncrementExponent } from "../../domain/fractions/factorList";
import { checkReducedFraction } from "../../domain/fractions/reducedFraction";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useFractionEntry } from "../../hooks/useFractionEntry";
import { useLayout } from "../../hooks/useLayout";
import { useAnswerSound } from "../../hooks/useRoundSounds";
import { CheckButton } from "../score/CheckButton";
import { ContinueButton } from "../score/ContinueButton";
import { DivisionCard } from "./DivisionCard";
import { ExerciseLayout } from "./ExerciseLayout";
import { FactorCards } from "./FactorCards";
import { FactorPad } from "./FactorPad";
import { FractionFeedback } from "./FractionFeedback";
import { FractionFields } from "./FractionFields";
import { GroupsCard } from "./GroupsCard";
import { Instruction } from "./Instruction";
import { LessonPanel } from "./LessonPanel";
import { TypedFactorDialog } from "./TypedFactorDialog";

function FactorizationStep({ exercise: { phase, fraction, factors }, dispatch, ...layoutProps }) {
  const { t } = useTranslation("fractions");
  const { isWide } = useLayout();
  const [isTyping, setIsTyping] = useState(false);
  const n = fraction[phase];
  const termFactors = factors[phase];
  const hasFactors = termFactors.length > 0;

  function handleTypedFactor(base) {
    setIsTyping(false);
    dispatch({ type: "factorAppended", base });
  }

  return (
    <>
      <ExerciseLayout
        {...layoutProps}
        aid={<DivisionCard n={n} factors={termFactors} />}
        controls={
          <>
            <Instruction
              text={t(isWide ? "factorization.title" : "factorization.shortTitle", { n })}
            />
            <FactorPad
              canAppend={canAppendFactor(termFactors)}
              canIncrement={canIncrementExponent(termFactors)}
              canRemove={hasFactors}
              dispatch={dispatch}
              onTypeFactor={() => setIsTyping(true)}
            />
          </>
        }
        action={
          <CheckButton
            disabled={!hasFactors}
            onPress={() => dispatch({ type: "factorizationSubmitted" })}
          />
        }
      />
      {isTyping && (
        <TypedFactorDialog onSubmit={handleTypedFactor} onCancel={() => setIsTyping(false)} />
      )}
    </>
  );
}

function CancellationStep({ exercise, dispatch, ...layoutProps }) {
  const { t } = useTranslation("fractions");
  const handleCheck = useDoubleTapGuard(() => dispatch({ type: "cancellationSubmitted" }));

  return (
    <ExerciseLayout
      {...layoutProps}
      controls={
        <>
          <Instruction text={t("cancellation.title")} />
          <FactorCards exercise={exercise} />
        </>
      }
      action={<CheckButton onPress={handleCheck} />}
    />
  );
}

function AnswerStep({ exercise, dispatch, onSolved, ...layoutProps }) {
  const { t } = useTranslation("fractions");
  const entry = useFractionEntry();
  const answer = entry.values;

  function handleSubmit() {
    if (answer === null) return;
    Keyboard.dismiss();
    dispatch({ type: "answerSubmitted", answer });
    if (checkReducedFraction(exercise.fraction, answer) === "correct") onSolved();
  }

  return (
    <ExerciseLayout
      {...layoutProps}
      controls={
        <>
          <Instruction text={t("answer.title")} />
          <FractionFields fraction={exercise.fraction} entry={entry} onSubmit={handleSubmit} />
        </>
      }
      action={<CheckButton disabled={answer === null} onPress={handleSubmit} />}
    />
  );
}

function SolvedStep({ exercise, onContinue, ...layoutProps }) {
  const { isWide } = useLayout();
  const groupsCard = <GroupsCard fraction={exercise.fraction} />;

  return (
    <ExerciseLayout
      {...layoutProps}
      aid={groupsCard}
      controls={isWide ? <FactorCards exercise={exercise} /> : groupsCard}
      action={<ContinueButton onPress={onContinue} />}
    />
  );
}

function getHintKey({ phase, factors: { numerator } }, { isFirst, isWide }) {
  if (phase === "cancellation") return "cancellation.hint";
  if (phase === "answer") {
    if (numerator.every(({ isCancelled }) => isCancelled)) return "answer.unitHint";
    // On a phone, the equation needs that space to stay visible above the system keyboard.
    return isWide ? "answer.hint" : null;
  }
  return isFirst && numerator.length === 0 ? "goal" : "factorization.hint";
}

/** Guides the pupil through the reduction of `fraction`. `isFirst` opens with the lesson's goal. */
export function LessonExercise({ fraction, isFirst, onSolved, onContinue }) {
  const { t } = useTranslation("fractions");
  const { isWide } = useLayout();
  const [exercise, dispatch] = useReducer(updateExercise, fraction, createExercise);
  const { phase, feedback } = exercise;
  const hintKey = getHintKey(exercise, { isFirst, isWide });
  useAnswerSound(feedback);

  const stepProps = {
    exercise,
    hero: <LessonPanel exercise={exercise} dispatch={dispatch} />,
    feedback: <FractionFeedback feedback={feedback} hint={hintKey && t(hintKey)} />,
  };

  switch (phase) {
    case "cancellation":
      return <CancellationStep {...stepProps} dispatch={dispatch} />;
    case "answer":
      return <AnswerStep {...stepProps} dispatch={dispatch} onSolved={onSolved} />;
    case "solved":
      return <SolvedStep {...stepProps} onContinue={onContinue} />;
    default:
      return <FactorizationStep {...stepProps} dispatch={dispatch} />;
  }
}
