import Svg, { G, Line, Text } from "react-native-svg";

import { fonts, palettes } from "../../helpers/theme";

const { purple } = palettes;

function Fraction({ numerator, denominator, centerX, barWidth, color }) {
  return (
    <G fill={color}>
      <Text x={centerX} y={68}>
        {numerator}
      </Text>
      <Line
        x1={centerX - barWidth / 2}
        x2={centerX + barWidth / 2}
        y1={80}
        y2={80}
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Text x={centerX} y={122}>
        {denominator}
      </Text>
    </G>
  );
}

export function FractionsIllustration() {
  return (
    <Svg width={220} height={160}>
      <G fontFamily={fonts.black} fontSize={42} textAnchor="middle">
        <Fraction numerator="84" denominator="126" centerX={66} barWidth={76} color={purple.text} />
        <Text x={132} y={92} fill={purple.text}>
          =
        </Text>
        <Fraction numerator="2" denominator="3" centerX={176} barWidth={32} color={purple.fill} />
      </G>
    </Svg>
  );
}
