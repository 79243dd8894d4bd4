import { useTranslation } from "react-i18next";

import { Chip } from "../Chip";
import { TOPIC_STYLES } from "./topicStyles";

/** The short name of `topic`, followed by `questionCount` if it is given. */
export function TopicChip({ topic, questionCount }) {
  const { t } = useTranslation("quiz");
  const name = t(`topics.${topic}.shortName`);
  const label = questionCount === undefined ? name : `${name} · ${questionCount}`;
  return <Chip label={label} tone={TOPIC_STYLES[topic].tone} />;
}
