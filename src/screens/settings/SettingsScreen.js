import { useTranslation } from "react-i18next";
import { useToast } from "react-native-toast-notifications";
import { useDispatch, useSelector } from "react-redux";

import { AppText } from "../../components/AppText";
import { CardGrid } from "../../components/CardGrid";
import { Feedback } from "../../components/Feedback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollArea } from "../../components/ScrollArea";
import { SegmentedControl } from "../../components/SegmentedControl";
import { AboutPanel } from "../../components/settings/AboutPanel";
import { DataAction } from "../../components/settings/DataAction";
import { SettingCard } from "../../components/settings/SettingCard";
import { SwitchRow } from "../../components/SwitchRow";
import { bestScoresCleared } from "../../context/gameScoresSlice";
import { pupilReset } from "../../context/pupilSlice";
import {
  languageChanged,
  selectIsSoundEnabled,
  selectLanguage,
  soundChanged,
} from "../../context/settingsSlice";
import {
  discardUnreadableData,
  dispatchAndSave,
  selectHasUnreadableData,
} from "../../context/storageStatusSlice";
import { LANGUAGES } from "../../domain/records/settings";
import { useLayout } from "../../hooks/useLayout";
import { usePlaySound } from "../../hooks/usePlaySound";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const toast = useToast();
  const playSound = usePlaySound();
  const { isLandscape } = useLayout();
  const language = useSelector(selectLanguage);
  const isSoundEnabled = useSelector(selectIsSoundEnabled);
  const hasUnreadableData = useSelector(selectHasUnreadableData);

  function handleSoundChange(isEnabled) {
    dispatch(soundChanged(isEnabled));
    playSound("correct");
  }

  async function handleDiscard() {
    const isDiscarded = await dispatch(discardUnreadableData());
    if (!isDiscarded) toast.show(t("unreadableData.failed"), { type: "danger" });
    return isDiscarded;
  }

  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("common:tabs.settings")} subtitle={t("subtitle")} />
      <ScrollArea>
        {hasUnreadableData && (
          <Feedback kind="warning" title={t("unreadableData.title")}>
            <DataAction name="unreadableData" icon="trash" onConfirm={handleDiscard} />
          </Feedback>
        )}
        <CardGrid columnCount={isLandscape ? 2 : 1}>
          <SettingCard title={t("language.title")} icon="language" tone="blue">
            <AppText variant="secondary">{t("language.description")}</AppText>
            <SegmentedControl
              label={t("language.title")}
              options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
              value={language}
              onChange={(value) => dispatch(languageChanged(value))}
            />
          </SettingCard>
          <SettingCard title={t("sound.title")} icon="volume-high" tone="yellow">
            <AppText variant="secondary">{t("sound.description")}</AppText>
            <SwitchRow
              label={t("sound.switch")}
              value={isSoundEnabled}
              onChange={handleSoundChange}
            />
          </SettingCard>
          <SettingCard title={t("newPupil.title")} icon="people" tone="green">
            <DataAction
              name="newPupil"
              icon="person-add"
              onConfirm={() =>
                dispatch(dispatchAndSave(pupilReset(), ["activityProgress", "drillAttempts"]))
              }
            />
          </SettingCard>
          <SettingCard title={t("bestScores.title")} icon="trophy" tone="purple">
            <DataAction
              name="bestScores"
              icon="trash"
              onConfirm={() => dispatch(dispatchAndSave(bestScoresCleared(), ["gameScores"]))}
            />
          </SettingCard>
        </CardGrid>
        <AboutPanel />
      </ScrollArea>
    </Screen>
  );
}
