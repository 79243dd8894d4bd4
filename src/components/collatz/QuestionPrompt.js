import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";
import { HighlightedText } from "../HighlightedText";
import { TermChain } from "./TermChain";

/** `chains` are those of `getQuestionFigure`. */
export function QuestionPrompt({ question: { id, values }, chains }) {
  const { t } = useTranslation("collatz");
  const { isWide } = useLayout();
  const text = t(`questions.${id}.prompt`, values);
  useAnnouncement(text.replaceAll("*", ""));

  return (
    <HeroPanel style={!isWide && styles.compactPanel}>
      <HighlightedText
        text={text}
        variant="title"
        role="heading"
        size={isWide ? 28 : 19}
        color={colors.heroText}
      />
      <AppText size={isWide ? 17 : 15} color={colors.heroTextSecondary}>
        {t(`questions.${id}.help`, values)}
      </AppText>
      {chains.length > 0 && (
        <View style={styles.chains}>
          {chains.map((terms) => (
            <TermChain
              key={terms[0]}
              terms={terms}
              size={isWide ? 48 : 32}
              arrowColor={colors.heroTextSecondary}
            />
          ))}
        </View>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  compactPanel: { padding: 20, gap: 6 },
  chains: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xxl, rowGap: spacing.sm },
});
