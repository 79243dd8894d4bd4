import Svg, { Circle, Polygon, Polyline, Text } from "react-native-svg";

import { computeCollatzSequence } from "../../domain/collatz/sequence";
import { colors, fonts, palettes } from "../../helpers/theme";

const TERMS = computeCollatzSequence(7).terms;
const LABELLED_TERMS = [7, 52, 1];
const BASELINE_Y = 140;
const { red } = palettes;

const POINTS = TERMS.map((term, index) => ({
  term,
  x: 26 + index * 10.5,
  y: BASELINE_Y - term * 1.9,
}));
const LINE_POINTS = POINTS.map(({ x, y }) => `${x},${y}`).join(" ");
const AREA_POINTS = `${POINTS[0].x},${BASELINE_Y} ${LINE_POINTS} ${POINTS.at(-1).x},${BASELINE_Y}`;

function LabelledPoint({ term, x, y }) {
  return (
    <>
      <Circle cx={x} cy={y} r={5} fill={colors.surface} stroke={red.fill} strokeWidth={3} />
      <Text
        x={x - 3}
        y={y - 12}
        fill={red.text}
        fontFamily={fonts.black}
        fontSize={17}
        textAnchor="middle"
      >
        {term}
      </Text>
    </>
  );
}

export function CollatzIllustration() {
  return (
    <Svg width={220} height={160}>
      <Polygon points={AREA_POINTS} fill={red.border} />
      <Polyline
        points={LINE_POINTS}
        fill="none"
        stroke={red.fill}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {POINTS.filter(({ term }) => LABELLED_TERMS.includes(term)).map((point) => (
        <LabelledPoint key={point.term} {...point} />
      ))}
    </Svg>
  );
}
