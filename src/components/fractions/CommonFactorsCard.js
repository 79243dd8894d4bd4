import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { multiplyFactors } from "../../domain/fractions/checkFactorization";
import { colors, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { FactorRow } from "./FactorRow";

/** The cancelled ones among `factors`, and their product. */
export function CommonFactorsCard({ factors, style }) {
  const { t } = useTranslation("fractions");
  const commonFactors = factors
    .filter(({ isCancelled }) => isCancelled)
    .map(({ base, exponent }) => ({ base, exponent }));

  return (
    <Card title={t("commonFactors.title")} style={style}>
      <View style={styles.content}>
        {commonFactors.length === 0 ? (
          <AppText variant="secondary" align="center">
            {t("commonFactors.empty")}
          </AppText>
        ) : (
          <>
            <FactorRow factors={commonFactors} size={52} color={colors.textPrimary} />
            <AppText weight="bold" align="center">
              {t("commonFactors.product", { product: multiplyFactors(commonFactors) })}
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, minHeight: 88, justifyContent: "center", gap: spacing.md },
});
