import { StyleSheet, View } from "react-native";

import { fitFontSize } from "../helpers/fitFontSize";
import { colors, palettes, spacing } from "../helpers/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useElementSize } from "../hooks/useElementSize";
import { useLayout } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { HeroPanel } from "./HeroPanel";

/**
 * A HeroPanel of results, announced to screen readers.
 * `stats` is `[{ label, value, isHighlighted }]`, where `value` is formatted text.
 */
export function HeroStats({ stats, children }) {
  const { isWide } = useLayout();
  const [{ width }, handleLayout] = useElementSize({ width: 300 });
  useAnnouncement(stats.map(({ label, value }) => `${label} ${value}`).join(", "));

  return (
    <HeroPanel>
      <View style={styles.row} onLayout={handleLayout}>
        {stats.map(({ label, value, isHighlighted }) => (
          <View key={label} accessible aria-label={`${label} ${value}`} style={styles.stat}>
            <AppText variant="label" color={colors.heroTextSecondary} align="center">
              {label}
            </AppText>
            <AppText
              variant="result"
              size={fitFontSize(value, width, isWide ? 50 : 44)}
              isFixedSize
              color={isHighlighted ? palettes.yellow.onHero : colors.heroText}
            >
              {value}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  stat: { alignItems: "center" },
});
