import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { factorizeInteger } from "../../domain/arithmetic/factorization";
import { multiplyFactors } from "../../domain/fractions/checkFactorization";
import { TERMS } from "../../domain/fractions/reducedFraction";
import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { FactorRow } from "./FactorRow";

const TILE_SIZE = 46;

function FactorizationsCard({ fraction, style }) {
  const { t } = useTranslation("fractions");

  function renderTerm(term) {
    const factors = factorizeInteger(fraction[term]).map(({ prime, exponent }) => ({
      base: prime,
      exponent,
    }));
    return (
      <View key={term} style={styles.equality}>
        <AppText variant="number" size={24}>{`${fraction[term]} =`}</AppText>
        <FactorRow factors={factors} size={TILE_SIZE} color={colors.textPrimary} />
      </View>
    );
  }

  return (
    <Card title={t("factorizationsTitle")} style={style}>
      <View style={styles.content}>{TERMS.map(renderTerm)}</View>
    </Card>
  );
}

function CommonFactorsCard({ factors, style }) {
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
            <FactorRow factors={commonFactors} size={TILE_SIZE} color={colors.textPrimary} />
            <AppText weight="bold" align="center">
              {t("commonFactors.product", { product: multiplyFactors(commonFactors) })}
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}

/** The factors cancelled so far in `exercise` and, in a wide window, both factorisations. */
export function FactorCards({ exercise: { fraction, factors } }) {
  const { isWide, isLandscape } = useLayout();
  if (!isWide) return <CommonFactorsCard factors={factors.numerator} />;

  const cardStyle = isLandscape ? styles.columnCard : styles.rowCard;
  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <FactorizationsCard fraction={fraction} style={cardStyle} />
      <CommonFactorsCard factors={factors.numerator} style={cardStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  columnCard: { flexGrow: 1 },
  rowCard: { flex: 1 },
  content: { flexGrow: 1, minHeight: 80, justifyContent: "center", gap: spacing.sm },
  equality: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
});
