import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

import { colors } from "../../helpers/theme";
import { renderWithErrorBoundary } from "./ScreenErrorBoundary";

export function StackNavigator({ screenLayout = renderWithErrorBoundary }) {
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: useReducedMotion() ? "none" : "default",
    // From iOS 26 the back gesture starts anywhere by default, which conflicts with dragging on grids.
    fullScreenGestureEnabled: false,
  };
  return <Stack screenOptions={screenOptions} screenLayout={screenLayout} />;
}
