import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { PARITY_TONES } from "./parityTones";

/** The two rules of the program, side by side if they fit. */
export function ProgramCard() {
  const { t } = useTranslation("collatz");
  const { isWide, isShort } = useLayout();

  return (
    <Card title={!isShort && t("program.title")} style={styles.card}>
      <View style={styles.rules}>
        {Object.entries(PARITY_TONES).map(([parity, tone]) => (
          <View key={parity} accessible style={styles.rule}>
            <Chip label={t(`program.${parity}.label`)} tone={tone} />
            <AppText weight="bold" size={isWide ? 17 : 15} style={styles.ruleText}>
              {t(`program.${parity}.rule`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  rules: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: 6 },
  rule: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  ruleText: { flexShrink: 1 },
});
