import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const FLASH_DURATION_MS = 300;
const SHAKE_DISTANCE = 5;
const SHAKE_CYCLE_COUNT = 3;

/**
 * Animates a wrong tap on the UI thread. Apply `shakeStyle` to the element and `flashStyle` to a
 * red overlay. Reduced motion keeps the flash and drops the shake.
 */
export function useErrorFlash() {
  const progress = useSharedValue(1);
  const shakeDistance = useReducedMotion() ? 0 : SHAKE_DISTANCE;

  const flashStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() ** 4 }));
  const shakeStyle = useAnimatedStyle(() => {
    const phase = progress.get() * SHAKE_CYCLE_COUNT * 2 * Math.PI;
    return { transform: [{ translateX: Math.sin(phase) * shakeDistance }] };
  });

  function startFlash() {
    const reduceMotion = ReduceMotion.Never;
    progress.set(
      withSequence(
        reduceMotion,
        withTiming(0, { duration: 0, reduceMotion }),
        withTiming(1, { duration: FLASH_DURATION_MS, reduceMotion }),
      ),
    );
  }

  return { flashStyle, shakeStyle, startFlash };
}
