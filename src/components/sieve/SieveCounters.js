import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { isSieveFinished, listNumbersWithStatus } from "../../domain/sieve/sieve";
import { getPrimeTone, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { NumberTile } from "../NumberTile";
import { ProgressBar } from "../ProgressBar";

function Counter({ label, value, size }) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.counter}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="number" weight="black" size={size}>
        {value}
      </AppText>
    </View>
  );
}

const PrimeTiles = memo(
  function PrimeTiles({ primes }) {
    const { t } = useTranslation("sieve");
    if (primes.length === 0) return <AppText variant="secondary">{t("primeDefinition")}</AppText>;

    return (
      <View style={styles.tiles}>
        {primes.map((prime) => (
          <NumberTile key={prime} label={String(prime)} tone={getPrimeTone(prime)} isFilled />
        ))}
      </View>
    );
  },
  (previousProps, props) => shallowEqual(previousProps.primes, props.primes),
);

/** The primes found and the composites crossed. */
export function SieveCounters({ sieve, style }) {
  const { t } = useTranslation("sieve");
  const { isWide } = useLayout();
  const { crossedCount, compositeCount } = sieve;
  const isFinished = isSieveFinished(sieve);
  const primes = listNumbersWithStatus(sieve, "prime");
  const crossedCounter = (
    <Counter
      label={t("counters.crossed")}
      value={t("counters.crossedValue", { crossedCount, compositeCount })}
      size={17}
    />
  );
  const primeCounter = (
    <Counter label={t("counters.primes")} value={primes.length} size={isWide ? 34 : 17} />
  );

  if (!isWide) {
    return (
      <Card style={styles.compactCard}>
        {primeCounter}
        {crossedCounter}
      </Card>
    );
  }

  return (
    <View style={[styles.cards, style]}>
      <Card style={[styles.primeCard, isFinished && styles.finishedCard]}>
        {primeCounter}
        {!isFinished && <PrimeTiles primes={primes} />}
      </Card>
      {!isFinished && (
        <Card>
          {crossedCounter}
          <ProgressBar ratio={crossedCount / compositeCount} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  primeCard: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
  finishedCard: { paddingVertical: spacing.sm },
  compactCard: { gap: 0, paddingVertical: spacing.sm },
  counter: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
