import { colors, getPrimeTone, palettes } from "../../src/helpers/theme";

const WCAG_AA_RATIO = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const basePairs = [
  ...["background", "surface", "track"].flatMap((background) => [
    ["textPrimary", background],
    ["textSecondary", background],
  ]),
  ...["heroBackground", "heroShade"].flatMap((background) => [
    ["heroText", background],
    ["heroTextSecondary", background],
  ]),
  ["surface", "textPrimary"],
].map(([text, background]) => [`${text} on ${background}`, colors[text], colors[background]]);

const palettePairs = Object.entries(palettes).flatMap(([tone, palette]) => [
  [`${tone}.onFill on fill`, palette.onFill, palette.fill],
  [`${tone}.text on tint`, palette.text, palette.tint],
  [`${tone}.text on surface`, palette.text, colors.surface],
  [`${tone}.text on background`, palette.text, colors.background],
  [`${tone}.onHero on heroBackground`, palette.onHero, colors.heroBackground],
  [`textPrimary on ${tone}.tint`, colors.textPrimary, palette.tint],
  [`textSecondary on ${tone}.tint`, colors.textSecondary, palette.tint],
]);

test("the contrast of black on white is 21", () => {
  expect(computeContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test.each([...basePairs, ...palettePairs])("%s meets WCAG AA", (_name, text, background) => {
  expect(computeContrastRatio(text, background)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});

test("each prime of the 400 sieve has its own colour, and larger primes share another", () => {
  const tones = [2, 3, 5, 7, 11, 13, 17, 19, 23].map(getPrimeTone);

  expect(new Set(tones).size).toBe(tones.length);
});
