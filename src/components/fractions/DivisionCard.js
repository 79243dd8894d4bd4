import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listFactorDivisions } from "../../domain/fractions/factorList";
import { colors, palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { getFactorTone } from "./getFactorTone";

const TILE_SIZE = 52;

/** Divides `n` by the pupil's `factors`, to show what is left to factorise. */
export function DivisionCard({ n, factors }) {
  const { t } = useTranslation("fractions");
  const divisions = listFactorDivisions(n, factors);

  return (
    <Card title={t("divisions.title")}>
      <View style={styles.row}>
        <NumberTile label={n} size={TILE_SIZE} />
        {divisions.length === 0 && (
          <AppText variant="secondary" style={styles.hint}>
            {t("divisions.empty", { n })}
          </AppText>
        )}
        {divisions.map(({ divisor, quotient, remainder }, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.arrow}>
              <AppText variant="number" size={16} color={palettes[getFactorTone(divisor)].text}>
                {`÷ ${divisor}`}
              </AppText>
              <Icon name="arrow-forward" size={18} color={colors.textSecondary} />
            </View>
            {remainder === 0 ? (
              <NumberTile
                label={quotient}
                tone={quotient === 1 ? "green" : "neutral"}
                size={TILE_SIZE}
              />
            ) : (
              <AppText weight="bold" color={palettes.red.text}>
                {t("divisions.inexact")}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  hint: { flex: 1 },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  arrow: { alignItems: "center" },
});
