import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { GridPreview } from "../../components/juniper/GridPreview";
import { JuniperIllustration } from "../../components/juniper/JuniperIllustration";
import { SetupLayout } from "../../components/score/SetupLayout";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { selectJuniperBestScore, startJuniperGame } from "../../context/juniperGameSlice";
import { GRID_SIZES, MODES, OPPONENTS } from "../../domain/games/juniperRules";
import { colors } from "../../helpers/theme";
import { useJuniperTexts } from "../../hooks/useJuniperTexts";
import { useLayout } from "../../hooks/useLayout";

const DEFAULT_SETTINGS = { mode: "solo", gridSize: 40, opponent: "human" };

export function JuniperSetupScreen() {
  const { t } = useTranslation("juniper");
  const { isWide } = useLayout();
  const { listRules } = useJuniperTexts();
  const router = useRouter();
  const dispatch = useDispatch();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const bestScore = useSelector((state) => selectJuniperBestScore(state, settings));
  const isDuo = settings.mode === "duo";

  function handleStart() {
    dispatch(startJuniperGame(settings));
    router.navigate("/play/juniper");
  }

  function renderChoice(name, values, getLabel) {
    return (
      <SegmentedControl
        label={t(`setup.${name}`)}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        value={settings[name]}
        onChange={(value) => setSettings({ ...settings, [name]: value })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <SetupLayout
        tone="purple"
        illustration={<JuniperIllustration scale={1.3} arrowColor={colors.heroText} />}
        rules={listRules(settings)}
        bestScore={isDuo ? undefined : bestScore}
        onStart={handleStart}
      >
        <Card title={t("setup.mode")}>
          {renderChoice("mode", MODES, (mode) => t(`modes.${mode}`))}
        </Card>
        {isDuo && (
          <Card title={t("setup.opponent")}>
            {renderChoice("opponent", OPPONENTS, (opponent) => t(`opponents.${opponent}`))}
            <AppText variant="secondary">{t(`setup.opponentHelp.${settings.opponent}`)}</AppText>
          </Card>
        )}
        <Card title={t("setup.gridSize")} style={isWide && styles.growingCard}>
          {renderChoice("gridSize", GRID_SIZES, String)}
          {isWide && <GridPreview gridSize={settings.gridSize} />}
        </Card>
      </SetupLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ growingCard: { flexGrow: 1 } });
