import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { SwitchingHeader } from "../../components/toolbox/SwitchingHeader";
import { TileGrid } from "../../components/toolbox/TileGrid";
import { analyzeDivisors } from "../../domain/arithmetic/divisors";
import { parseToolInputs } from "../../domain/arithmetic/toolInputs";
import { useFormat } from "../../hooks/useFormat";
import { NotFoundScreen } from "../NotFoundScreen";

const VIEWS = ["sorted", "pairs"];

function DivisorList({ n, initialView }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger, formatProduct } = useFormat();
  const [view, setView] = useState(initialView);
  const { divisors, pairs } = analyzeDivisors(n);
  const gridProps =
    view === "pairs"
      ? { items: pairs, formatItem: formatProduct, longestLabel: formatProduct([1, n]) }
      : { items: divisors, formatItem: formatInteger, longestLabel: formatInteger(n) };

  return (
    <Screen>
      <SwitchingHeader
        title={t("divisors.listTitle", { n })}
        subtitle={t("divisors.listSubtitle", { count: divisors.length })}
        label={t("divisors.viewLabel")}
        options={VIEWS.map((value) => ({ value, label: t(`divisors.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Card style={styles.card}>
        <TileGrid key={view} {...gridProps} />
      </Card>
    </Screen>
  );
}

/** Every divisor of the route's `n`, for lists too long for a tool's result. */
export function DivisorListScreen() {
  const parameters = useLocalSearchParams();
  const inputs = parseToolInputs("divisors", parameters);
  if (inputs === null || !VIEWS.includes(parameters.view)) return <NotFoundScreen />;

  return <DivisorList n={inputs.n} initialView={parameters.view} />;
}

const styles = StyleSheet.create({ card: { flex: 1, paddingBottom: 0 } });
