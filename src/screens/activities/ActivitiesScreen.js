import { useTranslation } from "react-i18next";

import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";

export function ActivitiesScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("tabs.activities")} />
    </Screen>
  );
}
