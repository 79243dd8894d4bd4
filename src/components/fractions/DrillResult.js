import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DRILL_LENGTH, listCorrectResults, listMisses } from "../../domain/fractions/drill";
import { computeStarCount } from "../../domain/games/stars";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useFractionFeedback } from "../../hooks/useFractionFeedback";
import { useGoBack } from "../../hooks/useGoBack";
import { Card } from "../Card";
import { Explanation } from "../games/Explanation";
import { EndLayout } from "../score/EndLayout";
import { ScorePanel } from "../score/ScorePanel";
import { StackedFraction } from "../StackedFraction";
import { WorkedEquation } from "./WorkedEquation";

function MissCard({ miss, index }) {
  const { t } = useTranslation("fractions");
  const describeFeedback = useFractionFeedback();
  const { title, message } = describeFeedback(miss);

  return (
    <Card title={t("drill.review")} entryIndex={index} style={styles.card}>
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

/** The end screen of a drill. `seed` is its class code, or `null`. */
export function DrillResult({ results, previousBestScore, seed, onPlayAgain }) {
  const { t } = useTranslation("fractions");
  const handlePlayAgain = useDoubleTapGuard(onPlayAgain);
  const handleExit = useDoubleTapGuard(useGoBack());
  const correctResults = listCorrectResults(results);
  const score = correctResults.length;
  const misses = listMisses(results);

  return (
    <EndLayout
      tone="green"
      summary={
        <ScorePanel
          score={score}
          maxScore={DRILL_LENGTH}
          starCount={computeStarCount(score, DRILL_LENGTH)}
          previousBestScore={previousBestScore}
          seed={seed}
          caption={misses.length === 0 ? t("drill.perfect") : undefined}
        />
      }
      details={
        <>
          {misses.map((miss, index) => (
            <MissCard key={index} miss={miss} index={index} />
          ))}
          {score > 0 && <CorrectResultsCard results={correctResults} />}
        </>
      }
      exitLabel={t("drill.exit")}
      onExit={handleExit}
      onPlayAgain={handlePlayAgain}
    />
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
