import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";

/** Opens the projected correction, at `questionIndex` if given. */
export function ProjectButton({ sessionId, questionIndex, style }) {
  const { t } = useTranslation("report");
  const router = useRouter();
  const isWholeQuiz = questionIndex === undefined;
  const query = isWholeQuiz ? "" : `?question=${questionIndex + 1}`;

  return (
    <Button
      label={t(isWholeQuiz ? "actions.project" : "actions.projectQuestion")}
      icon="easel-outline"
      style={style}
      onPress={() => router.navigate(`/correction/${sessionId}${query}`)}
    />
  );
}
