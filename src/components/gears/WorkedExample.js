import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { solveExercise } from "../../domain/gears/solution";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { NumberTile } from "../NumberTile";
import { GEAR_IDENTITIES } from "./gearIdentities";

/** The LCM of `toothCounts` and each gear's rotations. */
export function WorkedExample({ title, toothCounts }) {
  const { t } = useTranslation("gears");
  const { formatIntegerList } = useFormat();
  const { isWide, isLandscape } = useLayout();
  const isLarge = isWide && isLandscape;
  const { lcm, rotationCounts } = solveExercise(toothCounts);

  return (
    <Card title={title} style={styles.card}>
      <AppText variant="secondary">{t("example.method")}</AppText>
      <View style={styles.solution}>
        <AppText variant="number" size={isLarge ? 32 : 21} align="center">
          {t("example.lcm", { toothCounts: formatIntegerList(toothCounts), lcm })}
        </AppText>
        <View style={styles.rows}>
          {toothCounts.map((toothCount, index) => (
            <View key={index} style={styles.row}>
              <NumberTile
                label={GEAR_IDENTITIES[index].name}
                tone={GEAR_IDENTITIES[index].tone}
                isFilled
                size={isLarge ? 46 : 34}
              />
              <AppText variant="number" size={isLarge ? 26 : 18} style={styles.rowText}>
                {t("example.rotations", { lcm, toothCount, count: rotationCounts[index] })}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  solution: { marginVertical: "auto", alignItems: "center", gap: spacing.md },
  rows: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowText: { flexShrink: 1 },
});
