import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { toggleTopic } from "../../domain/quiz/quizSetup";
import { TOPICS } from "../../domain/records/quizSession";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { FieldError } from "../FieldError";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";
import { TOPIC_STYLES } from "./topicStyles";

function TopicOption({ topic, isSelected, onPress }) {
  const { t } = useTranslation("quiz");
  const { isWide } = useLayout();
  const { tone, icon } = TOPIC_STYLES[topic];
  const palette = palettes[isSelected ? tone : "neutral"];
  const name = t(`topics.${topic}.name`);

  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isSelected}
      label={name}
      faceColor={palette.tint}
      shadeColor={palette.border}
      style={styles.flexible}
      faceStyle={styles.face}
      onPress={onPress}
    >
      {isWide && (
        <View style={[styles.icon, { backgroundColor: isSelected ? palette.fill : colors.track }]}>
          <Icon name={icon} size={28} color={palette.onFill} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading" size={isWide ? 21 : 17} color={palette.text}>
          {name}
        </AppText>
        <AppText variant="secondary" color={palette.text}>
          {t(`topics.${topic}.description`)}
        </AppText>
      </View>
      <Icon name={isSelected ? "checkbox" : "square-outline"} size={30} color={palette.text} />
    </PressableSurface>
  );
}

export function TopicsField({ topics, errorMessage, onChange }) {
  const { t } = useTranslation("quiz");

  return (
    <Card title={t("setup.topics")} style={styles.flexible}>
      {TOPICS.map((topic) => (
        <TopicOption
          key={topic}
          topic={topic}
          isSelected={topics.includes(topic)}
          onPress={() => onChange(toggleTopic(topics, topic))}
        />
      ))}
      {errorMessage && <FieldError message={errorMessage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  face: { flexDirection: "row", gap: spacing.lg, padding: spacing.md },
  icon: { padding: spacing.md, borderRadius: radii.button },
  texts: { flex: 1 },
});
