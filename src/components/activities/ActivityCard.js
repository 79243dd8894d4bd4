import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import {
  selectActivityProgress,
  selectCompletedStepCount,
} from "../../context/activityProgressSlice";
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
  // Not the whole record: the sieve's changes on each tap, while this card stays mounted.
  const status = useSelector((state) => getStatus(selectActivityProgress(state, activity)));
  const completedStepCount = useSelector((state) => selectCompletedStepCount(state, activity));
  const stepCount = ACTIVITY_STEP_COUNTS[activity];
  const statusTone = status === "completed" ? "green" : tone;
  const statusLabel = t(`status.${status}`, {
    context: activity,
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
        <AppText
          variant="label"
          color={status === "notStarted" ? undefined : palettes[statusTone].text}
        >
          {statusLabel}
        </AppText>
        {status === "completed" && (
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
