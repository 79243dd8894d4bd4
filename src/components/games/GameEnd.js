import { useTranslation } from "react-i18next";

import { useGameSettingsLabel } from "../../hooks/useGameSettingsLabel";
import { RoundEnd } from "../score/RoundEnd";

/** The RoundEnd of `game`, a stored game id, played with `settings`. */
export function GameEnd({ game, settings, ...endProps }) {
  const { t } = useTranslation("games");
  const getSettingsLabel = useGameSettingsLabel();

  return (
    <RoundEnd
      tab="games"
      title={t(`${game}.title`)}
      subtitle={getSettingsLabel(game, settings)}
      {...endProps}
    />
  );
}
