import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GUIDED_EXERCISES } from "../../domain/gears/exercises";
import { formatSeed } from "../../domain/seed";
import { colors } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { ActivitySummary } from "../ActivitySummary";
import { Chip } from "../Chip";
import { EndLayout } from "../score/EndLayout";
import { FittedGearTrain } from "./FittedGearTrain";
import { MultiplesCard } from "./MultiplesCard";
import { WorkedExample } from "./WorkedExample";

const POINT_KEYS = ["sameTeeth", "lcm", "rotations"];

/** `challenge` is the solved tooth counts, or `null` when a completed activity is reopened. */
export function GearsSummary({ challenge, seed, onPlayAgain }) {
  const { t } = useTranslation("gears");
  const { isWide } = useLayout();
  const toothCounts = challenge ?? GUIDED_EXERCISES[2][0];

  const summary = (
    <ActivitySummary
      title={t("summary.title")}
      points={POINT_KEYS.map((key) => t(`summary.${key}`))}
      style={styles.summary}
    >
      {seed !== null && (
        <Chip
          icon="people"
          tone="blue"
          label={t("common:seed.value", { seed: formatSeed(seed) })}
          style={styles.seed}
        />
      )}
      {isWide && <FittedGearTrain toothCounts={toothCounts} pointerColor={colors.heroText} />}
    </ActivitySummary>
  );
  const details = (
    <>
      <WorkedExample
        title={t(challenge ? "summary.challenge" : "example.title")}
        toothCounts={toothCounts}
      />
      <MultiplesCard toothCounts={toothCounts} isRevealed />
    </>
  );

  return (
    <EndLayout
      summary={summary}
      details={details}
      tone="green"
      exitLabel={t("summary.exit")}
      onPlayAgain={onPlayAgain}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  seed: { alignSelf: "flex-start" },
});
