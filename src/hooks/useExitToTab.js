import { useNavigation } from "expo-router";

/** Returns a function that closes a full-screen route, and shows the root of the tab `tabName`. */
export function useExitToTab(tabName) {
  const navigation = useNavigation();

  // `router.dismissTo` pops only the outer stack, and pushes a second root onto the tab's stack.
  return () =>
    navigation.popTo("(tabs)", { screen: tabName, params: { screen: "index", pop: true } });
}
