import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getCurrentNumber } from "../../domain/games/primeGame";
import { colors, palettes, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { usePrimalityText } from "../../hooks/usePrimalityText";
import { AppText } from "../AppText";
import { NumberPanel } from "../games/NumberPanel";
import { HeroPanel } from "../HeroPanel";
import { Icon } from "../Icon";

const NOTICE_ICONS = { starting: "flag", paused: "pause-circle", over: "alarm" };

function Notice({ name }) {
  const { t } = useTranslation("primeGame");
  const { isWide } = useLayout();
  const text = t(`notices.${name}`);
  useAnnouncement(text);

  return (
    <HeroPanel style={styles.notice}>
      <Icon name={NOTICE_ICONS[name]} size={isWide ? 96 : 56} color={palettes.yellow.onHero} />
      <AppText variant="title" size={isWide ? 52 : 30} color={colors.heroText} align="center">
        {text}
      </AppText>
    </HeroPanel>
  );
}

/** The current number of `game`. It is not rendered before the start, during a pause or at the end. */
export function PrimeQuestion({ game, isPaused }) {
  const { t } = useTranslation("primeGame");
  const getPrimalityText = usePrimalityText();

  if (game.status === "over") return <Notice name="over" />;
  if (isPaused) return <Notice name="paused" />;
  if (game.status === "starting") return <Notice name="starting" />;

  // One announcement holds the result and the next number, because iOS interrupts the previous one.
  const number = getCurrentNumber(game);
  const announcement =
    game.status === "blocked"
      ? t("announcements.incorrect", { reason: getPrimalityText(number) })
      : t(game.answers.at(-1)?.isCorrect ? "announcements.correct" : "announcements.next", {
          number,
        });
  return <NumberPanel number={number} announcement={announcement} />;
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.lg,
  },
});
