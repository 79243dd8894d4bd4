import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { CHOICE_TONES, palettes } from "../../helpers/theme";

const PARTICLE_COUNT = 24;
const BURST_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

function Particle({ index, progress }) {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 110 + (index % 3) * 55;
  const backgroundColor = palettes[CHOICE_TONES[index % CHOICE_TONES.length]].onHero;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 6,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + progress.get() * 6}rad` },
    ],
  }));

  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

/** One burst from the centre of the parent. Under reduced motion it ends at once. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, BURST_TIMING));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  particle: { position: "absolute", width: 9, height: 15, borderRadius: 3 },
});
