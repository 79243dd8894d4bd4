import { Pressable, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../../helpers/theme";
import { useElementSize } from "../../../hooks/useElementSize";
import { useFormat } from "../../../hooks/useFormat";
import { FactorTree } from "../factorization/FactorTree";
import { fitFactorTree } from "../factorization/layOutFactorTree";
import { NamedVennDiagram } from "../twoIntegers/NamedVennDiagram";

/** The Venn diagram's width over its height, when nine primes in one region stretch it. */
const TALLEST_VENN_ASPECT_RATIO = 1.05;

function TreeDiagram({ diagram: { tree }, revealedCount, size }) {
  const { formatInteger } = useFormat();
  const layout = fitFactorTree(tree, size, formatInteger);
  return <FactorTree layout={layout} splitCount={revealedCount} />;
}

function PrimeFactorDiagram({ diagram, revealedCount, size }) {
  const { a, b, primeFactors, gcdLineIndex, lcmLineIndex } = diagram;

  return (
    <NamedVennDiagram
      a={a}
      b={b}
      common={revealedCount > gcdLineIndex ? primeFactors.common : []}
      onlyA={revealedCount > lcmLineIndex ? primeFactors.onlyA : []}
      onlyB={revealedCount > lcmLineIndex ? primeFactors.onlyB : []}
      width={Math.min(size.width, size.height * TALLEST_VENN_ASPECT_RATIO)}
    />
  );
}

const DIAGRAMS_BY_KIND = { tree: TreeDiagram, venn: PrimeFactorDiagram };

/**
 * The `diagram` of a worked method, drawn as far as its first `revealedCount` lines. Screen readers
 * read those lines instead.
 */
export function StepDiagram({ diagram, revealedCount, onPress }) {
  const [size, handleLayout] = useElementSize({ width: 300, height: 220 });
  const Diagram = DIAGRAMS_BY_KIND[diagram.kind];

  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      testID="step-diagram"
      onPress={onPress}
      style={styles.pane}
    >
      <View style={styles.frame} onLayout={handleLayout}>
        <Diagram diagram={diagram} revealedCount={revealedCount} size={size} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 3, backgroundColor: colors.surface },
  frame: {
    position: "absolute",
    inset: spacing.lg,
    alignItems: "center",
    justifyContent: "center",
  },
});
