import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MISSING_VALUE } from "../../helpers/format";
import { radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";

function Counter({ label, value }) {
  const { isWide } = useLayout();

  return (
    <Card accessible aria-label={`${label} ${value}`} style={styles.counter}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="number" weight="black" size={isWide ? 38 : 26}>
        {value}
      </AppText>
    </Card>
  );
}

/** The score of a game in play, beside the score to beat. `bestScore` is `null` if there is none. */
export function ScoreCounters({ score, bestScore }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Counter label={t("score.label")} value={score} />
      <Counter label={t("score.best")} value={bestScore ?? MISSING_VALUE} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  counter: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
});
