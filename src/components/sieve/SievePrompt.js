import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  findSuggestedPrime,
  isSieveStarted,
  listNumbersWithStatus,
} from "../../domain/sieve/sieve";
import { colors, getPrimeTone, palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";
import { HighlightedText } from "../HighlightedText";

function getPromptName(sieve) {
  if (sieve.activePrime !== null) return "cross";
  return isSieveStarted(sieve) ? "select" : "goal";
}

/** The goal, then the next move. `isScrollable` selects the instruction for dragging. */
export function SievePrompt({ sieve, isScrollable, style }) {
  const { t } = useTranslation("sieve");
  const { isWide } = useLayout();
  const name = getPromptName(sieve);
  const prime = sieve.activePrime ?? findSuggestedPrime(sieve);
  const values = { prime, maxNumber: sieve.maxNumber };
  const message =
    name === "cross"
      ? t("prompt.cross.message", {
          instruction: t(`prompt.cross.${isScrollable ? "holdAndDrag" : "drag"}`),
          remainingCount: listNumbersWithStatus(sieve, "highlighted").length,
        })
      : t(`prompt.${name}.message`, values);

  return (
    <HeroPanel style={[isWide ? styles.widePanel : styles.compactPanel, style]}>
      {isWide && (
        <AppText variant="label" color={colors.heroTextSecondary}>
          {t(name === "goal" ? "prompt.goalLabel" : "prompt.turnLabel")}
        </AppText>
      )}
      <HighlightedText
        text={t(`prompt.${name}.title`, values)}
        variant="title"
        role="heading"
        size={isWide ? 27 : 19}
        color={colors.heroText}
        highlightColor={name === "cross" ? palettes[getPrimeTone(prime)].onHero : undefined}
      />
      <AppText size={isWide ? 16 : 15} color={colors.heroTextSecondary}>
        {message}
      </AppText>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  widePanel: { flexGrow: 1, gap: spacing.sm, justifyContent: "center" },
  compactPanel: { gap: 2, paddingVertical: spacing.lg, paddingHorizontal: 20 },
});
