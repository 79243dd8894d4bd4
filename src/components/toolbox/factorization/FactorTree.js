import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors, getPrimeTone } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { NumberBubble, measureBubbleWidth } from "../NumberBubble";
import { layOutFactorTree } from "./layOutFactorTree";

/** Draws the result of `buildFactorTree` within `availableWidth`. */
export function FactorTree({ tree, availableWidth }) {
  const { formatInteger } = useFormat();
  const { bubbleSize, width, height, nodes } = layOutFactorTree(
    tree,
    availableWidth,
    formatInteger,
  );
  const branchPath = nodes
    .slice(1)
    .map(({ x, y, parentIndex }) => `M${nodes[parentIndex].x} ${nodes[parentIndex].y}L${x} ${y}`)
    .join("");

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path d={branchPath} stroke={colors.borderStrong} strokeWidth={3} />
      </Svg>
      {nodes.map(({ value, isLeaf, x, y }, index) => {
        const label = formatInteger(value);
        const left = x - measureBubbleWidth(label, bubbleSize) / 2;
        return (
          <NumberBubble
            key={index}
            label={label}
            tone={isLeaf ? getPrimeTone(value) : "neutral"}
            size={bubbleSize}
            style={[styles.node, { left, top: y - bubbleSize / 2 }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ node: { position: "absolute" } });
