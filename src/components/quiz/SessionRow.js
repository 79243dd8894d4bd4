import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectResultCount } from "../../context/quizSessionsSlice";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { TopicChip } from "./TopicChip";

const RUN_ACTION = { route: "/run", actionIcon: "play", actionTone: "green" };
const STATUS_STYLES = {
  draft: { tone: "slate", icon: "ellipse-outline", ...RUN_ACTION },
  running: { tone: "yellow", icon: "pause-circle", ...RUN_ACTION },
  finished: { tone: "green", icon: "checkmark-circle", route: "/quiz", actionIcon: "stats-chart" },
};

function describeProgress(t, session, resultCount) {
  const { status, currentQuestionIndex, shownQuestionCount, questionIds } = session;
  const total = questionIds.length;
  if (status === "draft") return t("questionCount", { count: total });
  if (status === "running") return t("run.position", { number: currentQuestionIndex + 1, total });

  const results =
    resultCount === 0 ? t("list.noResults") : t("report:pupilCount", { count: resultCount });
  return `${t("questionCount", { count: shownQuestionCount })} · ${results}`;
}

export function SessionRow({ session, onDelete }) {
  const { t } = useTranslation("quiz");
  const { formatDate } = useFormat();
  const router = useRouter();
  const { isWide, isShort, isLandscape } = useLayout();
  const { id, classLabel, createdAt, status, topics } = session;
  const resultCount = useSelector((state) => selectResultCount(state, id));
  const { tone, icon, route, actionIcon, actionTone } = STATUS_STYLES[status];
  const isHorizontal = isWide || isShort;
  const date = formatDate(createdAt);
  const hint = `${classLabel}, ${date}`;

  return (
    <Card testID="session-row" style={isHorizontal && styles.row}>
      <View style={[styles.summary, isHorizontal && styles.flexible]}>
        <View style={styles.row}>
          <AppText variant="heading" numberOfLines={1} testID="user-text" style={styles.label}>
            {classLabel}
          </AppText>
          <Chip label={t(`list.status.${status}`)} icon={icon} tone={tone} />
        </View>
        <AppText variant="secondary">
          {`${date} · ${describeProgress(t, session, resultCount)}`}
        </AppText>
      </View>
      {isWide && isLandscape && (
        <View style={styles.topics}>
          {topics.map((topic) => (
            <TopicChip key={topic} topic={topic} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Button
          label={t(`list.open.${status}`)}
          accessibilityHint={hint}
          icon={actionIcon}
          tone={actionTone}
          style={isHorizontal ? styles.action : styles.flexible}
          onPress={() => router.navigate(`${route}/${id}`)}
        />
        <Button
          isIconOnly
          label={t("deletion.action")}
          accessibilityHint={hint}
          icon="trash-outline"
          onPress={() => onDelete(session)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  flexible: { flex: 1 },
  summary: { gap: spacing.xs },
  label: { flexShrink: 1 },
  topics: { flexDirection: "row", gap: 6 },
  action: { minWidth: 176 },
});
