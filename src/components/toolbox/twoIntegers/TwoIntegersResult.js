import { useTranslation } from "react-i18next";

import { analyzeIntegerPair } from "../../../domain/arithmetic/integerPair";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { HeroStats } from "../../HeroStats";
import { CardRow, RowCard } from "../CardRow";
import { DivisorTiles } from "../divisors/DivisorTiles";
import { Equality } from "../steps/Equality";
import { formatCombination, listBackSubstitutionLines } from "../steps/integerPairLines";
import { StepLine } from "../steps/StepLine";
import { StepList } from "../steps/StepList";
import { EuclidCard } from "./EuclidCard";
import { PrimeFactorsCard } from "./PrimeFactorsCard";

function BezoutCard({ analysis: { a, b, gcd, u, v } }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const combination = formatCombination({ dividend: a, divisor: b, u, v }, format);

  return (
    <RowCard title={t("two-integers.bezout")} preferredWidth={400} entryIndex={1}>
      <StepLine
        equality={`${combination} = ${format.formatInteger(gcd)}`}
        note={t("steps:bezout.conclusion", { u, v })}
        size={22}
      />
    </RowCard>
  );
}

function BackSubstitutionCard({ analysis }) {
  const { t } = useTranslation("toolbox");
  const format = useStepFormat();
  const terms = analysis.bezoutProducts.map((product) => format.formatProduct([product]));

  return (
    <Card title={t("two-integers.backSubstitution")} entryIndex={4}>
      <StepList
        steps={listBackSubstitutionLines(analysis, format)}
        renderStep={(line) => <StepLine {...line} size={18} />}
      />
      <AppText variant="label">{t("two-integers.verification")}</AppText>
      <Equality text={`${terms.join(" + ")} = ${format.formatInteger(analysis.gcd)}`} size={17} />
    </Card>
  );
}

export function TwoIntegersResult({ a, b }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger } = useStepFormat();
  const analysis = analyzeIntegerPair(a, b);
  const stats = [
    {
      label: t("two-integers.coprime"),
      value: t(analysis.isCoprime ? "two-integers.yes" : "two-integers.no"),
    },
    { label: t("two-integers.gcd"), value: formatInteger(analysis.gcd), isHighlighted: true },
    { label: t("two-integers.lcm"), value: formatInteger(analysis.lcm) },
  ];

  return (
    <>
      <HeroStats stats={stats} />
      <CardRow>
        <RowCard title={t("two-integers.commonDivisors")} preferredWidth={280} entryIndex={0}>
          <DivisorTiles divisors={analysis.commonDivisors} size={42} />
        </RowCard>
        <BezoutCard analysis={analysis} />
      </CardRow>
      <CardRow isGrowing>
        <EuclidCard analysis={analysis} />
        <PrimeFactorsCard analysis={analysis} />
      </CardRow>
      <BackSubstitutionCard analysis={analysis} />
    </>
  );
}
