import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listPrimeFactors } from "../../domain/arithmetic/factorization";
import { TERMS, computeFractionGcd, reduceFraction } from "../../domain/fractions/reducedFraction";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { NumberTile } from "../NumberTile";

/** The three steps that reduce `fraction`, in words. */
export function CorrectionCard({ fraction, style }) {
  const { t } = useTranslation("fractions");
  const { formatProduct } = useFormat();
  const gcd = computeFractionGcd(fraction);
  const reduced = reduceFraction(fraction);

  function formatFactorization(n) {
    const primes = listPrimeFactors(n);
    return primes.length === 1 ? t("correction.prime", { n }) : `${n} = ${formatProduct(primes)}`;
  }

  const steps = [
    {
      title: t("correction.factorize"),
      lines: TERMS.map((term) => formatFactorization(fraction[term])),
    },
    {
      title: t("correction.cancel"),
      lines: [gcd === 1 ? t("correction.noCommonFactor") : formatProduct(listPrimeFactors(gcd))],
    },
    {
      title: t(gcd === 1 ? "correction.conclude" : "correction.divide", { gcd }),
      lines:
        gcd === 1
          ? [t("correction.alreadyReduced")]
          : TERMS.map((term) => `${fraction[term]} ÷ ${gcd} = ${reduced[term]}`),
    },
  ];

  return (
    <Card title={t("correction.title")} style={style}>
      <View style={styles.steps}>
        {steps.map(({ title, lines }, index) => (
          <View key={title} accessible style={styles.step}>
            <NumberTile label={index + 1} tone="green" size={32} />
            <View style={styles.texts}>
              <AppText variant="secondary">{title}</AppText>
              {lines.map((line) => (
                <AppText key={line} variant="number" size={19}>
                  {line}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.md },
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
