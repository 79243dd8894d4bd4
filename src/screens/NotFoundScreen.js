import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../components/shell/ErrorNotice";

/** Shown for an unknown route, and for a route whose parameters identify nothing. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ErrorNotice
      title={t("notFound.title")}
      message={t("notFound.message")}
      onGoHome={() => router.dismissTo("/")}
    />
  );
}
