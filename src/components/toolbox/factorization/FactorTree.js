import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { isPrime } from "../../../domain/arithmetic/primes";
import { colors, getPrimeTone } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { NumberBubble, measureBubbleWidth } from "../NumberBubble";

const TreeNode = memo(function TreeNode({ value, x, y, size }) {
  const { formatInteger } = useFormat();
  const label = formatInteger(value);
  const position = { left: x - measureBubbleWidth(label, size) / 2, top: y - size / 2 };

  return (
    <NumberBubble
      label={label}
      tone={isPrime(value) ? getPrimeTone(value) : "neutral"}
      size={size}
      style={[styles.node, position]}
    />
  );
});

/** Draws the result of `layOutFactorTree`: its root and its first `splitCount` splits, depth first. */
export function FactorTree({
  layout: { bubbleSize, width, height, nodes },
  splitCount = Infinity,
}) {
  const splitNodes = nodes.filter(({ isLeaf }) => !isLeaf).slice(0, splitCount);
  const childNodes = nodes.filter(({ parentIndex }) => splitNodes.includes(nodes[parentIndex]));
  const branchPath = childNodes
    .map(({ x, y, parentIndex }) => `M${nodes[parentIndex].x} ${nodes[parentIndex].y}L${x} ${y}`)
    .join("");

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path d={branchPath} stroke={colors.borderStrong} strokeWidth={3} />
      </Svg>
      {[nodes[0], ...childNodes].map(({ value, x, y }) => (
        <TreeNode key={`${x},${y}`} value={value} x={x} y={y} size={bubbleSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ node: { position: "absolute" } });
