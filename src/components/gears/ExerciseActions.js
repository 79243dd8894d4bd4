import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { spacing } from "../../helpers/theme";
import { Button } from "../Button";
import { GuardedButton } from "../GuardedButton";

/** The buttons for the current phase of `exercise`, the result of `useGearExercise`. */
export function ExerciseActions({ exercise, isStacked, onContinue }) {
  const { t } = useTranslation("gears");
  const isMotionReduced = useReducedMotion();
  const { phase, attempt, entry } = exercise;

  const buttonPropsByPhase = {
    answering: {
      label: t("actions.rotate"),
      icon: "play",
      tone: "green",
      disabled: entry.values === null,
      onPress: exercise.submitAnswer,
    },
    rotating: {
      label: t("actions.skip"),
      icon: "play-skip-forward",
      onPress: exercise.skipRotation,
    },
    reviewing:
      attempt?.verdict === "correct"
        ? {
            label: t("common:actions.continue"),
            icon: "arrow-forward",
            tone: "green",
            onPress: onContinue,
          }
        : {
            label: t("common:actions.retry"),
            icon: "create",
            tone: "yellow",
            onPress: exercise.clearAnswer,
          },
  };

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {phase === "reviewing" && !isMotionReduced && (
        <Button label={t("actions.replay")} onPress={exercise.replayRotation} />
      )}
      <GuardedButton key={phase} style={styles.mainButton} {...buttonPropsByPhase[phase]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  mainButton: { flexGrow: 1, flexShrink: 1 },
});
