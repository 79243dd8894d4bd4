import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getScore, listSupportGroup } from "../../domain/report/pupilScores";
import { MIN_TOUCH_SIZE, colors, palettes, radii, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { PressableSurface } from "../PressableSurface";
import { PagedList } from "./PagedList";
import { formatScore } from "./ScoreChip";

function GroupMember({ result, topic, maxScore, onSelect }) {
  const { t } = useTranslation("report");
  const score = getScore(result, topic);

  return (
    <PressableSurface
      label={result.pupilLabel}
      aria-valuetext={t("spokenScore", { score, maxScore })}
      radius={radii.cell}
      depth={2}
      style={styles.member}
      faceStyle={styles.memberFace}
      onPress={() => onSelect(result.id)}
    >
      <AppText testID="user-text" size={15} weight="bold" numberOfLines={1} style={styles.text}>
        {result.pupilLabel}
      </AppText>
      <AppText variant="number" size={14} color={palettes.red.text}>
        {formatScore(score, maxScore)}
      </AppText>
    </PressableSurface>
  );
}

function SupportGroup({ results, topic, maxScore, onSelect }) {
  const { t } = useTranslation("report");
  const members = listSupportGroup(results, topic, maxScore);

  return (
    <View testID={`support-group-${topic}`} style={styles.group}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" size={18} style={styles.text}>
          {t(`quiz:topics.${topic}.name`)}
        </AppText>
        {members.length > 0 && (
          <Chip label={t("pupilCount", { count: members.length })} icon="people" tone="red" />
        )}
      </View>
      {members.length === 0 ? (
        <AppText variant="secondary">{t(maxScore === 0 ? "noQuestion" : "groups.empty")}</AppText>
      ) : (
        <View style={styles.members}>
          <PagedList
            items={members}
            renderItem={(result) => (
              <GroupMember
                key={result.id}
                result={result}
                topic={topic}
                maxScore={maxScore}
                onSelect={onSelect}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

/** The pupils below half on each of `topics`. `onSelect` receives the id of the pressed result. */
export function SupportGroups({ results, topics, onSelect }) {
  const { t } = useTranslation("report");

  return (
    <View style={styles.groups}>
      <AppText variant="secondary">{t("groups.description")}</AppText>
      {topics.map(({ topic, questionCount }) => (
        <SupportGroup
          key={topic}
          results={results}
          topic={topic}
          maxScore={questionCount}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  group: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
  members: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  member: { maxWidth: "100%" },
  memberFace: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
