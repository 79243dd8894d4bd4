import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { CardGrid } from "../../components/CardGrid";
import { FeatureCard } from "../../components/FeatureCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollArea } from "../../components/ScrollArea";
import { StepByStepPanel } from "../../components/toolbox/root/StepByStepPanel";
import { TOOL_ILLUSTRATIONS } from "../../components/toolbox/root/toolIllustrations";
import { TOOL_IDS } from "../../domain/arithmetic/toolInputs";
import { useLayout } from "../../hooks/useLayout";

function getColumnCount({ isWide, isShort, width }) {
  if (isWide) return width >= 1100 ? 4 : 2;
  return isShort ? 2 : 1;
}

export function ToolboxScreen() {
  const { t } = useTranslation("toolbox");
  const router = useRouter();
  const layout = useLayout();

  return (
    <Screen>
      <ScreenHeader
        navigation="none"
        title={t("common:tabs.toolbox")}
        subtitle={t("root.subtitle")}
      />
      <ScrollArea>
        {layout.isWide && <StepByStepPanel />}
        <CardGrid columnCount={getColumnCount(layout)}>
          {TOOL_IDS.map((toolId) => {
            const { Illustration, tone } = TOOL_ILLUSTRATIONS[toolId];
            return (
              <FeatureCard
                key={toolId}
                title={t(`${toolId}.title`)}
                description={t(`${toolId}.description`)}
                illustration={<Illustration />}
                tone={tone}
                onPress={() => router.navigate(`/toolbox/${toolId}`)}
              />
            );
          })}
        </CardGrid>
        {!layout.isWide && <StepByStepPanel />}
      </ScrollArea>
    </Screen>
  );
}
