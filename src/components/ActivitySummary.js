import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, palettes, spacing } from "../helpers/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { HeroPanel } from "./HeroPanel";
import { HighlightedText } from "./HighlightedText";
import { Icon } from "./Icon";
import { Confetti } from "./score/Confetti";

/** The end of an activity. `points` are the sentences learnt; asterisks mark highlighted parts. */
export function ActivitySummary({ title, points, style, children }) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <HeroPanel style={style}>
      <Confetti />
      <AppText variant="title" role="heading" size={26} color={colors.heroText}>
        {title}
      </AppText>
      {children}
      <AppText variant="label" color={colors.heroTextSecondary}>
        {t("summaryLabel")}
      </AppText>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <Icon name="checkmark-circle" color={palettes.green.onHero} />
          <HighlightedText text={point} color={colors.heroText} style={styles.pointText} />
        </View>
      ))}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: spacing.sm },
  pointText: { flex: 1 },
});
