import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

/** Height kept visible below the focused field, for its error message and its button. */
const CLEARANCE = 150;

/**
 * Scrolls the focused field of a ScrollView above the keyboard. Returns its `onLayout` handler.
 * iOS resizes the view before `keyboardDidShow` and Android after it, so both events are handled.
 */
export function useFocusedInputScroll(scrollViewRef, isEnabled) {
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput() {
    if (!isEnabled || !Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    // The callback is not called for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (_left, top, _width, height) => {
        const offset = top + height + CLEARANCE - viewportHeightRef.current;
        scrollView.scrollTo({ y: Math.max(0, Math.min(top, offset)) });
      },
    );
  }

  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return ({ nativeEvent }) => {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  };
}
