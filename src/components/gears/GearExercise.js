import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useGearExercise } from "../../hooks/useGearExercise";
import { useLayout } from "../../hooks/useLayout";
import { Feedback } from "../Feedback";
import { Keypad } from "../Keypad";
import { SplitLayout } from "../SplitLayout";
import { AnswerFields } from "./AnswerFields";
import { AttemptFeedback } from "./AttemptFeedback";
import { ExerciseActions } from "./ExerciseActions";
import { GEAR_IDENTITIES } from "./gearIdentities";
import { GearPanel } from "./GearPanel";
import { MultiplesCard } from "./MultiplesCard";

export function GearExercise({ toothCounts, onSolve, onContinue }) {
  const { t } = useTranslation("gears");
  const { isWide, isLandscape } = useLayout();
  const gearNames = toothCounts.map((_, index) => GEAR_IDENTITIES[index].name);
  const exercise = useGearExercise({ toothCounts, gearNames, onSolve });
  const { phase, entry, attempt } = exercise;
  const isAnswerRow = isWide && !isLandscape;
  const sectionStyle = isAnswerRow && styles.rowSection;

  const multiples = <MultiplesCard toothCounts={toothCounts} isRevealed={phase === "reviewing"} />;
  const actions = (
    <ExerciseActions
      exercise={exercise}
      isStacked={isWide && isLandscape}
      onContinue={onContinue}
    />
  );
  // On a phone the keyboard scrolls the gears out of view; a new key resets the scroll position.
  const layoutKey = !isWide && phase === "answering" ? "answering" : "default";

  const gearsPane = (
    <>
      <GearPanel
        toothCounts={toothCounts}
        attempt={attempt}
        isRotating={phase === "rotating"}
        passedToothCount={exercise.passedToothCount}
      />
      {isWide && multiples}
    </>
  );
  const answerPane = (
    <>
      <View style={[styles.answer, isAnswerRow && styles.answerRow]}>
        {(isWide || phase === "answering") && (
          <View style={sectionStyle}>
            <AnswerFields
              fields={entry.fields}
              isEditable={phase === "answering"}
              onSubmit={exercise.submitAnswer}
            />
          </View>
        )}
        <View style={[styles.response, sectionStyle]}>
          {phase === "answering" && <Keypad onKeyPress={entry.pressKey} />}
          {phase === "rotating" && <Feedback kind="info" message={t("rotating")} />}
          {phase === "reviewing" && <AttemptFeedback toothCounts={toothCounts} attempt={attempt} />}
        </View>
      </View>
      {isLandscape && actions}
      {!isWide && multiples}
    </>
  );

  return (
    <>
      <SplitLayout
        key={layoutKey}
        isSplit={isLandscape}
        narrowPane={isWide ? "end" : undefined}
        start={gearsPane}
        end={answerPane}
      />
      {!isLandscape && actions}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, gap: spacing.md },
  answerRow: { flexDirection: "row", gap: 20 },
  rowSection: { flex: 1 },
  response: { flexGrow: 1 },
});
