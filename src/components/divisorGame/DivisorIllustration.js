import Svg, { Path } from "react-native-svg";

import { palettes } from "../../helpers/theme";
import { SvgTile } from "../games/SvgTile";

const NUMBER = 56;
const CANDIDATES = [4, 6, 7, 8];
const TILE_SIZE = 44;

/** A number linked to the candidates that divide it, in a 220 × 160 box. */
export function DivisorIllustration() {
  const tiles = CANDIDATES.map((candidate, index) => ({
    candidate,
    x: 7 + index * 54,
    isDivisor: NUMBER % candidate === 0,
  }));
  const linksPath = tiles
    .filter(({ isDivisor }) => isDivisor)
    .map(({ x }) => x + TILE_SIZE / 2)
    .map((centerX) => `M110 66C110 96 ${centerX} 78 ${centerX} 108`)
    .join("");

  return (
    <Svg width={220} height={160} viewBox="0 0 220 160">
      <Path d={linksPath} fill="none" stroke={palettes.blue.onHero} strokeWidth={4} />
      <SvgTile
        label={String(NUMBER)}
        tone="yellow"
        x={68}
        y={8}
        width={84}
        height={60}
        fontSize={38}
      />
      {tiles.map(({ candidate, x, isDivisor }) => (
        <SvgTile
          key={candidate}
          label={String(candidate)}
          tone={isDivisor ? "blue" : "neutral"}
          x={x}
          y={104}
          width={TILE_SIZE}
        />
      ))}
    </Svg>
  );
}
