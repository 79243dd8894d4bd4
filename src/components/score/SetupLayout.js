import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MISSING_VALUE } from "../../helpers/format";
import { colors, palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { HeroPanel } from "../HeroPanel";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { SplitLayout } from "../SplitLayout";

function RulesPanel({ illustration, rules }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  return (
    <HeroPanel style={[styles.rulesPanel, isWide ? styles.widePanel : styles.compactPanel]}>
      {isWide && illustration && (
        <View aria-hidden style={styles.illustrationFrame}>
          <View style={styles.illustration}>{illustration}</View>
        </View>
      )}
      <AppText variant="label" role="heading" color={colors.heroTextSecondary}>
        {t("setup.rules")}
      </AppText>
      {rules.map((rule, index) => (
        <View key={rule} style={styles.row}>
          <NumberTile label={index + 1} tone="yellow" isFilled size={isWide ? 36 : 30} />
          <AppText size={isWide ? 18 : 15} color={colors.heroText} style={styles.flexible}>
            {rule}
          </AppText>
        </View>
      ))}
    </HeroPanel>
  );
}

function BestScore({ score, label }) {
  const { t } = useTranslation();

  return (
    <Card tone="yellow" style={[styles.row, styles.bestScore]}>
      <Icon name="trophy" size={24} color={palettes.yellow.text} />
      <AppText weight="bold" size={16} color={palettes.yellow.text} style={styles.flexible}>
        {label ?? t("setup.bestScore")}
      </AppText>
      <AppText variant="number" size={24} testID="best-score">
        {score ?? MISSING_VALUE}
      </AppText>
    </Card>
  );
}

/**
 * The body of a game's set-up screen: `rules` (sentences) beside the settings (`children`), above a
 * fixed footer. `illustration` fits in 220 × 160, and is shown in wide windows. `bestScore` is `null`
 * if there is none, and `undefined` if the chosen settings keep no best score. `bestScoreLabel`
 * is optional.
 */
export function SetupLayout({
  illustration,
  rules,
  bestScore,
  bestScoreLabel,
  tone,
  onStart,
  children,
}) {
  const { t } = useTranslation();
  const { isWide, isLandscape } = useLayout();
  const isRow = isWide || isLandscape;

  return (
    <>
      <SplitLayout
        isSplit={isLandscape}
        start={<RulesPanel illustration={illustration} rules={rules} />}
        end={children}
      />
      <View style={isRow ? styles.footerRow : styles.footerColumn}>
        {bestScore !== undefined && (
          <View style={isRow && styles.flexible}>
            <BestScore score={bestScore} label={bestScoreLabel} />
          </View>
        )}
        <View style={isRow && styles.flexible}>
          <Button label={t("actions.start")} icon="play" tone={tone} onPress={onStart} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rulesPanel: { flexGrow: 1, justifyContent: "center" },
  widePanel: { padding: 28 },
  compactPanel: { padding: 20, gap: spacing.sm },
  illustrationFrame: {
    flexGrow: 1,
    minHeight: 230,
    alignItems: "center",
    justifyContent: "center",
  },
  illustration: { transform: [{ scale: 1.4 }] },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  flexible: { flex: 1 },
  bestScore: { flexGrow: 1, paddingVertical: spacing.xs, borderRadius: radii.button },
  footerRow: { flexDirection: "row", gap: 20 },
  footerColumn: { gap: spacing.sm },
});
