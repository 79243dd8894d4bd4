import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";
import { getChoiceTone } from "./ChoiceSpread";

/** The number of pupils who picked the choice at `choiceIndex`, sized for the projector. */
export function ChoiceCount({ analysis, choiceIndex }) {
  const { t } = useTranslation("report");
  const { isWide } = useLayout();
  const pupilCount = analysis.choiceCounts[choiceIndex];
  const tone = getChoiceTone(analysis, choiceIndex);
  const color = palettes[tone].text;

  return (
    <View
      accessible
      aria-label={t("pupilCount", { count: pupilCount })}
      style={[styles.container, { minWidth: isWide ? 104 : 60 }]}
    >
      <View style={styles.count}>
        <Icon name="people" size={isWide ? 26 : 16} color={color} />
        <AppText variant="number" size={isWide ? 36 : 18} color={color} isFixedSize={isWide}>
          {pupilCount}
        </AppText>
      </View>
      <ProgressBar
        ratio={pupilCount / analysis.presentCount}
        tone={tone}
        style={!isWide && styles.thinBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, marginRight: spacing.xs },
  count: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  thinBar: { height: 6 },
});
