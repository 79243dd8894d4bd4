import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { NumberTile } from "../NumberTile";
import { ScrollArea } from "../ScrollArea";

function getTileTone(questionIndex, { currentQuestionIndex, shownQuestionCount }) {
  if (questionIndex === currentQuestionIndex) return "yellow";
  return questionIndex < shownQuestionCount ? "green" : "neutral";
}

/** The state of a session that is not finished: its position, and a way to resume it. */
export function UnfinishedQuiz({ session }) {
  const { t } = useTranslation("report");
  const router = useRouter();
  const { isWide, isShort } = useLayout();
  const { id, questionIds, currentQuestionIndex } = session;

  const progress = (
    <View style={[styles.tiles, isShort && styles.shortTiles]}>
      {questionIds.map((questionId, index) => (
        <NumberTile
          key={questionId}
          label={String(index + 1)}
          tone={getTileTone(index, session)}
          isFilled={index === currentQuestionIndex}
          size={isWide ? 64 : 34}
        />
      ))}
    </View>
  );

  return (
    <ScrollArea>
      <EmptyState
        illustration={progress}
        title={t("unfinished.title")}
        message={t("unfinished.message", {
          number: currentQuestionIndex + 1,
          questionCount: questionIds.length,
        })}
      >
        <Button
          label={t("actions.resume")}
          icon="play"
          tone="green"
          onPress={() => router.navigate(`/run/${id}`)}
        />
      </EmptyState>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  tiles: {
    maxWidth: 600,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
  },
  shortTiles: { maxWidth: "100%" },
});
