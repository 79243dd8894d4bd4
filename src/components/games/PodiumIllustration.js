import Svg, { Path } from "react-native-svg";

import { palettes } from "../../helpers/theme";
import { SvgTile } from "./SvgTile";

const STEP_WIDTH = 92;
const BASELINE = 172;
const STAR_PATH = "M0-10L3-3.6 10-2.8 4.8 2 6.2 9 0 5.5-6.2 9-4.8 2-10-2.8-3-3.6Z";
const STEPS = [
  { rank: "2", tone: "blue", x: 0, height: 82, starScale: 1.8 },
  { rank: "1", tone: "yellow", x: 100, height: 112, starScale: 2.3 },
  { rank: "3", tone: "purple", x: 200, height: 60, starScale: 1.5 },
];

export function PodiumIllustration({ height }) {
  return (
    <Svg width={(height * 292) / 176} height={height} viewBox="0 0 292 176">
      {STEPS.map((step) => (
        <SvgTile
          key={step.rank}
          label={step.rank}
          tone={step.tone}
          x={step.x}
          y={BASELINE - step.height}
          width={STEP_WIDTH}
          height={step.height}
        />
      ))}
      {STEPS.map((step) => (
        <Path
          key={step.rank}
          d={STAR_PATH}
          transform={`translate(${step.x + STEP_WIDTH / 2} ${BASELINE - step.height - step.starScale * 14}) scale(${step.starScale})`}
          fill={palettes.yellow.fill}
          stroke={palettes.yellow.fill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
