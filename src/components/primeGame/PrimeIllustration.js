import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import { colors, fonts, palettes } from "../../helpers/theme";

const BADGES = [
  { tone: "green", transform: "translate(30 112)", path: "M-9 0L-3 7L9-7" },
  { tone: "purple", transform: "translate(190 56)", path: "M-7-7L7 7M7-7L-7 7" },
];

/** A stopwatch that shows a number between the two answers, in a 220 × 160 box. */
export function PrimeIllustration() {
  const { yellow } = palettes;

  return (
    <Svg width={220} height={160} viewBox="0 0 220 160">
      <Rect x={104} y={16} width={12} height={20} fill={yellow.shade} />
      <Rect x={94} y={8} width={32} height={13} rx={6} fill={yellow.fill} />
      <Circle cx={110} cy={93} r={58} fill={yellow.shade} />
      <Circle cx={110} cy={89} r={58} fill={yellow.fill} />
      <Circle cx={110} cy={89} r={47} fill={colors.surface} />
      <Path d="M110 89V42A47 47 0 0 1 150.7 112.5Z" fill={yellow.tint} />
      <Text
        x={110}
        y={105}
        textAnchor="middle"
        fontFamily={fonts.black}
        fontSize={44}
        fill={colors.textPrimary}
      >
        53
      </Text>
      {BADGES.map(({ tone, transform, path }) => (
        <G key={tone} transform={transform}>
          <Circle cy={3} r={22} fill={palettes[tone].shade} />
          <Circle r={22} fill={palettes[tone].fill} />
          <Path
            d={path}
            fill="none"
            stroke={palettes[tone].onFill}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
