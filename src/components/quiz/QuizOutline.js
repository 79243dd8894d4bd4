import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TOPICS } from "../../domain/records/quizSession";
import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";
import { NumberTile } from "../NumberTile";
import { TopicChip } from "./TopicChip";
import { TOPIC_STYLES } from "./topicStyles";

const MAX_LARGE_TILE_COUNT = 16;

/** A preview of a quiz. Each of `questionTopics` is `undefined` while no topic is chosen. */
export function QuizOutline({ questionTopics }) {
  const { t } = useTranslation("quiz");
  const { isWide, isLandscape } = useLayout();
  const hasLargeTiles = isWide && isLandscape && questionTopics.length <= MAX_LARGE_TILE_COUNT;
  const chosenTopics = TOPICS.filter((topic) => questionTopics.includes(topic));

  return (
    <HeroPanel style={styles.panel}>
      <AppText variant="label" role="heading" color={colors.heroTextSecondary}>
        {t("setup.outline")}
      </AppText>
      <View aria-hidden style={styles.items}>
        {questionTopics.map((topic, index) => (
          <NumberTile
            key={index}
            label={index + 1}
            tone={TOPIC_STYLES[topic]?.tone ?? "slate"}
            size={hasLargeTiles ? 54 : 40}
            isFilled
          />
        ))}
      </View>
      <View style={styles.items}>
        {chosenTopics.map((topic) => (
          <TopicChip
            key={topic}
            topic={topic}
            questionCount={questionTopics.filter((other) => other === topic).length}
          />
        ))}
      </View>
      <AppText variant="secondary" color={colors.heroText}>
        {t("setup.instructions")}
      </AppText>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: "space-between" },
  items: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
