import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isAbsent } from "../../domain/quiz/scoreAnswers";
import { TOPICS } from "../../domain/records/quizSession";
import { getScore, sortResults } from "../../domain/report/pupilScores";
import { spacing } from "../../helpers/theme";
import { useReportLayout } from "../../hooks/useReportLayout";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { ListRow } from "./ListRow";
import { PagedList } from "./PagedList";
import { PupilColumns } from "./PupilColumns";
import { ScoreChip, formatScore } from "./ScoreChip";

/** `maxScores` is spread into primitive props, so that a correction renders only its own row. */
const PupilRow = memo(function PupilRow({ result, isNarrow, onSelect, ...maxScores }) {
  const { t } = useTranslation("report");
  const isPresent = !isAbsent(result);

  function describeScore(scoreKey) {
    const name = t(scoreKey === "total" ? "table.total" : `quiz:topics.${scoreKey}.name`);
    const values = { score: getScore(result, scoreKey), maxScore: maxScores[scoreKey] };
    return `${name} ${t("spokenScore", values)}`;
  }

  function renderTopic(topic) {
    return <ScoreChip score={getScore(result, topic)} maxScore={maxScores[topic]} />;
  }

  const scoredKeys = ["total", ...TOPICS].filter((scoreKey) => maxScores[scoreKey] > 0);

  return (
    <ListRow
      testID="pupil-row"
      label={result.pupilLabel}
      description={isPresent ? scoredKeys.map(describeScore).join(", ") : t("absent")}
      style={isNarrow && styles.narrowRow}
      onPress={() => onSelect(result.id)}
    >
      <PupilColumns
        isNarrow={isNarrow}
        label={
          <AppText testID="user-text" size={16} weight="bold" numberOfLines={1}>
            {result.pupilLabel}
          </AppText>
        }
        renderTopic={isPresent ? renderTopic : undefined}
        total={
          isPresent ? (
            <AppText variant="number" size={16}>
              {formatScore(result.total, maxScores.total)}
            </AppText>
          ) : (
            <Chip label={t("absent")} tone="slate" />
          )
        }
      />
    </ListRow>
  );
});

/** One row per pupil. `onSelect` receives the id of the pressed result. */
export function PupilTable({ results, maxScores, sort, onSelect }) {
  const { isNarrow } = useReportLayout();

  return (
    <View>
      <PagedList
        items={sortResults(results, sort)}
        renderItem={(result) => (
          <PupilRow
            key={result.id}
            result={result}
            isNarrow={isNarrow}
            onSelect={onSelect}
            {...maxScores}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ narrowRow: { paddingVertical: spacing.sm, gap: 6 } });
