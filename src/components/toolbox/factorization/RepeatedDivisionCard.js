import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  MAX_SHORT_FACTOR_COUNT,
  listDivisionSteps,
} from "../../../domain/arithmetic/factorization";
import { summarizeList } from "../../../domain/arithmetic/summarizeList";
import { colors, getPrimeTone, spacing } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { AppText } from "../../AppText";
import { NumberTile } from "../../NumberTile";
import { RowCard } from "../CardRow";
import { ExpandButton } from "../ExpandButton";

const ROW_HEIGHT = 44;
const MAX_SMALL_INTEGER = 999_999;
const DIVISION_LIMITS = { maxCount: MAX_SHORT_FACTOR_COUNT, headCount: 3, tailCount: 2 };

/** The quotients at left and the primes at right, as written in French schools. */
export function RepeatedDivisionCard({ n }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { head, omitted, tail } = summarizeList(listDivisionSteps(n), DIVISION_LIMITS);
  const firstSteps = isExpanded ? [...head, ...omitted] : head;
  const isCollapsed = omitted.length > 0 && !isExpanded;
  const isSmall = n <= MAX_SMALL_INTEGER;
  const spokenSteps = [...firstSteps, ...tail].map((step) =>
    t("factorization.divisionLabel", step),
  );

  const renderTextRow = (text) => (
    <View key={text} style={styles.row}>
      <AppText variant="number" size={isSmall ? 24 : 18} align="right">
        {text}
      </AppText>
    </View>
  );
  const renderDividend = ({ dividend }) => renderTextRow(formatInteger(dividend));
  const renderPrime = ({ dividend, prime }) => (
    <View key={dividend} style={styles.row}>
      <NumberTile
        label={formatInteger(prime)}
        tone={getPrimeTone(prime)}
        isFilled
        size={isSmall ? 40 : 36}
      />
    </View>
  );

  return (
    <RowCard
      title={t("factorization.division")}
      preferredWidth={isSmall ? 240 : 320}
      entryIndex={0}
    >
      <View accessible role="img" aria-label={spokenSteps.join(" ")} style={styles.columns}>
        <View testID="quotients" style={styles.quotients}>
          {firstSteps.map(renderDividend)}
          {isCollapsed && renderTextRow("…")}
          {tail.map(renderDividend)}
          {renderTextRow("1")}
        </View>
        <View testID="primes" style={styles.primes}>
          {firstSteps.map(renderPrime)}
          {isCollapsed && renderTextRow("…")}
          {tail.map(renderPrime)}
        </View>
      </View>
      {omitted.length > 0 && (
        <ExpandButton
          label={t(isExpanded ? "hideLines" : "showLines", { lineCount: omitted.length })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", justifyContent: "center", marginVertical: "auto" },
  quotients: { paddingRight: spacing.md },
  primes: {
    alignItems: "flex-start",
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colors.textPrimary,
  },
  row: { height: ROW_HEIGHT, justifyContent: "center" },
});
