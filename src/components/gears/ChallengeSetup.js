import { useTranslation } from "react-i18next";

import { colors } from "../../helpers/theme";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { SetupLayout } from "../score/SetupLayout";
import { SeedPicker } from "../SeedPicker";
import { GearTrain } from "./GearTrain";
import { WorkedExample } from "./WorkedExample";

const EXAMPLE_TOOTH_COUNTS = [10, 20, 15];
const ILLUSTRATION_WIDTH_RATIO = 0.27;

export function ChallengeSetup({ seed, onSeedChange, onStart }) {
  const { t } = useTranslation("gears");
  const { width } = useLayout();
  const handleStart = useDoubleTapGuard(onStart);

  return (
    <SetupLayout
      illustration={
        <GearTrain
          toothCounts={EXAMPLE_TOOTH_COUNTS}
          width={width * ILLUSTRATION_WIDTH_RATIO}
          height={160}
          pointerColor={colors.heroText}
        />
      }
      rules={[t("setup.draw"), t("setup.goal")]}
      tone="green"
      onStart={handleStart}
    >
      <Card title={t("common:seed.label")}>
        <AppText variant="secondary">{t("setup.seedHelp")}</AppText>
        <SeedPicker seed={seed} onChange={onSeedChange} />
      </Card>
      <WorkedExample title={t("example.title")} toothCounts={EXAMPLE_TOOTH_COUNTS} />
    </SetupLayout>
  );
}
