import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getQuestion } from "../../domain/quiz/questionBank";
import { palettes, spacing } from "../../helpers/theme";
import { useQuestionText } from "../../hooks/useQuestionText";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Feedback } from "../Feedback";
import { HighlightedText } from "../HighlightedText";
import { NumberTile } from "../NumberTile";
import { TOPIC_STYLES } from "./topicStyles";

/** The prompts of all the questions of `session`, including any that its class did not reach. */
export function ReusedQuestions({ session }) {
  const { t } = useTranslation("quiz");
  const getQuestionText = useQuestionText();
  const classLabel = (
    <AppText weight="extraBold" testID="user-text" style={styles.classLabel}>
      {session.classLabel}
    </AppText>
  );

  return (
    <>
      <Feedback kind="info" title={t("reuse.sameQuestions")} message={t("reuse.sameAnswerKey")} />
      <Card title={t("reuse.source")} accessory={classLabel} style={styles.card}>
        {session.questionIds.map(getQuestion).map((question, index) => {
          const { tone } = TOPIC_STYLES[question.topic];
          return (
            <View key={question.id} style={styles.row}>
              <NumberTile label={index + 1} tone={tone} size={36} />
              <HighlightedText
                text={getQuestionText(question).prompt}
                highlightColor={palettes[tone].text}
                size={16}
                style={styles.prompt}
              />
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  classLabel: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  prompt: { flex: 1 },
});
