import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { HeroPanel } from "../HeroPanel";
import { FittedGearTrain } from "./FittedGearTrain";
import { GEAR_IDENTITIES } from "./gearIdentities";
import { RotationCounter } from "./RotationCounter";
import { VerdictAnimation } from "./VerdictAnimation";

/** The gears above their counters. `attempt` is the result of `evaluateAnswer`, or `null`. */
export function GearPanel({ toothCounts, attempt, isRotating, passedToothCount }) {
  const { isWide } = useLayout();
  const isCorrect = attempt?.verdict === "correct";

  return (
    <HeroPanel style={[styles.panel, !isWide && styles.compactPanel]}>
      <FittedGearTrain
        toothCounts={toothCounts}
        passedToothCount={passedToothCount}
        pointerColor={colors.heroText}
      />
      <View style={styles.counters}>
        {toothCounts.map((toothCount, index) => (
          <RotationCounter
            key={index}
            identity={GEAR_IDENTITIES[index]}
            toothCount={toothCount}
            outcome={attempt?.outcomes[index]}
            isCorrect={isCorrect}
            isRotating={isRotating}
            passedToothCount={passedToothCount}
          />
        ))}
      </View>
      {attempt && !isRotating && (
        <VerdictAnimation isCorrect={isCorrect} size={isWide ? 120 : 68} />
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: 20 },
  compactPanel: { padding: 14, gap: spacing.sm },
  counters: { flexDirection: "row", justifyContent: "center", gap: 6 },
});
