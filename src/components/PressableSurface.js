import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { colors, radii } from "../helpers/theme";

const PRESS_TIMING = { duration: 70 };

/**
 * The base of every raised control: a face that covers its bottom edge while pressed, without a
 * React render. `label` is required. `style` positions the control; `faceStyle` lays out its content.
 */
export function PressableSurface({
  label,
  role = "button",
  faceColor = colors.surface,
  shadeColor = colors.border,
  borderColor = shadeColor,
  radius = radii.button,
  depth = 4,
  style,
  faceStyle,
  children,
  ...pressableProps
}) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPressIn={() => offset.set(withTiming(depth, PRESS_TIMING))}
      onPressOut={() => offset.set(withTiming(0, PRESS_TIMING))}
      style={[{ paddingBottom: depth, borderRadius: radius }, style]}
      {...pressableProps}
    >
      <View
        style={[styles.edge, { top: depth, borderRadius: radius, backgroundColor: shadeColor }]}
      />
      <Animated.View
        style={[
          styles.face,
          { borderRadius: radius, backgroundColor: faceColor, borderColor },
          faceStyle,
          offsetStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: { position: "absolute", left: 0, right: 0, bottom: 0 },
  face: { flexGrow: 1, borderWidth: 2, alignItems: "center", justifyContent: "center" },
});
