import { StyleSheet, View } from "react-native";

import { palettes, radii, spacing } from "../helpers/theme";
import { useElementSize } from "../hooks/useElementSize";
import { useLayout } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { PressableSurface } from "./PressableSurface";

/** Illustrations are drawn at this size, then scaled to the card. */
const ILLUSTRATION_SIZE = { width: 220, height: 160 };
const MAX_ILLUSTRATION_SCALE = 1.6;

/**
 * An illustrated link on a tab's root. `illustration` fits in 220 × 160. `children` form the
 * footer, and `statusLabel` describes them to screen readers.
 */
export function FeatureCard({
  title,
  description,
  statusLabel,
  illustration,
  tone,
  onPress,
  children,
}) {
  const { isWide } = useLayout();
  const [frameSize, handleLayout] = useElementSize(ILLUSTRATION_SIZE);
  const scale = Math.min(
    frameSize.width / ILLUSTRATION_SIZE.width,
    frameSize.height / ILLUSTRATION_SIZE.height,
    MAX_ILLUSTRATION_SCALE,
  );

  return (
    <PressableSurface
      label={title}
      accessibilityHint={[description, statusLabel].filter(Boolean).join(" ")}
      radius={radii.card}
      style={styles.card}
      faceStyle={[styles.face, !isWide && styles.compactFace]}
      onPress={onPress}
    >
      <View
        aria-hidden
        onLayout={handleLayout}
        style={[
          styles.frame,
          isWide ? styles.wideFrame : styles.compactFrame,
          { backgroundColor: palettes[tone].tint },
        ]}
      >
        <View style={[styles.illustration, { transform: [{ scale }] }]}>{illustration}</View>
      </View>
      <View style={[styles.texts, isWide ? styles.wideTexts : styles.compactTexts]}>
        <AppText variant="heading" size={isWide ? 20 : 19}>
          {title}
        </AppText>
        <AppText variant="secondary">{description}</AppText>
        {children && <View style={styles.footer}>{children}</View>}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  face: { alignItems: "stretch", padding: spacing.md, gap: spacing.md },
  compactFace: { flexDirection: "row" },
  frame: { alignItems: "center", justifyContent: "center", borderRadius: 14, overflow: "hidden" },
  wideFrame: { flexGrow: 1, minHeight: 130 },
  compactFrame: { width: 116, minHeight: 100 },
  illustration: {
    ...ILLUSTRATION_SIZE,
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { gap: spacing.xs },
  wideTexts: { paddingHorizontal: 6, paddingBottom: spacing.xs },
  compactTexts: { flex: 1, justifyContent: "center" },
  footer: { marginTop: "auto", paddingTop: spacing.sm, gap: 6 },
});
