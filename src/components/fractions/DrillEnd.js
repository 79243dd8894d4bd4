import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DRILL_LENGTH } from "../../domain/fractions/drill";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useFractionFeedback } from "../../hooks/useFractionFeedback";
import { Card } from "../Card";
import { Explanation } from "../score/Explanation";
import { RoundEnd } from "../score/RoundEnd";
import { ScorePanel } from "../score/ScorePanel";
import { StackedFraction } from "../StackedFraction";
import { WorkedEquation } from "./WorkedEquation";

function MissCard({ miss, index }) {
  const { t } = useTranslation("games");
  const describeFeedback = useFractionFeedback();
  const { title, message } = describeFeedback(miss);

  return (
    <Card title={t("review.mistakes")} entryIndex={index} style={styles.card}>
      <WorkedEquation fraction={miss.fraction} maxTileSize={44} isOnHero={false} />
      <View style={styles.answer}>
        <View>
          <StackedFraction {...miss.answer} size={19} color={palettes.red.text} />
        </View>
        <View style={styles.texts}>
          <Explanation title={title} reason={message} />
        </View>
      </View>
    </Card>
  );
}

function CorrectResultsCard({ results }) {
  const { t } = useTranslation("fractions");

  return (
    <Card title={t("drill.correctResults")} style={styles.card}>
      <View style={styles.equations}>
        {results.map(({ fraction }, index) => (
          <View key={index} style={styles.equation}>
            <WorkedEquation
              fraction={fraction}
              maxTileSize={36}
              isOnHero={false}
              hasFactors={false}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

export function DrillEnd({ round, results, onPlayAgain }) {
  const { t } = useTranslation("fractions");
  const correctResults = results.filter(({ isCorrect }) => isCorrect);
  const misses = results.filter(({ isCorrect }) => !isCorrect);

  return (
    <RoundEnd
      tab="activities"
      title={t("drill.title")}
      subtitle={t("title")}
      summary={
        <ScorePanel
          round={round}
          score={correctResults.length}
          maxScore={DRILL_LENGTH}
          caption={misses.length === 0 ? t("games:review.perfect.title") : undefined}
        />
      }
      onPlayAgain={onPlayAgain}
    >
      {misses.map((miss, index) => (
        <MissCard key={index} miss={miss} index={index} />
      ))}
      {correctResults.length > 0 && <CorrectResultsCard results={correctResults} />}
    </RoundEnd>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  answer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 2,
    borderColor: colors.track,
  },
  texts: { flex: 1 },
  equations: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "stretch",
    gap: spacing.sm,
  },
  equation: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
    backgroundColor: palettes.green.tint,
  },
});
