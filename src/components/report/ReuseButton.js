import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";

export function ReuseButton({ sessionId }) {
  const { t } = useTranslation("report");
  const router = useRouter();

  return (
    <Button
      label={t("actions.reuse")}
      icon="copy-outline"
      onPress={() => router.navigate(`/quiz/new?source=${sessionId}`)}
    />
  );
}
