import { useTranslation } from "react-i18next";

import { divideWithRemainder } from "../domain/arithmetic/divisors";
import { MAX_CHAIN_LENGTHS, isComputerPlayer, isComputerTurn } from "../domain/games/juniperRules";
import { useFormat } from "./useFormat";

/** Returns the functions that describe a Juniper Green game in the current language. */
export function useJuniperTexts() {
  const { t } = useTranslation("juniper");
  const { formatDivision } = useFormat();

  function listRules({ mode, gridSize }) {
    return [
      t("rules.opening"),
      t("rules.next"),
      t("rules.once"),
      t(`rules.goal.${mode}`, { maxLength: MAX_CHAIN_LENGTHS[gridSize] }),
    ];
  }

  function getPlayerName(game, player) {
    return isComputerPlayer(game, player)
      ? t(`opponents.${game.opponent}`)
      : t("playerName", { player });
  }

  function getPrompt(game) {
    if (game.status === "over") return t("prompt.over");
    if (isComputerTurn(game)) return t("prompt.computer");
    return game.current === null
      ? t("prompt.opening")
      : t("prompt.next", { current: game.current });
  }

  /** Returns the rule that an illegal tap broke as `title`, and the proof as `message`. */
  function explainRejection({ number, verdict, used }) {
    const title = t(`rejection.${verdict}`, { number, current: used.at(-1) });
    if (verdict === "alreadyUsed") return { title, message: t("rules.once") };
    if (verdict === "oddOpening") return { title, message: t("rules.opening") };

    const operands = [number, used.at(-1)];
    const division = divideWithRemainder(Math.max(...operands), Math.min(...operands));
    return { title, message: formatDivision(division) };
  }

  return { listRules, getPlayerName, getPrompt, explainRejection };
}
