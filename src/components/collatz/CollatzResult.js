import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { computeCollatzSequence } from "../../domain/collatz/sequence";
import { MISSING_VALUE } from "../../helpers/format";
import { colors, spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Feedback } from "../Feedback";
import { HeroStats } from "../HeroStats";
import { SegmentedControl } from "../SegmentedControl";
import { SequenceChart } from "./SequenceChart";
import { TermList } from "./TermList";

const SCALES = ["linear", "logarithmic"];

function SequenceStats({ sequence: { stepCount, maxTerm, isTruncated } }) {
  const { t } = useTranslation("collatz");
  const { formatInteger } = useFormat();
  const formatStat = (value) => (isTruncated ? MISSING_VALUE : formatInteger(value));

  return (
    <HeroStats
      stats={[
        { label: t("stepCount"), value: formatStat(stepCount) },
        { label: t("maxTerm"), value: formatStat(maxTerm), isHighlighted: true },
      ]}
    >
      {isTruncated ? (
        <Feedback kind="warning" title={t("truncated")} />
      ) : (
        <AppText size={15} color={colors.heroTextSecondary} align="center">
          {t("explanation", { count: stepCount, maxTerm })}
        </AppText>
      )}
    </HeroStats>
  );
}

/** The chart reads out its peak until another step is selected. */
function SequenceViews({ sequence: { terms, maxTerm } }) {
  const { t } = useTranslation("collatz");
  const [scale, setScale] = useState("linear");
  const [selectedIndex, setSelectedIndex] = useState(null);

  return (
    <>
      <Card
        title={t("chart.title", { startValue: terms[0] })}
        accessory={
          <SegmentedControl
            label={t("chart.scale")}
            options={SCALES.map((value) => ({ value, label: t(`chart.${value}`) }))}
            value={scale}
            onChange={setScale}
          />
        }
        style={styles.chartCard}
      >
        <SequenceChart
          terms={terms}
          scale={scale}
          selectedIndex={selectedIndex ?? terms.indexOf(maxTerm)}
          onSelect={setSelectedIndex}
        />
      </Card>
      <TermList terms={terms} maxTerm={maxTerm} selectedIndex={selectedIndex} />
    </>
  );
}

export function CollatzResult({ startValue }) {
  const sequence = computeCollatzSequence(startValue);

  return (
    <>
      <SequenceStats sequence={sequence} />
      <SequenceViews sequence={sequence} />
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { flexGrow: 1, paddingVertical: spacing.sm, gap: 0 },
});
