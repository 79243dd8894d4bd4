import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { WorkedEquation } from "../../components/fractions/WorkedEquation";
import { SetupLayout } from "../../components/score/SetupLayout";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SeedPicker } from "../../components/SeedPicker";
import { StackedFraction } from "../../components/StackedFraction";
import { selectBestDrillScore } from "../../context/drillAttemptsSlice";
import { DRILL_LENGTH } from "../../domain/fractions/drill";
import { FRACTIONS_ACTIVITY } from "../../domain/fractions/exercise";
import { formatSeed } from "../../domain/seed";
import { palettes } from "../../helpers/theme";

const EXAMPLE_FRACTION = { numerator: 30, denominator: 42 };
const RULE_KEYS = ["length", "point", "irreducible"];

export function FractionDrillSetupScreen() {
  const { t } = useTranslation("fractions");
  const router = useRouter();
  const [seed, setSeed] = useState(null);
  const bestScore = useSelector((state) => selectBestDrillScore(state, FRACTIONS_ACTIVITY));

  function handleStart() {
    const params = seed === null ? {} : { seed: formatSeed(seed) };
    router.navigate({ pathname: "/play/fractions", params });
  }

  return (
    <Screen>
      <ScreenHeader title={t("drill.title")} subtitle={t("title")} />
      <SetupLayout
        tone="green"
        illustration={
          <StackedFraction {...EXAMPLE_FRACTION} size={48} color={palettes.yellow.onHero} />
        }
        rules={RULE_KEYS.map((key) => t(`drill.rules.${key}`, { total: DRILL_LENGTH }))}
        bestScore={bestScore}
        onStart={handleStart}
      >
        <Card title={t("common:seed.label")}>
          <AppText variant="secondary">{t("common:seed.help")}</AppText>
          <SeedPicker seed={seed} onChange={setSeed} />
        </Card>
        <Card title={t("drill.reminder")} style={styles.reminder}>
          <WorkedEquation fraction={EXAMPLE_FRACTION} maxTileSize={60} isOnHero={false} />
          <AppText variant="secondary" align="center">
            {t("definition")}
          </AppText>
        </Card>
      </SetupLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ reminder: { flexGrow: 1 } });
