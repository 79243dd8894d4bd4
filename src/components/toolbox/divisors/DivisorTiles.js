import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { summarizeList } from "../../../domain/arithmetic/summarizeList";
import { useFormat } from "../../../hooks/useFormat";
import { AppText } from "../../AppText";
import { NumberTile } from "../../NumberTile";
import { FullListButton } from "./FullListButton";

const DIVISOR_LIMITS = { maxCount: 48, headCount: 7, tailCount: 2 };

/** The ascending `divisors` of an integer. A long list shows its ends and links to the full list. */
export function DivisorTiles({ divisors, size = 46 }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger } = useFormat();
  const { head, omitted, tail } = summarizeList(divisors, DIVISOR_LIMITS);
  const isSummarized = omitted.length > 0;

  const renderTile = (divisor) => (
    <NumberTile key={divisor} label={formatInteger(divisor)} tone="blue" size={size} />
  );

  return (
    <>
      <View testID="divisor-tiles" style={styles.tiles}>
        {head.map(renderTile)}
        {isSummarized && <AppText variant="number">…</AppText>}
        {tail.map(renderTile)}
      </View>
      {isSummarized && (
        <FullListButton
          n={divisors.at(-1)}
          view="sorted"
          label={t("divisors.showAll", { divisorCount: divisors.length })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
