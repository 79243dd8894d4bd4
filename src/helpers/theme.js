export const colors = {
  background: "#FFF8E7",
  surface: "#FFFFFF",
  textPrimary: "#1E2A4A",
  textSecondary: "#5A6685",
  border: "#E8DFC6",
  borderStrong: "#D6CAA6",
  track: "#EFE7D0",
  heroBackground: "#17463A",
  heroShade: "#0F2F27",
  heroOutline: "#4A7065",
  heroText: "#FFF8E7",
  heroTextSecondary: "#BFD9CE",
  overlay: "rgba(30, 42, 74, 0.55)",
  transparent: "transparent",
};

function createPalette([fill, shade, tint, border, text, onHero], onFill = colors.surface) {
  return { fill, shade, tint, border, text, onHero, onFill };
}

/** Text colours: `onFill` on `fill`; `text` on `tint` or a light surface; `onHero` on a HeroPanel. */
export const palettes = {
  green: createPalette(["#15834A", "#0D5C33", "#DFF5E6", "#A8DDB9", "#0F5C2E", "#8FE3B0"]),
  blue: createPalette(["#2B6BE0", "#1B49A3", "#E1EDFF", "#B5D0FA", "#173F94", "#A9C8FF"]),
  purple: createPalette(["#7C4DEB", "#552DB5", "#EDE5FF", "#CDBBFB", "#46229F", "#CDBBFB"]),
  yellow: createPalette(
    ["#FFC736", "#D99F00", "#FFF3C4", "#F2D675", "#6B5200", "#FFC736"],
    colors.textPrimary,
  ),
  red: createPalette(["#CF3F2B", "#962A1B", "#FFE5E0", "#FFBEB3", "#8E2A1A", "#FFB0A3"]),
  teal: createPalette(["#0B7F8C", "#075761", "#D9F4F6", "#9FDDE3", "#075761", "#86E1EA"]),
  orange: createPalette(["#B95A09", "#823D03", "#FFE9D4", "#FBC797", "#7D3A02", "#FFBE85"]),
  pink: createPalette(["#C9307F", "#8F1D58", "#FFE3F1", "#F8B6D8", "#8A1A54", "#FFB1D9"]),
  olive: createPalette(["#61790F", "#425307", "#EEF5D0", "#CEDF8C", "#425307", "#CFE57F"]),
  slate: createPalette(["#4A5878", "#2C3752", "#E7EAF3", "#C3CADD", "#2C3752", "#D5DBEC"]),
  neutral: createPalette(
    [
      colors.surface,
      colors.borderStrong,
      colors.surface,
      colors.border,
      colors.textPrimary,
      colors.heroText,
    ],
    colors.textPrimary,
  ),
};

const PRIME_TONES = {
  2: "blue",
  3: "yellow",
  5: "green",
  7: "purple",
  11: "teal",
  13: "orange",
  17: "pink",
  19: "olive",
};

/** Returns the name of the palette that identifies `prime` throughout the app. */
export function getPrimeTone(prime) {
  return PRIME_TONES[prime] ?? "slate";
}

/** Palette names of the quiz choices A to D. */
export const CHOICE_TONES = ["blue", "yellow", "red", "purple"];

export const fonts = {
  medium: "Inter_500Medium",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
  black: "Inter_900Black",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { cell: 13, button: 18, card: 22, hero: 26, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 1.3;
