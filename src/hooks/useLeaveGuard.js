import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

/**
 * While `isActive`, intercepts every action that removes the screen (close button, Android back
 * button, iOS swipe) until the user confirms it. Pass the result to LeaveDialog as `guard`.
 */
export function useLeaveGuard(isActive) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));

  return {
    isConfirming: pendingAction !== null,
    cancelLeave: () => setPendingAction(null),
    confirmLeave: () => {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
  };
}
