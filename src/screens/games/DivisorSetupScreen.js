import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameSetup } from "../../components/games/GameSetup";
import { SetupOptions } from "../../components/score/SetupOptions";
import { DIVISOR_GAME_MODES } from "../../domain/games/divisorGame";

const MODE_ICONS = { tables: "grid", rules: "search" };

export function DivisorSetupScreen() {
  const { t } = useTranslation("divisorGame");
  const [mode, setMode] = useState(DIVISOR_GAME_MODES[0]);
  const options = DIVISOR_GAME_MODES.map((value) => ({
    value,
    label: t(`modes.${value}.label`),
    description: t(`modes.${value}.description`),
    icon: MODE_ICONS[value],
  }));

  return (
    <GameSetup
      game="divisibox"
      settings={{ mode }}
      settingsKey={mode}
      rules={[t(`modes.${mode}.rule`), t("rules.exactSet"), t("rules.round")]}
      playPath="/play/divisors"
    >
      <SetupOptions
        label={t("mode")}
        options={options}
        value={mode}
        tone="purple"
        onChange={setMode}
      />
    </GameSetup>
  );
}
