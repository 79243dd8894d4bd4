import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { palettes, radii } from "../../helpers/theme";
import { useErrorFlash } from "../../hooks/useErrorFlash";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";

const MIN_FONT_SIZE_WITH_MOVE_NUMBER = 20;
/** Keeps "100" on one line in a ten-column grid 360 points wide. */
const THREE_DIGIT_FONT_RATIO = 0.85;

/** Flashes once on mount. Only the rejected cell has one, which keeps the other cells cheap. */
function RejectionFlash({ radius, iconSize }) {
  const { flashStyle, shakeStyle, startFlash } = useErrorFlash();
  useEffect(() => startFlash(), [startFlash]);

  return (
    <Animated.View
      testID="rejection-flash"
      style={[styles.flash, { borderRadius: radius }, flashStyle, shakeStyle]}
    >
      <Icon name="close" size={iconSize} color={palettes.red.onFill} />
    </Animated.View>
  );
}

/** `moveNumber` is the 1-based position of `number` in the chain, and 0 if it is unused. */
export const JuniperCell = memo(function JuniperCell({
  number,
  moveNumber,
  tone,
  isCurrent,
  rejectionId,
  fontSize,
  onPress,
}) {
  const { t } = useTranslation("juniper");
  const palette = palettes[tone];
  const isUsed = moveNumber > 0;
  const isLarge = fontSize >= MIN_FONT_SIZE_WITH_MOVE_NUMBER;
  const radius = isLarge ? radii.cell : 9;
  const textColor = isCurrent ? palette.onFill : palette.text;

  return (
    <PressableSurface
      label={isUsed ? t("usedCell", { number, moveNumber }) : String(number)}
      faceColor={isCurrent ? palette.fill : palette.tint}
      shadeColor={isCurrent ? palette.shade : palette.border}
      radius={radius}
      depth={isLarge ? 3 : 2}
      style={styles.cell}
      onPress={() => onPress(number)}
    >
      {isUsed && isLarge && (
        <AppText
          variant="number"
          size={Math.max(11, fontSize * 0.4)}
          isFixedSize
          color={textColor}
          style={styles.moveNumber}
        >
          {moveNumber}
        </AppText>
      )}
      <AppText
        variant="number"
        size={number >= 100 && !isLarge ? fontSize * THREE_DIGIT_FONT_RATIO : fontSize}
        isFixedSize
        color={textColor}
        style={isUsed && !isLarge && !isCurrent && styles.struckNumber}
      >
        {number}
      </AppText>
      {rejectionId !== null && (
        <RejectionFlash key={rejectionId} radius={radius} iconSize={fontSize * 1.2} />
      )}
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1 },
  moveNumber: { position: "absolute", top: 3, left: 6 },
  struckNumber: { textDecorationLine: "line-through" },
  flash: {
    position: "absolute",
    inset: -2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palettes.red.fill,
    pointerEvents: "none",
  },
});
