import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { canCrossRemainingMultiples, isSieveFinished } from "../../domain/sieve/sieve";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { ScrollArea } from "../ScrollArea";
import { SieveCounters } from "./SieveCounters";
import { SieveFeedback } from "./SieveFeedback";
import { SievePrompt } from "./SievePrompt";
import { SieveSummary } from "./SieveSummary";

/** The prompt, the counters and `children` scroll; the feedback and the button stay visible. */
export function SievePanel({ sieve, isGridScrollable, onCrossRemaining, style, children }) {
  const { t } = useTranslation("sieve");
  const { isWide, isLandscape } = useLayout();
  const { maxNumber, cells, compositeCount, outcome } = sieve;
  const isFinished = isSieveFinished(sieve);
  const hasColumns = isWide && !isLandscape;
  const columnStyle = hasColumns && styles.column;

  return (
    <View style={[styles.panel, style]}>
      <ScrollArea key={isFinished} contentStyle={[styles.content, hasColumns && styles.columns]}>
        {isFinished ? (
          <SieveSummary
            maxNumber={maxNumber}
            primeCount={cells.length - compositeCount}
            style={hasColumns && styles.summaryColumn}
          />
        ) : (
          <SievePrompt sieve={sieve} isScrollable={isGridScrollable} style={columnStyle} />
        )}
        <SieveCounters sieve={sieve} style={columnStyle} />
        {children}
      </ScrollArea>
      {outcome && <SieveFeedback outcome={outcome} />}
      {canCrossRemainingMultiples(sieve) && (
        <Button label={t("crossRemaining")} icon="flash" onPress={onCrossRemaining} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  content: { gap: spacing.md },
  columns: { flexGrow: 0, flexDirection: "row" },
  column: { flex: 1 },
  summaryColumn: { flex: 2.4 },
});
