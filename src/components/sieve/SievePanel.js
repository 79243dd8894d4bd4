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

function CrossRemainingButton({ isEnabled, onPress, style }) {
  const { t } = useTranslation("sieve");
  return (
    <Button
      label={t("crossRemaining")}
      icon="flash"
      disabled={!isEnabled}
      onPress={onPress}
      style={style}
    />
  );
}

/** The prompt, the counters and `children` scroll; the feedback and the button stay visible. */
export function SievePanel({ sieve, isGridScrollable, onCrossRemaining, style, children }) {
  const { isWide, isLandscape } = useLayout();
  const { maxNumber, cells, compositeCount, outcome } = sieve;
  const isFinished = isSieveFinished(sieve);
  const canCrossRemaining = canCrossRemainingMultiples(sieve);
  const hasColumns = isWide && !isLandscape && !isFinished;
  const columnStyle = hasColumns && styles.column;

  return (
    <View style={[styles.panel, style]}>
      <ScrollArea key={isFinished} contentStyle={[styles.content, hasColumns && styles.columns]}>
        {isFinished ? (
          <SieveSummary
            maxNumber={maxNumber}
            primeCount={cells.length - compositeCount}
            style={styles.summary}
          />
        ) : (
          <SievePrompt sieve={sieve} isScrollable={isGridScrollable} style={columnStyle} />
        )}
        <SieveCounters sieve={sieve} style={columnStyle} />
        {children}
      </ScrollArea>
      {!isFinished && (
        <View style={[styles.footer, hasColumns && styles.footerColumns]}>
          {outcome && <SieveFeedback outcome={outcome} style={columnStyle} />}
          {(isWide || canCrossRemaining) && (
            <CrossRemainingButton
              isEnabled={canCrossRemaining}
              onPress={onCrossRemaining}
              style={columnStyle}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  content: { gap: spacing.md },
  columns: { flexDirection: "row" },
  footer: { gap: spacing.sm },
  footerColumns: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  column: { flex: 1 },
  summary: { flexGrow: 1, justifyContent: "center" },
});
