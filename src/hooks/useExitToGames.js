import { useNavigation } from "expo-router";

/** Returns a function that closes a full-screen game and its set-up, and shows the Games root. */
export function useExitToGames() {
  const navigation = useNavigation();

  // `router.dismissTo` pops only the outer stack, and pushes a second Games root onto the set-up.
  return () =>
    navigation.popTo("(tabs)", { screen: "games", params: { screen: "index", pop: true } });
}
