import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { useFractionEntry } from "../../hooks/useFractionEntry";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { CheckButton } from "./CheckButton";
import { ContinueButton } from "./ContinueButton";
import { CorrectionCard } from "./CorrectionCard";
import { ExerciseLayout } from "./ExerciseLayout";
import { ExercisePanel } from "./ExercisePanel";
import { FractionEquation } from "./FractionEquation";
import { FractionFeedback } from "./FractionFeedback";
import { FractionFields } from "./FractionFields";
import { Instruction } from "./Instruction";
import { WorkedEquation } from "./WorkedEquation";

/** Asks for the reduced form of `fraction`. `feedback` is about an invalid answer, or `null`. */
export function DrillQuestion({ fraction, feedback, onAnswer }) {
  const { t } = useTranslation("fractions");
  const { isWide } = useLayout();
  const entry = useFractionEntry();
  const answer = entry.values;

  function submitAnswer(submittedAnswer) {
    if (submittedAnswer === null) return;
    Keyboard.dismiss();
    onAnswer(submittedAnswer);
  }

  const hero = (
    <>
      <ExercisePanel>
        <FractionEquation fraction={fraction} result="unknown" maxTileSize={isWide ? 140 : 64} />
      </ExercisePanel>
      <Button label={t("drill.alreadyReduced")} onPress={() => submitAnswer(fraction)} />
    </>
  );

  return (
    <ExerciseLayout
      hero={hero}
      controls={
        <>
          <Instruction title={t("drill.instruction")} />
          <FractionFields entry={entry} onSubmit={() => submitAnswer(answer)} />
        </>
      }
      feedback={feedback && <FractionFeedback feedback={feedback} />}
      action={<CheckButton disabled={answer === null} onPress={() => submitAnswer(answer)} />}
    />
  );
}

/** The worked correction of the answer that `feedback` is about. */
export function DrillCorrection({ feedback, onContinue }) {
  const { isWide, isLandscape } = useLayout();
  const { fraction } = feedback;

  return (
    <ExerciseLayout
      hero={
        <ExercisePanel>
          <WorkedEquation fraction={fraction} maxTileSize={isWide ? 88 : 46} />
        </ExercisePanel>
      }
      controls={<CorrectionCard fraction={fraction} style={isLandscape && styles.growingCard} />}
      feedback={<FractionFeedback feedback={feedback} />}
      action={<ContinueButton onPress={onContinue} />}
    />
  );
}

const styles = StyleSheet.create({ growingCard: { flexGrow: 1 } });
