import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Screen } from "../../components/Screen";
import { PrimalityResult } from "../../components/toolbox/primes/PrimalityResult";
import { PrimeTable } from "../../components/toolbox/primes/PrimeTable";
import { UnitNote } from "../../components/toolbox/primes/UnitNote";
import { SwitchingHeader } from "../../components/toolbox/SwitchingHeader";
import { ToolCalculator } from "../../components/toolbox/ToolCalculator";
import { useLayout } from "../../hooks/useLayout";

const EXAMPLES = [{ n: 91 }, { n: 97 }, { n: 2027 }];
const VIEWS = ["test", "table"];

export function PrimesScreen() {
  const { t } = useTranslation("toolbox");
  const { isWide } = useLayout();
  const [view, setView] = useState("test");

  function handleViewChange(newView) {
    Keyboard.dismiss();
    setView(newView);
  }

  return (
    <Screen>
      <SwitchingHeader
        title={t("primes.title")}
        subtitle={isWide && t("primes.subtitle")}
        label={t("primes.viewLabel")}
        options={VIEWS.map((value) => ({ value, label: t(`primes.views.${value}`) }))}
        value={view}
        onChange={handleViewChange}
      />
      {/* The test stays mounted behind the table, so that it keeps its input and result. */}
      <View style={view === "test" ? styles.visiblePane : styles.hiddenPane}>
        <ToolCalculator
          toolId="primes"
          examples={EXAMPLES}
          renderNote={({ n }) => <UnitNote text={n.text} />}
          renderResult={({ n }) => <PrimalityResult n={n} />}
        />
      </View>
      {view === "table" && <PrimeTable />}
    </Screen>
  );
}

const styles = StyleSheet.create({ visiblePane: { flex: 1 }, hiddenPane: { display: "none" } });
