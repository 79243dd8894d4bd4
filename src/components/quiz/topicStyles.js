/** The palette name and the icon that identify each quiz topic. */
export const TOPIC_STYLES = {
  vocabulary: { tone: "blue", icon: "chatbubble-ellipses" },
  divisors: { tone: "orange", icon: "grid" },
  rules: { tone: "purple", icon: "funnel" },
};
