import { useTranslation } from "react-i18next";

/** Returns a function that describes the `settings` of `game`, a stored game id, in a few words. */
export function useSettingsLabel() {
  const { t } = useTranslation("games");

  return (game, settings) =>
    game === "divisibox"
      ? t(`divisorGame:modes.${settings.mode}.label`)
      : t(`${game}.settings`, settings);
}
