import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameSetup } from "../../components/games/GameSetup";
import { SetupOptions } from "../../components/score/SetupOptions";
import { DIVISOR_GAME_MODES } from "../../domain/games/divisorGame";
import { useLayout } from "../../hooks/useLayout";

export function DivisorSetupScreen() {
  const { t } = useTranslation("divisorGame");
  const { isWide } = useLayout();
  const [mode, setMode] = useState(DIVISOR_GAME_MODES[0]);
  const options = DIVISOR_GAME_MODES.map((value) => ({
    value,
    label: t(`modes.${value}.label`),
    description: t(`modes.${value}.description`),
    example: t(`modes.${value}.example`),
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
        isStacked={isWide}
        onChange={setMode}
      />
    </GameSetup>
  );
}
