import LottieView from "lottie-react-native";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import correctAnimation from "../../../assets/animations/correct.json";
import incorrectAnimation from "../../../assets/animations/incorrect.json";

/** A decorative badge that plays once in the top right corner of its parent. */
export function VerdictAnimation({ isCorrect, size }) {
  if (useReducedMotion()) return null;

  return (
    <View aria-hidden style={[styles.corner, { width: size, height: size }]}>
      <LottieView
        testID={isCorrect ? "correct-animation" : "incorrect-animation"}
        source={isCorrect ? correctAnimation : incorrectAnimation}
        autoPlay
        loop={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
