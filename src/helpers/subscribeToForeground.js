import { AppState, Platform } from "react-native";

/**
 * Calls `listener(isInForeground)` at once and on each change. Returns a function that unsubscribes.
 *
 * The app switcher and the notification shade count as leaving the foreground. iOS reports them as
 * the state "inactive". Android stays "active" and emits "blur", an event that iOS rejects.
 */
export function subscribeToForeground(listener) {
  let hasFocus = true;

  function notifyListener() {
    listener(hasFocus && AppState.currentState === "active");
  }

  function handleFocusChange(isFocused) {
    hasFocus = isFocused;
    notifyListener();
  }

  const subscriptions = [AppState.addEventListener("change", notifyListener)];
  if (Platform.OS === "android") {
    subscriptions.push(
      AppState.addEventListener("blur", () => handleFocusChange(false)),
      AppState.addEventListener("focus", () => handleFocusChange(true)),
    );
  }
  notifyListener();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
