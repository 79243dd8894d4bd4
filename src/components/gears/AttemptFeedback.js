import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { solveExercise } from "../../domain/gears/solution";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Feedback } from "../Feedback";
import { GEAR_IDENTITIES } from "./gearIdentities";

const KINDS = { correct: "correct", nonMinimalMultiple: "warning" };

/** Returns the index of the gear that a wrong answer's message is about; otherwise 0. */
function findCitedGearIndex({ verdict, outcomes }) {
  const index = outcomes.findIndex(({ division, isAsEntered }) =>
    verdict === "markerMisaligned" ? division.remainder > 0 : !isAsEntered,
  );
  return Math.max(index, 0);
}

/** Explains `attempt`, a result of `evaluateAnswer`, with the division of each gear. */
export function AttemptFeedback({ toothCounts, attempt }) {
  const { t } = useTranslation("gears");
  const { formatDivision } = useFormat();
  const { isWide } = useLayout();
  const { verdict, passedToothCount, outcomes } = attempt;
  const citedIndex = findCitedGearIndex(attempt);
  const message = t(`feedback.${verdict}.message`, {
    passedToothCount,
    lcm: solveExercise(toothCounts).lcm,
    toothCounts: t(`toothCountList.${toothCounts.length}`, { toothCounts }),
    name: GEAR_IDENTITIES[citedIndex].name,
    toothCount: toothCounts[citedIndex],
    rotations: t("counter.rotations", { count: outcomes[citedIndex].division.quotient }),
    enteredRotationCount: outcomes[citedIndex].enteredRotationCount,
  });

  return (
    <Feedback
      kind={KINDS[verdict] ?? "incorrect"}
      title={t(`feedback.${verdict}.title`)}
      message={message}
    >
      <View style={styles.divisions}>
        {outcomes.map(({ division }, index) => (
          <AppText key={index} variant="number" size={isWide ? 21 : 17}>
            {formatDivision(division)}
          </AppText>
        ))}
      </View>
    </Feedback>
  );
}

const styles = StyleSheet.create({
  divisions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, rowGap: 2 },
});
