import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_FONT_SCALE } from "../../../helpers/theme";
import { useElementSize } from "../../../hooks/useElementSize";
import { useLayout } from "../../../hooks/useLayout";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { AppText } from "../../AppText";
import { RowCard } from "../CardRow";
import { Equality, EqualityParts } from "../steps/Equality";
import { explainEuclidEnd } from "../steps/integerPairLines";
import { highlight } from "../steps/lineFormat";
import { StepList } from "../steps/StepList";
import { fitTextSize, measureText } from "../textMetrics";

const MAX_SMALL_INTEGER = 9999;
const FONT_SIZES = { min: 16, max: 26 };
const COLUMN_GAP_RATIO = 0.25;

/** Returns the texts of the three columns of `division`, with the remainder `gcd` highlighted. */
function formatColumns({ dividend, divisor, quotient, remainder }, gcd, format) {
  const remainderText = format.formatInteger(remainder);
  return [
    format.formatInteger(dividend),
    format.formatProduct([divisor, quotient]),
    remainder === gcd ? highlight(remainderText) : remainderText,
  ];
}

function joinColumns([dividend, product, remainder]) {
  return `${dividend} = ${product} + ${remainder}`;
}

/**
 * Euclid's divisions, in aligned columns when `hasSmallInputs` and they fit. Columns as wide as a
 * large input would spread the last equalities apart.
 */
function DivisionTable({ euclidSteps, gcd, hasSmallInputs }) {
  const format = useStepFormat();
  const { fontScale } = useLayout();
  const [{ width }, handleLayout] = useElementSize({ width: 320 });
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const rows = euclidSteps.map((division) => formatColumns(division, gcd, format));
  const widestColumns = rows[0].map((_, index) =>
    rows.map((row) => row[index]).reduce((a, b) => (measureText(b) > measureText(a) ? b : a)),
  );
  const widestRow = joinColumns(widestColumns);
  const size = fitTextSize([widestRow], width / scale, FONT_SIZES);
  const isAligned = hasSmallInputs && measureText(widestRow) * size * scale <= width;
  const [dividendWidth, productWidth, remainderWidth] = widestColumns.map(
    (text) => measureText(text) * size * scale,
  );
  const textProps = { variant: "number", size };

  const renderAlignedRow = ([dividend, product, remainder]) => (
    <View
      accessible
      testID="equality"
      style={[styles.row, { columnGap: size * scale * COLUMN_GAP_RATIO }]}
    >
      <AppText {...textProps} align="right" style={{ minWidth: dividendWidth }}>
        {dividend}
      </AppText>
      <AppText {...textProps}>=</AppText>
      <AppText {...textProps} align="center" style={{ minWidth: productWidth }}>
        {product}
      </AppText>
      <AppText {...textProps}>+</AppText>
      <View style={[styles.remainder, { minWidth: remainderWidth }]}>
        <EqualityParts text={remainder} size={size} />
      </View>
    </View>
  );
  const renderWrappingRow = (columns) => <Equality text={joinColumns(columns)} size={size} />;

  return (
    <View onLayout={handleLayout}>
      <StepList steps={rows} renderStep={isAligned ? renderAlignedRow : renderWrappingRow} />
    </View>
  );
}

/** `analysis` is the result of `analyzeIntegerPair`. */
export function EuclidCard({ analysis }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const { a, b, gcd, euclidSteps } = analysis;
  const hasSmallInputs = Math.max(a, b) <= MAX_SMALL_INTEGER;
  const preferredWidth = hasSmallInputs ? 320 : 520;

  return (
    <RowCard title={t("two-integers.euclid")} preferredWidth={preferredWidth} entryIndex={2}>
      <DivisionTable euclidSteps={euclidSteps} gcd={gcd} hasSmallInputs={hasSmallInputs} />
      <AppText variant="secondary">
        {a < b && `${t("steps:euclid.swap", { a, b })} `}
        {explainEuclidEnd(analysis, format)}
      </AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  remainder: { alignItems: "center" },
});
