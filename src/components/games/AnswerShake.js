import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { palettes, radii } from "../../helpers/theme";
import { useErrorFlash } from "../../hooks/useErrorFlash";

/** Shakes and outlines in red the HeroPanel in `children` when `lastAnswer` becomes a wrong one. */
export function AnswerShake({ lastAnswer, children }) {
  const { flashStyle, shakeStyle, startFlash } = useErrorFlash();
  const showError = useEffectEvent(startFlash);

  useEffect(() => {
    if (lastAnswer?.isCorrect === false) showError();
  }, [lastAnswer]);

  return (
    <Animated.View style={[styles.container, shakeStyle]}>
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, flashStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  outline: {
    borderRadius: radii.hero,
    borderWidth: 8,
    borderColor: palettes.red.fill,
    pointerEvents: "none",
  },
});
