import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { HeroPanel } from "../HeroPanel";
import { NumberTile } from "../NumberTile";
import { ScrollArea } from "../ScrollArea";

const MAX_LARGE_TILE_COUNT = 16;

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
  const questionCount = questionIds.length;
  const wideTileSize = questionCount <= MAX_LARGE_TILE_COUNT ? 100 : 72;

  return (
    <ScrollArea>
      <HeroPanel style={styles.panel}>
        <View style={styles.texts}>
          <AppText
            variant="title"
            role="heading"
            size={isWide ? 40 : 24}
            color={colors.heroText}
            align="center"
          >
            {t("unfinished.title")}
          </AppText>
          <AppText color={colors.heroTextSecondary} align="center">
            {t("unfinished.message", { number: currentQuestionIndex + 1, questionCount })}
          </AppText>
        </View>
        {!isShort && (
          <View aria-hidden style={styles.tiles}>
            {questionIds.map((questionId, index) => (
              <NumberTile
                key={questionId}
                label={String(index + 1)}
                tone={getTileTone(index, session)}
                isFilled
                size={isWide ? wideTileSize : 48}
              />
            ))}
          </View>
        )}
        <Button
          label={t("actions.resume")}
          icon="play"
          tone="yellow"
          isLarge={isWide}
          style={styles.button}
          onPress={() => router.navigate(`/run/${id}`)}
        />
      </HeroPanel>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly" },
  texts: { maxWidth: 520, gap: spacing.sm },
  tiles: {
    maxWidth: 900,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.md,
  },
  button: { minWidth: 260 },
});
