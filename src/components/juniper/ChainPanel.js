import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";
import { ChainTiles } from "./ChainTiles";

/** The chain on one line, scrolled to its latest move. */
export function ChainPanel({ game, style }) {
  const { t } = useTranslation("juniper");
  const { isWide } = useLayout();
  const scrollRef = useRef(null);
  const scrollToLastMove = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <HeroPanel style={[styles.panel, isWide ? styles.widePanel : styles.compactPanel, style]}>
      {isWide && (
        <AppText variant="label" color={colors.heroTextSecondary}>
          {t("chain.title")}
        </AppText>
      )}
      {game.used.length === 0 ? (
        <AppText variant="secondary" color={colors.heroTextSecondary} style={styles.content}>
          {t("chain.empty")}
        </AppText>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.content}
          onLayout={scrollToLastMove}
          onContentSizeChange={scrollToLastMove}
        >
          <ChainTiles game={game} tileSize={isWide ? 54 : 38} arrowColor={colors.heroText} />
        </ScrollView>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: spacing.xl, paddingVertical: 14 },
  widePanel: { minHeight: 108, paddingHorizontal: spacing.xxl },
  compactPanel: { minHeight: 76, paddingHorizontal: 20 },
  content: { flex: 1 },
});
