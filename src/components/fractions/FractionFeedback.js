import { StyleSheet } from "react-native";

import { useFractionFeedback } from "../../hooks/useFractionFeedback";
import { useLayout } from "../../hooks/useLayout";
import { Feedback } from "../Feedback";

/**
 * Explains `feedback`, or shows the optional `hint` while it is `null`. Both have the same minimum
 * height, so that tiles and keys do not move between two taps.
 */
export function FractionFeedback({ feedback, hint }) {
  const { isWide, isLandscape } = useLayout();
  const describeFeedback = useFractionFeedback();
  if (!feedback && !hint) return null;

  const content = feedback ? describeFeedback(feedback) : { kind: "info", message: hint };

  return (
    <Feedback {...content} style={isWide || isLandscape ? styles.twoLines : styles.threeLines} />
  );
}

const styles = StyleSheet.create({
  twoLines: { minHeight: 82, alignItems: "center" },
  threeLines: { minHeight: 106, alignItems: "center" },
});
