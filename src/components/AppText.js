import { Text } from "react-native";

import { MAX_FONT_SCALE, colors, fonts } from "../helpers/theme";

// `tracking` and `leading` are the letter spacing and the line height, as fractions of the size.
const VARIANTS = {
  result: { size: 48, weight: "black", tracking: -0.005, leading: 1.22 },
  title: { size: 30, weight: "black", tracking: -0.015, leading: 1.22 },
  heading: { size: 21, weight: "extraBold", tracking: -0.01, leading: 1.25 },
  number: { size: 21, weight: "extraBold", tracking: -0.01, leading: 1.25, isTabular: true },
  body: { size: 17, weight: "medium", tracking: -0.01, leading: 1.4 },
  secondary: { size: 15, weight: "medium", tracking: -0.01, leading: 1.4, isSecondary: true },
  button: { size: 15, weight: "black", tracking: 0.02, leading: 1.25, isUppercase: true },
  label: {
    size: 12,
    weight: "extraBold",
    tracking: 0.07,
    leading: 1.35,
    isUppercase: true,
    isSecondary: true,
  },
};

/**
 * All text of the app. `size`, `weight` and `color` override those of `variant`.
 * `isFixedSize` ignores the system font scale; use it only when `size` is fitted to a container.
 */
export function AppText({
  variant = "body",
  size,
  weight,
  color,
  align,
  isFixedSize = false,
  style,
  ...textProps
}) {
  const defaults = VARIANTS[variant];
  const fontSize = size ?? defaults.size;
  const variantStyle = {
    fontSize,
    fontFamily: fonts[weight ?? defaults.weight],
    lineHeight: Math.ceil(fontSize * defaults.leading),
    letterSpacing: fontSize * defaults.tracking,
    color: color ?? (defaults.isSecondary ? colors.textSecondary : colors.textPrimary),
    textAlign: align,
    textTransform: defaults.isUppercase ? "uppercase" : undefined,
    fontVariant: defaults.isTabular ? ["tabular-nums"] : undefined,
  };

  return (
    <Text
      maxFontSizeMultiplier={isFixedSize ? 1 : MAX_FONT_SCALE}
      testID={isFixedSize ? "fixed-size-text" : undefined}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
}
