import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useFractionEntry } from "../../hooks/useFractionEntry";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { CheckButton } from "../score/CheckButton";
import { ExerciseLayout } from "./ExerciseLayout";
import { ExercisePanel } from "./ExercisePanel";
import { FractionEquation } from "./FractionEquation";
import { FractionFeedback } from "./FractionFeedback";
import { FractionFields } from "./FractionFields";
import { Instruction } from "./Instruction";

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

  return (
    <ExerciseLayout
      hero={
        <ExercisePanel>
          <FractionEquation fraction={fraction} result="unknown" maxTileSize={isWide ? 140 : 64} />
        </ExercisePanel>
      }
      controls={
        <>
          <Instruction text={t("drill.instruction")} />
          <FractionFields fraction={fraction} entry={entry} onSubmit={() => submitAnswer(answer)} />
          <Button label={t("drill.alreadyReduced")} onPress={() => submitAnswer(fraction)} />
        </>
      }
      feedback={<FractionFeedback feedback={feedback} />}
      action={<CheckButton disabled={answer === null} onPress={() => submitAnswer(answer)} />}
    />
  );
}
