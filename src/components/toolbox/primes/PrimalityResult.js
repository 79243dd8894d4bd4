import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { listDivisors } from "../../../domain/arithmetic/divisors";
import { analyzePrimality } from "../../../domain/arithmetic/primality";
import { colors, palettes } from "../../../helpers/theme";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useElementSize } from "../../../hooks/useElementSize";
import { useLayout } from "../../../hooks/useLayout";
import { useStepFormat } from "../../../hooks/useStepFormat";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { Chip } from "../../Chip";
import { HeroPanel } from "../../HeroPanel";
import { Icon } from "../../Icon";
import { SwitchRow } from "../../SwitchRow";
import { DivisorTiles } from "../divisors/DivisorTiles";
import { Equality } from "../steps/Equality";
import { describeTrialDivisions } from "../steps/primalityLines";
import { StepLine } from "../steps/StepLine";
import { StepList } from "../steps/StepList";
import { fitTextSize } from "../textMetrics";

const CARD_INSET = 36;
const FONT_SIZES = { min: 16, max: 22 };

function Verdict({ isPrime, conclusion: { sentence, expressions } }) {
  const { t } = useTranslation("toolbox");
  const { isWide } = useLayout();
  const color = palettes[isPrime ? "green" : "yellow"].onHero;
  useAnnouncement(sentence);

  return (
    <HeroPanel style={styles.verdict}>
      <Icon name={isPrime ? "checkmark-circle" : "close-circle"} size={36} color={color} />
      <AppText variant="result" size={isWide ? 40 : 28} color={color} align="center">
        {sentence}
      </AppText>
      {isPrime ? (
        <AppText color={colors.heroTextSecondary} align="center">
          {t("primes.definition")}
        </AppText>
      ) : (
        <Equality text={expressions[0]} color={colors.heroText} align="center" />
      )}
    </HeroPanel>
  );
}

function DivisorsCard({ n }) {
  const { t } = useTranslation("toolbox");
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card entryIndex={0}>
      <SwitchRow
        label={t("primes.showDivisors")}
        tone="blue"
        value={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && <DivisorTiles divisors={listDivisors(n)} />}
    </Card>
  );
}

function TrialDivisionsCard({ n, divisionCount, lines }) {
  const { t } = useTranslation("toolbox");
  const [{ width }, handleLayout] = useElementSize({ width: 350 });
  const equalities = lines.flatMap(({ equality }) => equality ?? []);
  const size = fitTextSize(equalities, width - CARD_INSET, FONT_SIZES);

  return (
    <Card
      title={t("steps:trialDivision.name")}
      accessory={<Chip label={t("primes.divisionCount", { count: divisionCount })} tone="blue" />}
      entryIndex={1}
      onLayout={handleLayout}
      style={styles.divisions}
    >
      <AppText variant="secondary">{t("primes.method", { n })}</AppText>
      <StepList steps={lines} renderStep={(line) => <StepLine {...line} size={size} />} />
    </Card>
  );
}

export function PrimalityResult({ n }) {
  const format = useStepFormat();
  const analysis = analyzePrimality(n);
  const { lines, conclusion } = describeTrialDivisions(analysis, format);

  return (
    <>
      <Verdict isPrime={analysis.isPrime} conclusion={conclusion} />
      <DivisorsCard n={n} />
      <TrialDivisionsCard n={n} divisionCount={analysis.divisions.length} lines={lines} />
    </>
  );
}

const styles = StyleSheet.create({
  divisions: { flexGrow: 1 },
  verdict: { alignItems: "center", gap: 2 },
});
