// Draws assets/images/*.png. Usage: node dev/assets/generateIcons.js
const fs = require("node:fs");
const path = require("node:path");

const { launchChromium } = require("../screenshots/launchChromium");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/images");
const FONT_PATH = require.resolve("@expo-google-fonts/inter/900Black/Inter_900Black.ttf");

const TILES = [
  { label: 2, fill: "#2B6BE0", shade: "#1B49A3", text: "#FFFFFF" },
  { label: 3, fill: "#FFC736", shade: "#D99F00", text: "#1E2A4A" },
  { label: 4, fill: "#FFFFFF", shade: "#D6CAA6", text: "#5A6685", isCrossed: true },
  { label: 5, fill: "#15834A", shade: "#0D5C33", text: "#FFFFFF" },
];

// `margin` surrounds the 100-unit logo. Android masks an adaptive icon to its central 61 %.
const IMAGES = [
  { name: "icon", size: 1024, margin: 20, background: "#17463A" },
  { name: "adaptive-icon", size: 1024, margin: 58, background: "transparent" },
  { name: "splash", size: 512, margin: 0, background: "transparent" },
];

function drawTile({ label, fill, shade, text, isCrossed }, index) {
  return `<g transform="translate(${(index % 2) * 53} ${Math.floor(index / 2) * 53})">
    <rect width="47" height="47" rx="12" fill="${shade}" />
    <rect width="47" height="43" rx="12" fill="${fill}" />
    <text x="23.5" y="33" font-size="32" text-anchor="middle" fill="${text}">${label}</text>
    ${isCrossed ? '<path d="M9 34 38 10" stroke="#CF3F2B" stroke-width="4" stroke-linecap="round" />' : ""}
  </g>`;
}

async function main() {
  const browser = await launchChromium();
  const fontData = fs.readFileSync(FONT_PATH, "base64");
  for (const { name, size, margin, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      @font-face { font-family: Inter; src: url(data:font/ttf;base64,${fontData}); }
      body { margin: 0; background: ${background}; font-family: Inter; }
      svg { display: block; }
    </style>
    <svg viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">${TILES.map(drawTile).join("")}</svg>`);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

main();
