import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { expandFactorization, factorizeInteger } from "../../../domain/arithmetic/factorization";
import { colors, getPrimeTone, palettes } from "../../../helpers/theme";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useElementSize } from "../../../hooks/useElementSize";
import { useFormat } from "../../../hooks/useFormat";
import { AppText } from "../../AppText";
import { HeroPanel } from "../../HeroPanel";
import { SegmentedControl } from "../../SegmentedControl";
import { fitTextSize } from "../textMetrics";

const NOTATIONS = ["powers", "expanded"];
const FONT_SIZES = { min: 28, max: 60 };

/** The product of the prime factors of `n` ≥ 2, with or without powers. */
export function FactorizationPanel({ n }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger, formatPower } = useFormat();
  const [notation, setNotation] = useState("powers");
  const [{ width }, handleLayout] = useElementSize({ width: 300 });
  const factorization = factorizeInteger(n);
  const isPrime = factorization[0].prime === n;
  const factors =
    notation === "powers"
      ? factorization.map(({ prime, exponent }) => ({ prime, text: formatPower(prime, exponent) }))
      : expandFactorization(factorization).map((prime) => ({ prime, text: formatInteger(prime) }));
  const leftSide = isPrime ? "" : `${formatInteger(n)} = `;
  const equality = leftSide + factors.map(({ text }) => text).join(" × ");
  useAnnouncement(equality);

  return (
    <HeroPanel>
      <View testID={isPrime ? undefined : "equality"} onLayout={handleLayout}>
        <AppText
          variant="result"
          size={fitTextSize([equality], width, FONT_SIZES)}
          color={colors.heroText}
          align="center"
          isFixedSize
        >
          {leftSide}
          {factors.map(({ prime, text }, index) => (
            <Fragment key={index}>
              {index > 0 && " × "}
              <Text style={{ color: palettes[getPrimeTone(prime)].onHero }}>{text}</Text>
            </Fragment>
          ))}
        </AppText>
      </View>
      {isPrime ? (
        <AppText color={colors.heroTextSecondary} align="center">
          {t("factorization.primeNote", { n })}
        </AppText>
      ) : (
        <SegmentedControl
          label={t("factorization.notation")}
          options={NOTATIONS.map((value) => ({ value, label: t(`factorization.${value}`) }))}
          value={notation}
          onChange={setNotation}
          style={styles.notations}
        />
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  notations: { alignSelf: "center", width: "100%", maxWidth: 400 },
});
