import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { listDivisors } from "../../../domain/arithmetic/divisors";
import { buildFactorTree } from "../../../domain/arithmetic/factorization";
import { analyzeIntegerPair } from "../../../domain/arithmetic/integerPair";
import { isPrime } from "../../../domain/arithmetic/primes";
import { getPrimeTone, palettes } from "../../../helpers/theme";
import { FactorTree } from "../factorization/FactorTree";
import { layOutFactorTree } from "../factorization/layOutFactorTree";
import { NumberBubble } from "../NumberBubble";
import { VennDiagram } from "../twoIntegers/VennDiagram";

const ARC_RADII = [87.5, 52.5, 17.5];
const ARC_TONES = ["blue", "purple", "green"];
const PRIME_GRID_NUMBERS = Array.from({ length: 15 }, (_, index) => index + 1);

/** The divisors of 12, with an arc joining each pair. */
function DivisorsIllustration() {
  return (
    <View>
      <Svg width={207} height={94}>
        {ARC_RADII.map((radius, index) => (
          <Path
            key={radius}
            d={`M${103.5 - radius} 94a${radius} ${radius} 0 0 1 ${2 * radius} 0`}
            fill="none"
            stroke={palettes[ARC_TONES[index]].fill}
            strokeWidth={5}
          />
        ))}
      </Svg>
      <View style={styles.divisors}>
        {listDivisors(12).map((divisor) => (
          <NumberBubble key={divisor} label={String(divisor)} tone="neutral" size={32} />
        ))}
      </View>
    </View>
  );
}

function PrimesIllustration() {
  return (
    <View style={styles.primes}>
      {PRIME_GRID_NUMBERS.map((n) => (
        <NumberBubble
          key={n}
          label={String(n)}
          tone={isPrime(n) ? getPrimeTone(n) : "neutral"}
          size={36}
        />
      ))}
    </View>
  );
}

function FactorizationIllustration() {
  return <FactorTree layout={layOutFactorTree(buildFactorTree(60), 160, String)} />;
}

function TwoIntegersIllustration() {
  const { onlyA, common, onlyB } = analyzeIntegerPair(30, 42).primeFactors;
  return <VennDiagram onlyA={onlyA} common={common} onlyB={onlyB} width={196} bubbleRatio={0.46} />;
}

/** Each tool's picture, drawn in a 220 × 160 box, and the palette of its background. */
export const TOOL_ILLUSTRATIONS = {
  divisors: { Illustration: DivisorsIllustration, tone: "blue" },
  primes: { Illustration: PrimesIllustration, tone: "green" },
  factorization: { Illustration: FactorizationIllustration, tone: "yellow" },
  "two-integers": { Illustration: TwoIntegersIllustration, tone: "purple" },
};

const styles = StyleSheet.create({
  divisors: { flexDirection: "row", gap: 3 },
  primes: { width: 202, flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 5 },
});
