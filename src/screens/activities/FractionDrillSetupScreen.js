import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FractionEquation } from "../../components/fractions/FractionEquation";
import { WorkedEquation } from "../../components/fractions/WorkedEquation";
import { SetupLayout } from "../../components/score/SetupLayout";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SeedPicker } from "../../components/SeedPicker";
import { selectBestDrillScore } from "../../context/drillAttemptsSlice";
import { DRILL_LENGTH } from "../../domain/fractions/drill";
import { FRACTIONS_ACTIVITY } from "../../domain/fractions/exercise";
import { createPlayParams } from "../../domain/games/playParams";

const EXAMPLE_FRACTION = { numerator: 30, denominator: 42 };
const RULE_KEYS = ["length", "point", "irreducible"];

export function FractionDrillSetupScreen() {
  const { t } = useTranslation("fractions");
  const router = useRouter();
  const [seed, setSeed] = useState(null);
  const bestScore = useSelector((state) => selectBestDrillScore(state, FRACTIONS_ACTIVITY));

  function handleStart() {
    router.navigate({ pathname: "/play/fractions", params: createPlayParams({}, seed) });
  }

  return (
    <Screen>
      <ScreenHeader title={t("drill.title")} subtitle={t("title")} />
      <SetupLayout
        tone="green"
        illustration={
          <View style={styles.illustration}>
            <FractionEquation fraction={EXAMPLE_FRACTION} result="unknown" maxTileSize={56} />
          </View>
        }
        rules={RULE_KEYS.map((key) => t(`drill.rules.${key}`, { total: DRILL_LENGTH }))}
        bestScore={bestScore}
        bestScoreLabel={t("common:score.best")}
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

const styles = StyleSheet.create({ illustration: { width: 220 }, reminder: { flexGrow: 1 } });
