import { useRouter } from "expo-router";

/** Returns a function that closes the current stack's screens and opens the home screen. */
export function useGoHome() {
  const router = useRouter();
  return () => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/");
  };
}
