import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { summarizeAnswers } from "../../domain/games/answers";
import { palettes, spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { MistakeRow, getReviewTileSize } from "./MistakeRow";

function NoMistakeCard({ hasAnswers }) {
  const { t } = useTranslation("games");
  const { isWide } = useLayout();
  const textKey = hasAnswers ? "review.perfect" : "review.noAnswer";
  const iconProps = hasAnswers
    ? { name: "ribbon", color: palettes.green.fill }
    : { name: "hourglass", color: palettes.purple.fill };

  return (
    <Card entryIndex={1} style={styles.growingCard}>
      <EmptyState
        illustration={<Icon {...iconProps} size={isWide ? 120 : 48} />}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
    </Card>
  );
}

/**
 * The details of an end screen. `answers` is `[{ number, isCorrect }]`, and
 * `renderExplanation(answer)` explains a wrong one.
 */
export function AnswerReview({ answers, renderExplanation }) {
  const { t } = useTranslation("games");
  const { formatInteger } = useFormat();
  const { isWide } = useLayout();
  const { wrongAnswers, correctNumbers } = summarizeAnswers(answers);
  const tileSize = getReviewTileSize(isWide);
  const hasLongNumber = wrongAnswers.some(({ number }) => number >= 100);

  return (
    <>
      {wrongAnswers.length === 0 ? (
        <NoMistakeCard hasAnswers={answers.length > 0} />
      ) : (
        <Card title={t("review.mistakes")} entryIndex={1} style={styles.growingCard}>
          {wrongAnswers.map((answer) => (
            <MistakeRow key={answer.number} number={answer.number} hasWideTile={hasLongNumber}>
              {renderExplanation(answer)}
            </MistakeRow>
          ))}
        </Card>
      )}
      {correctNumbers.length > 0 && (
        <Card title={t("review.correct")} entryIndex={2} style={styles.growingCard}>
          <View style={styles.tiles}>
            {correctNumbers.map((number) => (
              <NumberTile key={number} label={formatInteger(number)} tone="green" size={tileSize} />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  growingCard: { flexGrow: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
