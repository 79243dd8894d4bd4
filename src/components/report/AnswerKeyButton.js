import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";

/** Opens the final screen of a finished quiz, which shows its answer key. */
export function AnswerKeyButton({ sessionId }) {
  const { t } = useTranslation("quiz");
  const router = useRouter();

  return (
    <Button
      label={t("answerKey.title")}
      icon="key-outline"
      onPress={() => router.navigate(`/run/${sessionId}`)}
    />
  );
}
