import Svg, { Path } from "react-native-svg";

import { palettes } from "../../helpers/theme";
import { SvgTile } from "../games/SvgTile";

const WIDTH = 220;
const HEIGHT = 160;
const TILE_SIZE = 48;
const TILES = [
  { number: 8, x: 12, y: 16, tone: "purple" },
  { number: 24, x: 86, y: 16, tone: "yellow" },
  { number: 12, x: 160, y: 16, tone: "purple" },
  { number: 36, x: 160, y: 93, tone: "yellow" },
  { number: 18, x: 86, y: 93, tone: "purple" },
  { number: 9, x: 12, y: 93, tone: "yellow" },
];
const ARROW_TRANSFORMS = [
  "translate(73 41)",
  "translate(147 41)",
  "translate(184 80) rotate(90)",
  "translate(147 118) rotate(180)",
  "translate(73 118) rotate(180)",
];

/** A chain of six moves, in a 220 × 160 box. */
export function JuniperIllustration({ arrowColor = palettes.purple.text }) {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {TILES.map(({ number, ...tileProps }) => (
        <SvgTile key={number} label={String(number)} width={TILE_SIZE} {...tileProps} />
      ))}
      {ARROW_TRANSFORMS.map((transform) => (
        <Path
          key={transform}
          d="M-7 0H7M2 -5L7 0L2 5"
          transform={transform}
          fill="none"
          stroke={arrowColor}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
