import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, G, Line, Polygon } from "react-native-svg";

import { OUTLINE_WIDTH, computeGearAngle, listOutlinePoints } from "../../domain/gears/geometry";
import { colors, palettes } from "../../helpers/theme";
import { AppText } from "../AppText";

const HUB_RADIUS_RATIO = 0.52;
const MARKER_RADIUS_RATIO = 0.18;
const MAX_MARKER_RADIUS = 15;
const MIN_LEGIBLE_FONT_SIZE = 9;

/**
 * Draws `gear`, from `layOutGears`, at `scale` points per module. The shared value
 * `passedToothCount` rotates the outline and its marker; the tooth count stays upright.
 */
export function Gear({ gear, tone, scale, passedToothCount }) {
  const palette = palettes[tone];
  const { toothCount, outerRadius, rootRadius } = gear;
  const size = 2 * outerRadius * scale;
  const hubRadius = rootRadius * HUB_RADIUS_RATIO;
  const markerRadius = Math.min(rootRadius * MARKER_RADIUS_RATIO, MAX_MARKER_RADIUS / scale);
  const markerY = markerRadius * 1.2 - rootRadius;
  const fontSize = hubRadius * scale * (toothCount < 10 ? 1.2 : 1);
  const points = listOutlinePoints(gear)
    .map(({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`)
    .join(" ");
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${computeGearAngle(gear, passedToothCount.get())}rad` }],
  }));

  return (
    <View style={[styles.gear, { width: size, height: size }]}>
      <Animated.View testID="gear" style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${2 * outerRadius} ${2 * outerRadius}`}>
          <G
            transform={`translate(${outerRadius} ${outerRadius})`}
            stroke={palette.shade}
            strokeWidth={OUTLINE_WIDTH}
          >
            <Polygon points={points} fill={palette.fill} strokeLinejoin="round" />
            <Line y2={markerY} stroke={colors.surface} strokeWidth={markerRadius * 0.6} />
            <Circle r={hubRadius} fill={palette.tint} />
            <Circle
              cy={markerY}
              r={markerRadius * 0.85}
              fill={palettes.red.fill}
              stroke={colors.surface}
              strokeWidth={markerRadius * 0.3}
            />
          </G>
        </Svg>
      </Animated.View>
      {fontSize >= MIN_LEGIBLE_FONT_SIZE && (
        <AppText variant="result" size={fontSize} color={palette.text} isFixedSize>
          {toothCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ gear: { alignItems: "center", justifyContent: "center" } });
