import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MISSING_VALUE } from "../../helpers/format";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { HeroPanel } from "../HeroPanel";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { SplitLayout } from "../SplitLayout";

/**
 * The body of a game's set-up screen: `rules` (sentences) beside the settings (`children`).
 * `illustration` is shown on the HeroPanel of wide windows. `bestScore` is `null` if there is none,
 * and `undefined` if the chosen settings keep no best score.
 */
export function SetupLayout({ illustration, rules, bestScore, tone, onStart, children }) {
  const { t } = useTranslation();
  const { isWide, isLandscape } = useLayout();

  const startButton = (
    <Button label={t("actions.start")} icon="play" tone={tone} onPress={onStart} />
  );
  const rulesPanel = (
    <HeroPanel style={[styles.rulesPanel, isWide && styles.wideRulesPanel]}>
      {isWide && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <AppText variant="label" role="heading" color={colors.heroTextSecondary}>
        {t("setup.rules")}
      </AppText>
      {rules.map((rule, index) => (
        <View key={rule} style={styles.row}>
          <NumberTile label={index + 1} tone="yellow" isFilled size={32} />
          <AppText size={isWide ? 19 : 16} color={colors.heroText} style={styles.rowText}>
            {rule}
          </AppText>
        </View>
      ))}
    </HeroPanel>
  );
  const settings = (
    <>
      {children}
      {bestScore !== undefined && (
        <Card tone="yellow" style={styles.row}>
          <Icon name="trophy" size={28} color={palettes.yellow.text} />
          <AppText weight="bold" color={palettes.yellow.text} style={styles.rowText}>
            {t("setup.bestScore")}
          </AppText>
          <AppText variant="number" size={30} testID="best-score">
            {bestScore ?? MISSING_VALUE}
          </AppText>
        </Card>
      )}
    </>
  );

  return (
    <>
      <SplitLayout isSplit={isLandscape} start={rulesPanel} end={settings} />
      {startButton}
    </>
  );
}

const styles = StyleSheet.create({
  rulesPanel: { flexGrow: 1 },
  wideRulesPanel: { padding: spacing.xxl, gap: spacing.lg },
  illustration: { flexGrow: 1, minHeight: 200, alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowText: { flex: 1 },
});
