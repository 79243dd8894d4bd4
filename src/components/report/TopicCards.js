import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MISSING_VALUE } from "../../helpers/format";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useReportLayout } from "../../hooks/useReportLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { ProgressBar } from "../ProgressBar";
import { getSuccessTone } from "./getSuccessTone";

function TopicSuccess({ topic, successRatio, isNarrow }) {
  const { t } = useTranslation("report");
  const { formatPercent } = useFormat();
  const name = t(`quiz:topics.${topic}.name`);
  const percent = successRatio === null ? null : formatPercent(successRatio);

  return (
    <View accessible aria-label={`${name}, ${percent ?? t("noQuestion")}`} style={styles.success}>
      <View style={isNarrow ? styles.narrowTexts : styles.wideTexts}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="result" size={isNarrow ? 22 : 36}>
          {percent ?? MISSING_VALUE}
        </AppText>
      </View>
      <ProgressBar ratio={successRatio ?? 0} tone={getSuccessTone(successRatio)} />
    </View>
  );
}

/** The class's success on each of `topics`, from `buildClassReport`. */
export function TopicCards({ topics }) {
  const { isNarrow } = useReportLayout();

  if (isNarrow) {
    return (
      <Card entryIndex={0}>
        {topics.map((summary) => (
          <TopicSuccess key={summary.topic} {...summary} isNarrow />
        ))}
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      {topics.map((summary, index) => (
        <Card key={summary.topic} entryIndex={index} style={styles.card}>
          <TopicSuccess {...summary} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg },
  card: { flex: 1, paddingVertical: 14 },
  success: { flexGrow: 1, gap: spacing.xs },
  wideTexts: { flexGrow: 1, justifyContent: "space-between", gap: 2 },
  narrowTexts: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
