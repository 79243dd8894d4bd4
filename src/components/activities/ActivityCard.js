import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectActivityProgress } from "../../context/activityProgressSlice";
import { ACTIVITY_STEP_COUNTS } from "../../domain/records/activityProgress";
import { palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { FeatureCard } from "../FeatureCard";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";

function getStatus(progress) {
  if (!progress) return "notStarted";
  return progress.completed ? "completed" : "inProgress";
}

/** The link to `activity`, a stored activity id, with its saved progress. */
export function ActivityCard({ activity, path, tone, illustration }) {
  const { t } = useTranslation("activities");
  const router = useRouter();
  const progress = useSelector((state) => selectActivityProgress(state, activity));
  const stepCount = ACTIVITY_STEP_COUNTS[activity];
  const completedStepCount = progress?.step ?? 0;
  const statusTone = progress?.completed ? "green" : tone;
  const statusLabel = t(`status.${getStatus(progress)}`, {
    step: completedStepCount + 1,
    stepCount,
  });

  return (
    <FeatureCard
      title={t(`${activity}.title`)}
      description={t(`${activity}.description`)}
      statusLabel={statusLabel}
      illustration={illustration}
      tone={tone}
      onPress={() => router.navigate(path)}
    >
      <View style={styles.status}>
        <AppText variant="label" color={progress && palettes[statusTone].text}>
          {statusLabel}
        </AppText>
        {progress?.completed && (
          <Icon name="checkmark-circle" size={15} color={palettes[statusTone].fill} />
        )}
      </View>
      <ProgressBar ratio={completedStepCount / stepCount} tone={statusTone} />
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
