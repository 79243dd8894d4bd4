import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { summarizeList } from "../../../domain/arithmetic/summarizeList";
import { palettes, radii, spacing } from "../../../helpers/theme";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { AppText } from "../../AppText";
import { RowCard } from "../CardRow";
import { describePairSearchEnd } from "../steps/divisorLines";
import { StepLine } from "../steps/StepLine";
import { FullListButton } from "./FullListButton";

const PAIR_LIMITS = { maxCount: 24, headCount: 3, tailCount: 1 };

/** `analysis` is the result of `analyzeDivisors`. */
export function DivisorPairsCard({ analysis }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const { n, pairs } = analysis;
  const { head, omitted, tail } = summarizeList(pairs, PAIR_LIMITS);
  const isSummarized = omitted.length > 0;

  const renderPair = (pair) => (
    <View key={pair[0]} testID="divisor-pair" style={styles.pair}>
      <AppText variant="number" size={20} align="center">
        {format.formatProduct(pair)}
      </AppText>
    </View>
  );

  return (
    <RowCard title={t("divisors.views.pairs")} entryIndex={1}>
      <AppText variant="secondary">{t("divisors.pairsIntroduction", { n })}</AppText>
      <View style={styles.pairs}>
        {head.map(renderPair)}
        {isSummarized && <AppText variant="number">…</AppText>}
        {tail.map(renderPair)}
      </View>
      {isSummarized && (
        <FullListButton
          n={n}
          view="pairs"
          label={t("divisors.showAllPairs", { pairCount: pairs.length })}
        />
      )}
      <StepLine {...describePairSearchEnd(analysis, format)} size={18} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  pairs: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  pair: {
    minWidth: 100,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.cell,
    borderWidth: 2,
    borderColor: palettes.neutral.border,
  },
});
