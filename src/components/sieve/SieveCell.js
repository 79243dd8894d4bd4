import { memo, useEffect, useEffectEvent, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { COLUMN_COUNT } from "../../domain/sieve/gridGeometry";
import { useErrorFlash } from "../../hooks/useErrorFlash";
import { SieveCellFace } from "./SieveCellFace";

const PRIME_ANIMATION = ZoomIn.duration(260);

/** Flashes once on mount, so that only wrongly tapped cells hold an animation. */
function ErrorFlash({ children }) {
  const { flashStyle, shakeStyle, startFlash } = useErrorFlash();
  const handleMount = useEffectEvent(startFlash);
  useEffect(() => handleMount(), []);

  return (
    <Animated.View
      aria-hidden
      testID="error-flash"
      style={[StyleSheet.absoluteFill, styles.flash, flashStyle, shakeStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** `statusLabels` maps each status to its text for screen readers. */
export const SieveCell = memo(function SieveCell({
  cell,
  fontSize,
  isCompact,
  statusLabels,
  onPress,
}) {
  const { number, status, prime, errorCount } = cell;
  // A cell that scrolls back into view must not flash for an earlier tap.
  const [initialErrorCount] = useState(errorCount);
  const faceProps = { number, fontSize, isCompact };
  // SieveHighlights draws the outline of a highlighted cell.
  const isMarked = status === "crossed" || status === "prime";
  const face = (
    <SieveCellFace
      {...faceProps}
      status={isMarked ? status : "unmarked"}
      prime={isMarked ? prime : null}
    />
  );

  return (
    <Pressable
      role="button"
      aria-label={String(number)}
      aria-valuetext={statusLabels[status]}
      onPress={() => onPress(number)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressedCell]}
    >
      {status === "prime" ? (
        <Animated.View entering={PRIME_ANIMATION} style={styles.prime}>
          {face}
        </Animated.View>
      ) : (
        face
      )}
      {errorCount > initialErrorCount && (
        <ErrorFlash key={errorCount}>
          <SieveCellFace {...faceProps} status="error" />
        </ErrorFlash>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { width: `${100 / COLUMN_COUNT}%` },
  pressedCell: { opacity: 0.6 },
  prime: { flex: 1 },
  flash: { pointerEvents: "none" },
});
