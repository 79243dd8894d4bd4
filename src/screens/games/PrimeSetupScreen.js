import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameSetup } from "../../components/games/GameSetup";
import { SetupOptions } from "../../components/score/SetupOptions";
import {
  DURATIONS_IN_SECONDS,
  MAX_NUMBERS,
  getPrimeSettingsKey,
} from "../../domain/games/primeGame";
import { useFormat } from "../../hooks/useFormat";

const DURATION_ICONS = { 30: "flash", 60: "stopwatch", 120: "hourglass" };
const MAX_NUMBER_ICONS = { 100: "walk", 1000: "bicycle", 10000: "rocket" };

export function PrimeSetupScreen() {
  const { t } = useTranslation("primeGame");
  const { formatInteger } = useFormat();
  const [durationSeconds, setDurationSeconds] = useState(DURATIONS_IN_SECONDS[0]);
  const [maxNumber, setMaxNumber] = useState(MAX_NUMBERS[0]);
  const settings = { durationSeconds, maxNumber };

  return (
    <GameSetup
      game="prime"
      settings={settings}
      settingsKey={getPrimeSettingsKey(settings)}
      rules={[t("rules.definition"), t("rules.speed"), t("rules.scoring")]}
      playPath="/play/prime"
    >
      <SetupOptions
        label={t("duration")}
        options={DURATIONS_IN_SECONDS.map((value) => ({
          value,
          label: t("seconds", { seconds: value }),
          icon: DURATION_ICONS[value],
        }))}
        value={durationSeconds}
        tone="purple"
        onChange={setDurationSeconds}
      />
      <SetupOptions
        label={t("maxNumber")}
        options={MAX_NUMBERS.map((value) => ({
          value,
          label: formatInteger(value),
          icon: MAX_NUMBER_ICONS[value],
        }))}
        value={maxNumber}
        tone="purple"
        onChange={setMaxNumber}
      />
    </GameSetup>
  );
}
