import { useRouter } from "expo-router";

/** Returns a function that leaves the screen, for the home screen if there is no history. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
