import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { CHOICE_TONES, colors, fonts, palettes } from "../../helpers/theme";

const BAR_WIDTHS = [34, 18, 104, 26];
const ROW_HEIGHT = 29;

/** A sheet with the spread of a class's answers over A to D. */
export function ReportIllustration() {
  return (
    <Svg width={220} height={160} viewBox="0 0 220 160">
      <Rect x={16} y={20} width={180} height={136} rx={18} fill={colors.borderStrong} />
      <Rect
        x={17}
        y={15}
        width={178}
        height={136}
        rx={18}
        fill={colors.background}
        stroke={colors.borderStrong}
        strokeWidth={2}
      />
      {CHOICE_LETTERS.map((letter, index) => {
        const palette = palettes[CHOICE_TONES[index]];
        return (
          <G key={letter} transform={`translate(30 ${28 + index * ROW_HEIGHT})`}>
            <Rect width={23} height={23} rx={7} fill={palette.fill} />
            <Text
              x={11.5}
              y={16.5}
              fontSize={14}
              fontFamily={fonts.black}
              textAnchor="middle"
              fill={palette.onFill}
            >
              {letter}
            </Text>
            <Rect x={32} y={6} width={120} height={11} rx={5.5} fill={colors.track} />
            <Rect x={32} y={6} width={BAR_WIDTHS[index]} height={11} rx={5.5} fill={palette.fill} />
          </G>
        );
      })}
      <Circle cx={192} cy={23} r={21} fill={palettes.green.fill} />
      <Path
        d="M182 23l7 7 13-14"
        fill="none"
        stroke={palettes.green.onFill}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
