import { useTranslation } from "react-i18next";

import { findStoppingPrime } from "../../domain/sieve/sieve";
import { colors, palettes } from "../../helpers/theme";
import { ActivitySummary } from "../ActivitySummary";
import { AppText } from "../AppText";

export function SieveSummary({ maxNumber, primeCount, style }) {
  const { t } = useTranslation("sieve");
  const prime = findStoppingPrime(maxNumber);
  const values = { maxNumber, primeCount, prime };

  return (
    <ActivitySummary
      title={t("summary.title", values)}
      points={[t("summary.primes"), t("summary.composites")]}
      style={style}
    >
      <AppText variant="title" color={palettes.yellow.onHero}>
        {`${prime} × ${prime} > ${maxNumber}`}
      </AppText>
      <AppText size={16} color={colors.heroText}>
        {t("summary.stopReason", values)}
      </AppText>
    </ActivitySummary>
  );
}
