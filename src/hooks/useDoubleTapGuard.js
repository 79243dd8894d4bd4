import { useEffect, useRef } from "react";

export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns `onPress`, ignored just after the component mounts. It is for a button that appears where
 * another was tapped, and would otherwise receive the second tap of a double tap.
 */
export function useDoubleTapGuard(onPress) {
  const mountTimeRef = useRef(0);

  useEffect(() => {
    mountTimeRef.current = performance.now();
  }, []);

  return () => {
    if (performance.now() - mountTimeRef.current >= DOUBLE_TAP_TIMEOUT_MS) onPress();
  };
}
