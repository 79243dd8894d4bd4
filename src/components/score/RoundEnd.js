import { useTranslation } from "react-i18next";

import { useExitToTab } from "../../hooks/useExitToTab";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { EndLayout } from "./EndLayout";

const TABS = {
  activities: { routeName: "(activities)", tone: "green", exitKey: "fractions:drill.exit" },
  games: { routeName: "games", tone: "purple", exitKey: "games:backToGames" },
};

/** The full-screen end of a round that was started from `tab`, with `children` as its details. */
export function RoundEnd({ tab, title, subtitle, summary, onPlayAgain, children }) {
  const { t } = useTranslation();
  const { routeName, tone, exitKey } = TABS[tab];
  const exitToTab = useExitToTab(routeName);

  return (
    <Screen isFullScreen>
      <ScreenHeader navigation="close" title={title} subtitle={subtitle} />
      <EndLayout
        summary={summary}
        details={children}
        tone={tone}
        exitLabel={t(exitKey)}
        onExit={exitToTab}
        onPlayAgain={onPlayAgain}
      />
    </Screen>
  );
}
