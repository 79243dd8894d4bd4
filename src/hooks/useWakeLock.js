import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock() {
  // Releasing the lock rejects if the system refused it, or if the Android activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
