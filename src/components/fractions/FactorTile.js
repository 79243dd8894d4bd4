import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, palettes } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { AppText } from "../AppText";
import { PressableSurface } from "../PressableSurface";
import { getFactorTone } from "./getFactorTone";

/**
 * The factor at `index` of `term`, in its prime's colour, struck out if `isCancelled`.
 * It is a button if `onPress` is given.
 */
export const FactorTile = memo(function FactorTile({
  term,
  index,
  base,
  exponent,
  isCancelled = false,
  isSelected,
  size,
  onPress,
}) {
  const { t } = useTranslation("fractions");
  const { formatPower } = useFormat();
  const palette = palettes[getFactorTone(base)];
  const text = formatPower(base, exponent);
  const faceColor = isCancelled ? palette.tint : palette.fill;
  const shadeColor = isCancelled ? palette.border : palette.shade;
  const radius = size * 0.27;
  const depth = Math.ceil(size / 20);
  const faceStyle = { minWidth: size, minHeight: size, paddingHorizontal: size * 0.06 };

  const content = (
    <>
      <AppText
        variant="number"
        weight="black"
        size={size * 0.5}
        isFixedSize
        color={isCancelled ? palette.text : palette.onFill}
      >
        {text}
      </AppText>
      {isCancelled && (
        <View
          style={[
            styles.strike,
            { width: size * 0.95, height: depth, backgroundColor: palette.text },
          ]}
        />
      )}
    </>
  );

  if (!onPress) {
    const edgeStyle = { borderRadius: radius, borderBottomWidth: depth, borderColor: shadeColor };
    return (
      <View
        accessible
        aria-label={isCancelled ? t("factor.cancelled", { text }) : text}
        style={[styles.tile, faceStyle, edgeStyle, { backgroundColor: faceColor }]}
      >
        {content}
      </View>
    );
  }

  return (
    <PressableSurface
      label={t(`factor.${term}`, { text, position: index + 1 })}
      aria-selected={isSelected}
      accessibilityHint={isCancelled ? t("factor.cancelled", { text }) : undefined}
      disabled={isCancelled}
      faceColor={faceColor}
      shadeColor={shadeColor}
      borderColor={faceColor}
      radius={radius}
      depth={depth}
      style={isSelected && styles.selected}
      faceStyle={faceStyle}
      onPress={() => onPress(term, index)}
    >
      {content}
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  strike: {
    position: "absolute",
    borderRadius: 2,
    opacity: 0.75,
    transform: [{ rotate: "-38deg" }],
  },
  selected: {
    outlineStyle: "solid",
    outlineWidth: 3,
    outlineOffset: 2,
    outlineColor: colors.heroText,
  },
});
