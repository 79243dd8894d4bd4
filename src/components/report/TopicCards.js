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

function TopicSuccess({ topic, successRatio, percentSize, isNameShort = false }) {
  const { t } = useTranslation("report");
  const { formatPercent } = useFormat();
  const name = t(`quiz:topics.${topic}.name`);
  const percent = successRatio === null ? null : formatPercent(successRatio);

  return (
    <View accessible aria-label={`${name}, ${percent ?? t("noQuestion")}`} style={styles.success}>
      <View style={[styles.texts, isNameShort && styles.wrappingTexts]}>
        <AppText variant="label" style={styles.name}>
          {isNameShort ? t(`quiz:topics.${topic}.shortName`) : name}
        </AppText>
        <AppText variant="result" size={percentSize}>
          {percent ?? MISSING_VALUE}
        </AppText>
      </View>
      <ProgressBar ratio={successRatio ?? 0} tone={getSuccessTone(successRatio)} />
    </View>
  );
}

/** The class's success on each of `topics`, from `buildClassReport`. */
export function TopicCards({ topics }) {
  const { isSplit, isNarrow } = useReportLayout();

  if (isNarrow) {
    return (
      <Card entryIndex={0}>
        {topics.map((summary) => (
          <TopicSuccess key={summary.topic} {...summary} percentSize={22} />
        ))}
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      {topics.map((summary, index) => (
        <Card key={summary.topic} entryIndex={index} style={styles.card}>
          <TopicSuccess {...summary} percentSize={isSplit ? 38 : 28} isNameShort={!isSplit} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg },
  card: { flex: 1, paddingTop: spacing.sm },
  success: { flexGrow: 1, gap: spacing.xs },
  texts: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  // A one-word name cannot wrap, so large text moves the percentage below it.
  wrappingTexts: { flexWrap: "wrap" },
  name: { flexShrink: 1 },
});
