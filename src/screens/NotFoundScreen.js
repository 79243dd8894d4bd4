import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../components/shell/ErrorNotice";
import { useGoHome } from "../hooks/useGoHome";

/** Shown for an unknown route, and for a route whose parameters identify nothing. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  const goHome = useGoHome();

  return (
    <ErrorNotice title={t("notFound.title")} message={t("notFound.message")} onGoHome={goHome} />
  );
}
