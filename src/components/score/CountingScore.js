import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { colors } from "../../helpers/theme";
import { AppText } from "../AppText";

const TICK_INTERVAL_MS = 60;
const MAX_TICK_COUNT = 12;

/** Counts up to `score`, followed by `suffix`. The accessible name is the final value. */
export function CountingScore({ score, suffix, size }) {
  const [shownScore, setShownScore] = useState(useReducedMotion() ? score : 0);
  const isCounting = shownScore < score;

  useEffect(() => {
    if (!isCounting) return undefined;
    const increment = Math.ceil(score / MAX_TICK_COUNT);
    const intervalId = setInterval(
      () => setShownScore((previous) => Math.min(previous + increment, score)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isCounting, score]);

  return (
    <AppText
      variant="number"
      weight="black"
      size={size}
      isFixedSize
      color={colors.heroText}
      aria-label={`${score}${suffix}`}
    >
      {`${shownScore}${suffix}`}
    </AppText>
  );
}
