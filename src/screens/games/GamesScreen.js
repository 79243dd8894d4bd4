import { useTranslation } from "react-i18next";

import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";

export function GamesScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("tabs.games")} />
    </Screen>
  );
}
