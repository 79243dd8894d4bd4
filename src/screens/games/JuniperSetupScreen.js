import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { JuniperIllustration } from "../../components/juniper/JuniperIllustration";
import { SetupLayout } from "../../components/score/SetupLayout";
import { SetupOptions } from "../../components/score/SetupOptions";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { gameStarted, selectJuniperBestScore } from "../../context/juniperGameSlice";
import { GRID_SIZES, MAX_CHAIN_LENGTHS, MODES, OPPONENTS } from "../../domain/games/juniperRules";
import { colors } from "../../helpers/theme";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";

const DEFAULT_SETTINGS = { mode: "solo", gridSize: 40, opponent: "human" };
const MODE_ICONS = { solo: "person", duo: "people" };

export function JuniperSetupScreen() {
  const { t } = useTranslation("juniper");
  const { listRules } = useJuniperTexts();
  const router = useRouter();
  const dispatch = useDispatch();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const bestScore = useSelector((state) => selectJuniperBestScore(state, settings));
  const isDuo = settings.mode === "duo";

  function handleStart() {
    dispatch(gameStarted(settings));
    router.navigate("/play/juniper");
  }

  function renderOptions(name, values, describeValue) {
    return (
      <SetupOptions
        label={t(`setup.${name}`)}
        options={values.map((value) => ({ value, ...describeValue(value) }))}
        value={settings[name]}
        tone="purple"
        onChange={(value) => setSettings({ ...settings, [name]: value })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("games:juniper.title")} />
      <SetupLayout
        tone="purple"
        illustration={<JuniperIllustration arrowColor={colors.heroText} />}
        rules={listRules(settings)}
        bestScore={isDuo ? undefined : bestScore}
        onStart={handleStart}
      >
        {renderOptions("mode", MODES, (mode) => ({
          label: t(`modes.${mode}`),
          description: t(`setup.modeHelp.${mode}`),
          icon: MODE_ICONS[mode],
        }))}
        {isDuo &&
          renderOptions("opponent", OPPONENTS, (opponent) => ({
            label: t(`opponents.${opponent}`),
            description: t(`setup.opponentHelp.${opponent}`),
          }))}
        {renderOptions("gridSize", GRID_SIZES, (gridSize) => ({
          label: String(gridSize),
          description: isDuo
            ? undefined
            : t("setup.maxLength", { maxLength: MAX_CHAIN_LENGTHS[gridSize] }),
        }))}
      </SetupLayout>
    </Screen>
  );
}
