import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Text } from "react-native-svg";

import { colors, fonts, palettes } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { AXIS_FONT_SIZE } from "./createChartLayout";

/** Above this number of terms, a dot for each would hide the line. */
const MAX_DOT_COUNT = 25;
const LABEL_PROPS = {
  fontFamily: fonts.bold,
  fontSize: AXIS_FONT_SIZE,
  fill: colors.textSecondary,
};

function Axes({ layout }) {
  const { t } = useTranslation("collatz");
  const { formatInteger } = useFormat();
  const { left, right, top, bottom, stepTicks, termTicks, getX, getY } = layout;
  const gridPath = termTicks.map((term) => `M${left} ${getY(term)}H${right}`).join("");
  const tickPath = stepTicks.map((stepIndex) => `M${getX(stepIndex)} ${bottom}v5`).join("");

  return (
    <>
      <Path d={gridPath} stroke={colors.track} strokeWidth={1.5} />
      <Path
        d={`M${left} ${top}V${bottom}H${right}${tickPath}`}
        fill="none"
        stroke={colors.borderStrong}
        strokeWidth={2}
      />
      {termTicks.map((term) => (
        <Text key={term} x={left - 12} y={getY(term) + 4} textAnchor="end" {...LABEL_PROPS}>
          {formatInteger(term)}
        </Text>
      ))}
      {stepTicks.map((index) => (
        <Text key={index} x={getX(index)} y={bottom + 21} textAnchor="middle" {...LABEL_PROPS}>
          {index}
        </Text>
      ))}
      <Text x={2} y={AXIS_FONT_SIZE + 2} {...LABEL_PROPS}>
        {t("chart.termAxis")}
      </Text>
      <Text x={right} y={bottom + 37} textAnchor="end" {...LABEL_PROPS}>
        {t("chart.stepAxis")}
      </Text>
    </>
  );
}

/** The static drawing of a chart. `layout` is the result of `createChartLayout`. */
export function SequencePlot({ terms, layout }) {
  const { width, height, left, bottom, peakIndex, getX, getY } = layout;
  const points = terms.map((term, index) => `${getX(index).toFixed(1)} ${getY(term).toFixed(1)}`);
  const linePath = `M${points.join("L")}`;
  const strokeProps = { fill: "none", stroke: palettes.red.fill, strokeLinecap: "round" };

  return (
    <Svg width={width} height={height} style={styles.plot}>
      <Axes layout={layout} />
      <Path d={`${linePath}V${bottom}H${left}Z`} fill={palettes.red.border} fillOpacity={0.4} />
      <Path
        testID="sequence-line"
        d={linePath}
        strokeWidth={terms.length > width / 3 ? 1.5 : 2.5}
        strokeLinejoin="round"
        {...strokeProps}
      />
      {terms.length <= MAX_DOT_COUNT && (
        <Path
          d={points.map((point) => `M${point}h0.1`).join("")}
          strokeWidth={9}
          {...strokeProps}
        />
      )}
      <Circle
        testID="sequence-peak"
        cx={getX(peakIndex)}
        cy={getY(terms[peakIndex])}
        r={7}
        fill={palettes.yellow.fill}
        stroke={colors.textPrimary}
        strokeWidth={2.5}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ plot: { position: "absolute", pointerEvents: "none" } });
