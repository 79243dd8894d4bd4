import { useTranslation } from "react-i18next";

import { analyzeDivisors } from "../../../domain/arithmetic/divisors";
import { colors } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { HeroStats } from "../../HeroStats";
import { CardRow } from "../CardRow";
import { DivisorPairsCard } from "./DivisorPairsCard";
import { DivisorTiles } from "./DivisorTiles";
import { RulesCard } from "./RulesCard";

export function DivisorsResult({ n }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger } = useFormat();
  const analysis = analyzeDivisors(n);
  const stats = [
    {
      label: t("divisors.count"),
      value: formatInteger(analysis.divisors.length),
      isHighlighted: true,
    },
    { label: t("divisors.sum"), value: formatInteger(analysis.sum) },
  ];

  return (
    <>
      <HeroStats stats={stats}>
        {n === 1 && (
          <AppText color={colors.heroTextSecondary} align="center">
            {t("unitNote")}
          </AppText>
        )}
      </HeroStats>
      <Card title={t("divisors.views.sorted")} entryIndex={0}>
        <DivisorTiles divisors={analysis.divisors} />
      </Card>
      <CardRow isGrowing>
        <DivisorPairsCard analysis={analysis} />
        <RulesCard n={n} />
      </CardRow>
    </>
  );
}
