import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import {
  PRIME_TABLE,
  PRIME_TABLE_LIMIT,
  searchPrimeTable,
} from "../../../domain/arithmetic/primeTable";
import { spacing } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { useLayout } from "../../../hooks/useLayout";
import { useNumberEntry } from "../../../hooks/useNumberEntry";
import { Card } from "../../Card";
import { Chip } from "../../Chip";
import { Feedback } from "../../Feedback";
import { Keypad } from "../../Keypad";
import { NumberField } from "../../NumberField";
import { ScrollArea } from "../../ScrollArea";
import { TileGrid } from "../TileGrid";
import { UnitNote } from "./UnitNote";

// 1 is accepted, because an error on the first digit of 101 would move the keypad while typing.
const SEARCH_RANGES = { n: { min: 1, max: PRIME_TABLE_LIMIT } };

function SearchResult({ match }) {
  const { t } = useTranslation("toolbox");
  const { formatProduct } = useFormat();
  const { n, index, isPrime, factors } = match;

  if (!isPrime) {
    const message = t("table.neighbours", { ...match, product: formatProduct(factors) });
    return <Feedback kind="info" title={t("steps:composite", { n })} message={message} />;
  }

  const isLast = index === PRIME_TABLE.length - 1;
  const rank = { rank: index + 1, total: PRIME_TABLE.length };
  const message = t(isLast ? "table.lastRank" : "table.rank", rank);
  return <Feedback kind="correct" title={t("steps:prime", { n })} message={message} />;
}

function PrimeGrid({ match }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger } = useFormat();
  const { isShort } = useLayout();
  const matchedPrimes = match?.isPrime ? [match.n] : [match?.previousPrime, match?.nextPrime];

  return (
    <Card
      title={t("table.title", { limit: PRIME_TABLE_LIMIT })}
      accessory={<Chip label={t("table.total", { total: PRIME_TABLE.length })} tone="blue" />}
      style={[styles.grid, isShort && styles.shortGrid]}
    >
      <TileGrid
        items={PRIME_TABLE}
        formatItem={formatInteger}
        longestLabel={formatInteger(PRIME_TABLE.at(-1))}
        highlightedItems={matchedPrimes}
      />
    </Card>
  );
}

/** The table of primes, which scrolls to the searched number as it is typed. */
export function PrimeTable() {
  const { t } = useTranslation("toolbox");
  const { isWide, isLandscape, width } = useLayout();
  const { fields, values, pressKey } = useNumberEntry(SEARCH_RANGES);
  const match = values?.n > 1 ? searchPrimeTable(values.n) : null;
  const hasHint = fields.n.text === "" && (isWide || isLandscape);

  return (
    <View style={[styles.panes, isLandscape && styles.splitPanes]}>
      <ScrollArea
        style={[styles.searchPane, isLandscape && { width: width >= 1000 ? 324 : 264 }]}
        contentStyle={styles.searchContent}
      >
        <View style={styles.form}>
          <NumberField {...fields.n} label={t("table.search")} onSubmit={Keyboard.dismiss} />
          {isLandscape && <Keypad onKeyPress={pressKey} style={styles.keypad} />}
          {match && <SearchResult match={match} />}
          <UnitNote text={fields.n.text} />
          {hasHint && <Feedback kind="hint" message={t("table.hint")} />}
        </View>
        {!isLandscape && <Keypad onKeyPress={pressKey} style={styles.sideKeypad} />}
      </ScrollArea>
      <PrimeGrid match={match} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.md },
  splitPanes: { flexDirection: "row", gap: 20 },
  searchPane: { flexGrow: 0 },
  searchContent: { flexDirection: "row" },
  form: { flex: 1, gap: spacing.md },
  // Constant heights keep the keys still when the search result changes size.
  keypad: { flexGrow: 0, height: 380 },
  sideKeypad: { flexBasis: 0, height: 232 },
  grid: { flex: 1, paddingBottom: 0 },
  shortGrid: { paddingTop: spacing.sm, gap: spacing.xs },
});
