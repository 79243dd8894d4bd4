// Writes the Lottie files assets/animations/*.json. Usage: node dev/assets/generateAnimations.js
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/animations");
const SIZE = 120;
const FRAME_RATE = 60;
const FRAME_COUNT = 60;
const SPARK_COUNT = 8;
const EASING = { o: { x: [0.3], y: [0] }, i: { x: [0.3], y: [1] } };

// RGBA values of the theme's colours.
const WHITE = [1, 1, 1, 1];
const GREEN = [0.082, 0.514, 0.29, 1];
const RED = [0.812, 0.247, 0.169, 1];
const YELLOW = [1, 0.78, 0.212, 1];

function createConstant(value) {
  return { a: 0, k: value };
}

/** `valuesByFrame` maps frame numbers to values. */
function createKeyframes(valuesByFrame) {
  const keyframes = Object.entries(valuesByFrame).map(([frame, value]) => ({
    t: Number(frame),
    s: [value].flat(),
    ...EASING,
  }));
  return { a: 1, k: keyframes };
}

function createPolyline(vertices) {
  const tangents = vertices.map(() => [0, 0]);
  return { ty: "sh", ks: createConstant({ c: false, v: vertices, i: tangents, o: tangents }) };
}

function createStroke(color, width) {
  const roundEnds = { lc: 2, lj: 2 };
  const paint = { c: createConstant(color), o: createConstant(100), w: createConstant(width) };
  return { ty: "st", ...paint, ...roundEnds };
}

/** Shows each path from `start` to `end`, in percent of its length. */
function createTrim(start, end) {
  return { ty: "tm", s: start, e: end, o: createConstant(0), m: 1 };
}

/** Returns a shape layer whose origin is the centre of the animation. */
function createLayer(name, shapes, transformOverrides) {
  const transform = {
    a: createConstant([0, 0, 0]),
    p: createConstant([SIZE / 2, SIZE / 2, 0]),
    s: createConstant([100, 100, 100]),
    r: createConstant(0),
    o: createConstant(100),
    ...transformOverrides,
  };
  return { ty: 4, nm: name, ip: 0, op: FRAME_COUNT + 1, st: 0, sr: 1, ks: transform, shapes };
}

function createDisc(color) {
  const shapes = [
    { ty: "el", p: createConstant([0, 0]), s: createConstant([58, 58]) },
    createStroke(WHITE, 4),
    { ty: "fl", c: createConstant(color), o: createConstant(100) },
  ];
  const scale = createKeyframes({ 0: [0, 0, 100], 12: [116, 116, 100], 20: [100, 100, 100] });
  return createLayer("disc", shapes, { s: scale });
}

function createSymbol(polylines, transformOverrides) {
  const trim = createTrim(createConstant(0), createKeyframes({ 10: 0, 26: 100 }));
  const shapes = [...polylines.map(createPolyline), trim, createStroke(WHITE, 7)];
  return createLayer("symbol", shapes, transformOverrides);
}

function createSparks() {
  const rays = Array.from({ length: SPARK_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SPARK_COUNT;
    const getPoint = (radius) =>
      [Math.cos(angle), Math.sin(angle)].map((n) => Math.round(n * radius));
    return createPolyline([getPoint(36), getPoint(54)]);
  });
  const trim = createTrim(createKeyframes({ 22: 0, 48: 100 }), createKeyframes({ 12: 0, 32: 100 }));
  return createLayer("sparks", [...rays, trim, createStroke(YELLOW, 5)], {
    o: createKeyframes({ 40: 100, 48: 0 }),
  });
}

// prettier-ignore
const CHECK_MARK = [[[-13, 1], [-4, 10], [13, -9]]];
// prettier-ignore
const CROSS = [[[-10, -10], [10, 10]], [[10, -10], [-10, 10]]];
const SHAKE = { r: createKeyframes({ 26: 0, 33: -20, 41: 16, 49: -8, 56: 0 }) };

const LAYERS_BY_NAME = {
  correct: [createSymbol(CHECK_MARK), createDisc(GREEN), createSparks()],
  incorrect: [createSymbol(CROSS, SHAKE), createDisc(RED)],
};

for (const [name, layers] of Object.entries(LAYERS_BY_NAME)) {
  const animation = {
    v: "5.7.0",
    nm: name,
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: SIZE,
    h: SIZE,
    assets: [],
    layers: layers.map((layer, index) => ({ ind: index + 1, ...layer })),
  };
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), `${JSON.stringify(animation)}\n`);
}
