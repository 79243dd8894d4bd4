import { useEffect, useState } from "react";

/** Returns false until `isRunning` has been true for `delayMs`, and true from then on. */
export function useHasElapsed(delayMs, isRunning = true) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, isRunning]);

  return hasElapsed;
}
