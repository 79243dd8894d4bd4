import { useTranslation } from "react-i18next";

/** Returns a function that describes the `settings` of `game`, a stored game id, in a few words. */
export function useGameSettingsLabel() {
  const { t } = useTranslation("games");

  return (game, settings) => {
    if (game === "divisibox") return t(`divisorGame:modes.${settings.mode}.label`);
    if (game === "prime") return t("prime.settings", settings);
    const mode = t(`juniper:modes.${settings.mode}`);
    return t("juniper.settings", { mode, gridSize: settings.gridSize });
  };
}
