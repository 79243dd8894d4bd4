import Svg, { Circle, G, Polyline, Text } from "react-native-svg";

import { computeCollatzSequence, getParity } from "../../domain/collatz/sequence";
import { fonts, palettes } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { PARITY_TONES } from "./parityTones";

const WIDTH = 400;
const HEIGHT = 200;
const MARGIN = 20;
const { terms, stepCount, maxTerm } = computeCollatzSequence(13);
const POINTS = terms.map((term, index) => ({
  term,
  x: MARGIN + (index / stepCount) * (WIDTH - 2 * MARGIN),
  y: HEIGHT - MARGIN - (term / maxTerm) * (HEIGHT - 2 * MARGIN),
}));

/** A short sequence, each term drawn at its height. */
export function SequenceIllustration() {
  const { width, isWide } = useLayout();
  const scale = isWide ? Math.min(1.05, width / 900) : 0.65;

  return (
    <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Polyline
        points={POINTS.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={palettes.red.fill}
        strokeWidth={4}
      />
      {POINTS.map(({ term, x, y }) => {
        const { fill, onFill } = palettes[PARITY_TONES[getParity(term)]];
        return (
          <G key={term}>
            <Circle cx={x} cy={y} r={17} fill={fill} />
            <Text
              x={x}
              y={y + 5.5}
              textAnchor="middle"
              fontFamily={fonts.black}
              fontSize={16}
              fill={onFill}
            >
              {term}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
