import { G, Rect, Text } from "react-native-svg";

import { fonts, palettes } from "../../helpers/theme";

/** A raised tile of an illustration, with its top left corner at `x`, `y`. */
export function SvgTile({ label, tone, x, y, width, height = width, fontSize = height / 2 }) {
  const { fill, shade, onFill } = palettes[tone];

  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect y={4} width={width} height={height} rx={13} fill={shade} />
      <Rect width={width} height={height} rx={13} fill={fill} />
      <Text
        x={width / 2}
        y={height / 2 + fontSize * 0.36}
        textAnchor="middle"
        fontFamily={fonts.black}
        fontSize={fontSize}
        fill={onFill}
      >
        {label}
      </Text>
    </G>
  );
}
