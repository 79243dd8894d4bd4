import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useElementSize } from "../../../hooks/useElementSize";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { RowCard } from "../CardRow";
import { listPrimeFactorResultLines } from "../steps/integerPairLines";
import { StepLine } from "../steps/StepLine";
import { NamedVennDiagram } from "./NamedVennDiagram";

const MAX_DIAGRAM_WIDTH = 400;

/** The Venn diagram of the two factorizations. `analysis` is the result of `analyzeIntegerPair`. */
export function PrimeFactorsCard({ analysis }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const [{ width }, handleLayout] = useElementSize({ width: 280 });
  const { a, b, primeFactors } = analysis;
  const { onlyA, common, onlyB } = primeFactors;
  const diagramWidth = Math.min(width, MAX_DIAGRAM_WIDTH);
  const describeRegion = (factorization) =>
    factorization.length > 0
      ? format.formatFactorization(factorization)
      : t("two-integers.emptyRegion");
  const diagramLabel = t("two-integers.vennLabel", {
    a,
    b,
    onlyA: describeRegion(onlyA),
    common: describeRegion(common),
    onlyB: describeRegion(onlyB),
  });

  return (
    <RowCard title={t("two-integers.primeFactors")} entryIndex={3}>
      <View
        accessible
        role="img"
        aria-label={diagramLabel}
        onLayout={handleLayout}
        style={styles.frame}
      >
        <NamedVennDiagram
          a={a}
          b={b}
          onlyA={onlyA}
          common={common}
          onlyB={onlyB}
          width={diagramWidth}
        />
      </View>
      {listPrimeFactorResultLines(analysis, format).map((line) => (
        <StepLine key={line.equality} {...line} size={17} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center" } });
