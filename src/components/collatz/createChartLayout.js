import { createStepAxis, createTermAxis, findNearestStep } from "../../domain/collatz/chartAxes";

export const AXIS_FONT_SIZE = 12;

const CHARACTER_WIDTH = AXIS_FONT_SIZE * 0.6;
const MARGINS = { top: 30, right: 14, bottom: 42, left: 16 };

/** Maps the steps and `terms` of a chart to coordinates in a box of `width` by `height`. */
export function createChartLayout({ terms, scale, width, height, formatInteger }) {
  const stepCount = terms.length - 1;
  const maxTerm = Math.max(...terms);
  const stepAxis = createStepAxis(stepCount);
  const termAxis = createTermAxis(maxTerm, scale);
  const left = MARGINS.left + formatInteger(termAxis.ticks.at(-1)).length * CHARACTER_WIDTH;
  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;

  return {
    width,
    height,
    left,
    right,
    bottom,
    top: MARGINS.top,
    peakIndex: terms.indexOf(maxTerm),
    stepTicks: stepAxis.ticks,
    termTicks: termAxis.ticks,
    getX: (stepIndex) => left + stepAxis.getRatio(stepIndex) * (right - left),
    getY: (term) => bottom - termAxis.getRatio(term) * (bottom - MARGINS.top),
    findStepAt: (x) => findNearestStep((x - left) / (right - left), stepCount),
  };
}
