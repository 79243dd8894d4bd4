import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { getRemainingMs, isCountdownRunning } from "../../domain/games/countdown";
import { colors, palettes, radii } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { Chip } from "../Chip";

const WARNING_SECONDS = 5;

/** Returns the whole seconds left in `countdown`, rounded up, and at most `durationSeconds`. */
function useRemainingSeconds(countdown, durationSeconds) {
  const [seconds, setSeconds] = useState(durationSeconds);

  useEffect(() => {
    let timeoutId;
    function updateSeconds() {
      const remainingMs = getRemainingMs(countdown, performance.now());
      setSeconds(Math.min(durationSeconds, Math.ceil(remainingMs / 1000)));
      if (isCountdownRunning(countdown) && remainingMs > 0) {
        timeoutId = setTimeout(updateSeconds, Math.ceil(remainingMs % 1000) || 1000);
      }
    }
    updateSeconds();
    return () => clearTimeout(timeoutId);
  }, [countdown, durationSeconds]);

  return seconds;
}

function CountdownBar({ countdown, durationSeconds, tone }) {
  const durationMs = durationSeconds * 1000;
  const shownMs = useSharedValue(durationMs);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, shownMs.get() / durationMs) }],
  }));

  useEffect(() => {
    const remainingMs = getRemainingMs(countdown, performance.now());
    shownMs.set(remainingMs);
    if (!isCountdownRunning(countdown)) return;
    // Under reduced motion the default would empty the bar at once.
    const reduceMotion = ReduceMotion.Never;
    shownMs.set(withTiming(0, { duration: remainingMs, easing: Easing.linear, reduceMotion }));
  }, [countdown, shownMs]);

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        testID="countdown-bar"
        style={[styles.fill, { backgroundColor: palettes[tone].fill }, fillStyle]}
      />
    </View>
  );
}

/** A bar that empties on the UI thread, and the seconds left, which render once a second. */
export function CountdownDisplay({ countdown, durationSeconds }) {
  const { t } = useTranslation("primeGame");
  const { isWide } = useLayout();
  const seconds = useRemainingSeconds(countdown, durationSeconds);
  const tone = seconds <= WARNING_SECONDS ? "orange" : "purple";
  useAnnouncement(seconds === WARNING_SECONDS ? t("timeWarning", { seconds }) : "");

  return (
    <>
      <CountdownBar countdown={countdown} durationSeconds={durationSeconds} tone={tone} />
      <Chip
        icon="timer-outline"
        tone={tone}
        label={t("seconds", { seconds })}
        isLarge={isWide}
        style={[styles.chip, isWide && styles.wideChip]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radii.pill, transformOrigin: "left" },
  chip: { minWidth: 84, justifyContent: "center" },
  wideChip: { minWidth: 112 },
});
