import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "../../../helpers/theme";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { AppText } from "../../AppText";
import { HeroPanel } from "../../HeroPanel";
import { CardRow } from "../CardRow";
import { NumberBubble } from "../NumberBubble";
import { FactorizationPanel } from "./FactorizationPanel";
import { FactorTreeCard } from "./FactorTreeCard";
import { RepeatedDivisionCard } from "./RepeatedDivisionCard";

function UnitPanel() {
  const { t } = useTranslation("toolbox");
  useAnnouncement(t("steps:noPrimeFactors"));

  return (
    <HeroPanel style={styles.unitPanel}>
      <NumberBubble label="1" tone="neutral" size={96} />
      <AppText variant="title" color={colors.heroText} align="center">
        {t("steps:noPrimeFactors")}
      </AppText>
      <AppText color={colors.heroTextSecondary} align="center">
        {t("unitNote")}
      </AppText>
    </HeroPanel>
  );
}

export function FactorizationResult({ n }) {
  if (n === 1) return <UnitPanel />;

  return (
    <>
      <FactorizationPanel n={n} />
      <CardRow isGrowing>
        <RepeatedDivisionCard n={n} />
        <FactorTreeCard n={n} />
      </CardRow>
    </>
  );
}

const styles = StyleSheet.create({
  unitPanel: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
