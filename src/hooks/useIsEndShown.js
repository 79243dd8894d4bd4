import { useEffect, useState } from "react";

/** The final board stays this long, so that a late tap cannot hit an end screen button. */
export const END_DELAY_MS = 1000;

/** Returns true from `END_DELAY_MS` after `isOver` becomes true. */
export function useIsEndShown(isOver) {
  const [isEndShown, setIsEndShown] = useState(false);

  useEffect(() => {
    if (!isOver) return undefined;
    const timeoutId = setTimeout(() => setIsEndShown(true), END_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isOver]);

  return isEndShown;
}
