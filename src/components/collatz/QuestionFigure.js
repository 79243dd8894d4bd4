import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { SegmentedControl } from "../SegmentedControl";
import { ProgramDiagram } from "./ProgramDiagram";
import { SequenceChart } from "./SequenceChart";

/** Reads nothing out until it is touched, since the read-out can be the answer. */
function QuestionChart({ terms }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  return <SequenceChart terms={terms} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />;
}

/** Shows one of `charts` (lists of terms) at a time, or the program if there is none. */
export function QuestionFigure({ charts }) {
  const { t } = useTranslation("collatz");
  const { isWide, isLandscape } = useLayout();
  const [chartIndex, setChartIndex] = useState(0);
  if (charts.length === 0) return <ProgramDiagram />;

  const terms = charts[chartIndex];
  const options = charts.map(([startValue], value) => ({
    value,
    label: t("chart.title", { startValue }),
  }));

  return (
    <Card
      title={charts.length > 1 ? t("chart.selection") : options[0].label}
      accessory={
        charts.length > 1 ? (
          <SegmentedControl
            label={t("chart.selection")}
            options={options}
            value={chartIndex}
            onChange={setChartIndex}
            style={styles.selector}
          />
        ) : (
          <AppText variant="secondary">{t("chart.hint")}</AppText>
        )
      }
      style={[styles.card, isWide && !isLandscape && styles.tallCard]}
    >
      <QuestionChart key={terms[0]} terms={terms} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: spacing.md, gap: spacing.xs },
  selector: { flexShrink: 1 },
  tallCard: { minHeight: 340 },
});
