import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { Card } from "../Card";
import { ContinueButton } from "../score/ContinueButton";
import { StackedFraction } from "../StackedFraction";
import { CorrectionCard } from "./CorrectionCard";
import { ExerciseLayout } from "./ExerciseLayout";
import { ExercisePanel } from "./ExercisePanel";
import { FractionFeedback } from "./FractionFeedback";
import { WorkedEquation } from "./WorkedEquation";

function AnswerCard({ feedback: { isCorrect, answer }, style }) {
  const { t } = useTranslation("fractions");
  const tone = isCorrect ? "green" : "red";

  return (
    <Card title={t("drill.answer")} tone={tone} style={style}>
      <View style={styles.answer}>
        <StackedFraction {...answer} size={44} color={palettes[tone].text} />
      </View>
    </Card>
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
          <WorkedEquation fraction={fraction} maxTileSize={isWide ? 100 : 48} />
        </ExercisePanel>
      }
      controls={
        <View style={[styles.cards, isLandscape ? styles.growing : styles.row]}>
          {isWide && (
            <AnswerCard
              feedback={feedback}
              style={isLandscape ? styles.growing : styles.narrowCard}
            />
          )}
          <CorrectionCard
            fraction={fraction}
            style={isLandscape ? styles.growing : styles.wideCard}
          />
        </View>
      }
      feedback={<FractionFeedback feedback={feedback} />}
      action={<ContinueButton onPress={onContinue} />}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: "row" },
  growing: { flexGrow: 1 },
  narrowCard: { flex: 1 },
  wideCard: { flex: 2 },
  answer: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
