import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { getWinner, isComputerPlayer } from "../../domain/games/juniperRules";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { HeroPanel } from "../HeroPanel";
import { Icon } from "../Icon";
import { Confetti } from "../score/Confetti";
import { PLAYER_TONES } from "./playerTones";

/** The result of a finished duo game. */
export function WinnerPanel({ game }) {
  const { t } = useTranslation("juniper");
  const { isWide } = useLayout();
  const winner = getWinner(game);
  const hasComputerWon = isComputerPlayer(game, winner);
  const tone = PLAYER_TONES[winner];
  const resultKey = `end.duo.${game.opponent}.player${winner}`;
  const title = t(`${resultKey}.title`);
  useAnnouncement(title);

  return (
    <HeroPanel style={styles.panel}>
      {!hasComputerWon && <Confetti />}
      <Animated.View entering={ZoomIn}>
        <Icon
          name={hasComputerWon ? "hardware-chip" : "trophy"}
          size={isWide ? 130 : 56}
          color={palettes[tone].onHero}
        />
      </Animated.View>
      <AppText
        variant="title"
        role="heading"
        size={isWide ? 44 : 26}
        color={colors.heroText}
        align="center"
      >
        {title}
      </AppText>
      <AppText color={colors.heroTextSecondary} align="center">
        {t(`${resultKey}.caption`)}
      </AppText>
      {isWide && (
        <Chip icon="link" tone={tone} label={t("end.moveCount", { count: game.used.length })} />
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
