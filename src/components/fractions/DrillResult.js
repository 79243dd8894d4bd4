import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DRILL_LENGTH, countCorrectAnswers, listMisses } from "../../domain/fractions/drill";
import { computeStarCount } from "../../domain/games/stars";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useFractionFeedback } from "../../hooks/useFractionFeedback";
import { useGoBack } from "../../hooks/useGoBack";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { Explanation } from "../games/Explanation";
import { Icon } from "../Icon";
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

/** The end screen of a drill. `seed` is its class code, or `null`. */
export function DrillResult({ results, previousBestScore, seed, onPlayAgain }) {
  const { t } = useTranslation("fractions");
  const handlePlayAgain = useDoubleTapGuard(onPlayAgain);
  const handleExit = useDoubleTapGuard(useGoBack());
  const score = countCorrectAnswers(results);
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
        />
      }
      details={
        misses.length > 0 ? (
          misses.map((miss, index) => <MissCard key={index} miss={miss} index={index} />)
        ) : (
          <Card style={styles.card}>
            <EmptyState
              illustration={<Icon name="ribbon" size={96} color={palettes.green.fill} />}
              title={t("drill.perfect.title")}
              message={t("drill.perfect.message")}
            />
          </Card>
        )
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
});
