import { StyleSheet } from "react-native";

import { colors, palettes, spacing } from "../helpers/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface } from "./PressableSurface";

const FACE_HEIGHT = 52;
const DISABLED_PALETTE = {
  fill: colors.track,
  shade: colors.borderStrong,
  onFill: colors.textSecondary,
};

/** `tone` is a palette name. `isIconOnly` shows `icon` alone and keeps `label` for screen readers. */
export function Button({
  label,
  icon,
  tone = "neutral",
  isIconOnly = false,
  isLarge = false,
  disabled = false,
  ...surfaceProps
}) {
  const palette = disabled ? DISABLED_PALETTE : palettes[tone];

  return (
    <PressableSurface
      label={label}
      disabled={disabled}
      faceColor={palette.fill}
      shadeColor={palette.shade}
      borderColor={palette === palettes.neutral ? palette.shade : palette.fill}
      faceStyle={isIconOnly ? styles.iconFace : styles.labelFace}
      {...surfaceProps}
    >
      {!isIconOnly && (
        <AppText
          variant="button"
          size={isLarge ? 22 : undefined}
          color={palette.onFill}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {icon && <Icon name={icon} size={isIconOnly || isLarge ? 24 : 19} color={palette.onFill} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  labelFace: {
    minHeight: FACE_HEIGHT,
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
  },
  iconFace: { width: FACE_HEIGHT, minHeight: FACE_HEIGHT },
  label: { flexShrink: 1 },
});
