import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { createExercise, updateExercise } from "../../domain/fractions/exercise";
import { canAppendFactor, canIncrementExponent } from "../../domain/fractions/factorList";
import { checkReducedFraction } from "../../domain/fractions/reducedFraction";
import { useFractionEntry } from "../../hooks/useFractionEntry";
import { useFractionSound } from "../../hooks/useFractionSound";
import { useLayout } from "../../hooks/useLayout";
import { CheckButton } from "./CheckButton";
import { CommonFactorsCard } from "./CommonFactorsCard";
import { ContinueButton } from "./ContinueButton";
import { DivisionCard } from "./DivisionCard";
import { ExerciseLayout } from "./ExerciseLayout";
import { FactorPad } from "./FactorPad";
import { FractionFeedback } from "./FractionFeedback";
import { FractionFields } from "./FractionFields";
import { GroupsCard } from "./GroupsCard";
import { Instruction } from "./Instruction";
import { LessonPanel } from "./LessonPanel";
import { TypedFactorDialog } from "./TypedFactorDialog";

function FactorizationStep({ exercise: { phase, fraction, factors }, dispatch, ...layoutProps }) {
  const { t } = useTranslation("fractions");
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
            <Instruction title={t("factorization.title", { n })} hint={t("factorization.hint")} />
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
  const { isLandscape } = useLayout();

  return (
    <ExerciseLayout
      {...layoutProps}
      controls={
        <>
          <Instruction
            title={t("cancellation.title")}
            hint={t("cancellation.hint")}
            isHintEssential
          />
          <CommonFactorsCard
            factors={exercise.factors.numerator}
            style={isLandscape && styles.growingCard}
          />
        </>
      }
      action={<CheckButton onPress={() => dispatch({ type: "cancellationSubmitted" })} />}
    />
  );
}

function AnswerStep({ exercise, dispatch, onSolved, ...layoutProps }) {
  const { t } = useTranslation("fractions");
  const entry = useFractionEntry();
  const answer = entry.values;
  const isNumeratorCancelled = exercise.factors.numerator.every(({ isCancelled }) => isCancelled);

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
          <Instruction
            title={t("answer.title")}
            hint={t(isNumeratorCancelled ? "answer.unitHint" : "answer.hint")}
            isHintEssential={isNumeratorCancelled}
          />
          <FractionFields entry={entry} onSubmit={handleSubmit} />
        </>
      }
      action={<CheckButton disabled={answer === null} onPress={handleSubmit} />}
    />
  );
}

function SolvedStep({ exercise: { fraction, factors }, onContinue, ...layoutProps }) {
  const { isWide, isLandscape } = useLayout();

  return (
    <ExerciseLayout
      {...layoutProps}
      controls={
        <>
          {isWide && (
            <CommonFactorsCard
              factors={factors.numerator}
              style={isLandscape && styles.growingCard}
            />
          )}
          <GroupsCard fraction={fraction} />
        </>
      }
      action={<ContinueButton onPress={onContinue} />}
    />
  );
}

/**
 * Guides the pupil through the reduction of `fraction`. `introduction` is an optional element,
 * shown until the first factor is entered.
 */
export function LessonExercise({ fraction, introduction, onSolved, onContinue }) {
  const [exercise, dispatch] = useReducer(updateExercise, fraction, createExercise);
  const { phase, factors, feedback } = exercise;
  useFractionSound(feedback);

  const stepProps = {
    exercise,
    hero: <LessonPanel exercise={exercise} dispatch={dispatch} />,
    feedback: feedback ? (
      <FractionFeedback feedback={feedback} />
    ) : (
      factors.numerator.length === 0 && introduction
    ),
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

const styles = StyleSheet.create({ growingCard: { flexGrow: 1 } });
