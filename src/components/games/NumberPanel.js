import { StyleSheet, View } from "react-native";

import { fitFontSize } from "../../helpers/fitFontSize";
import { colors, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useElementSize } from "../../hooks/useElementSize";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";

const MAX_FONT_SIZE = 220;
const FONT_TO_HEIGHT_RATIO = 0.78;
const FONT_TO_WIDTH_RATIO = 0.45;

/**
 * The number in play, as large as the free space allows, under an optional `prompt`.
 * Screen readers hear `announcement` when it changes.
 */
export function NumberPanel({ number, prompt, announcement }) {
  const { isWide } = useLayout();
  const { formatInteger } = useFormat();
  const [{ width, height }, handleLayout] = useElementSize({ width: 300, height: 80 });
  const text = formatInteger(number);
  const maxFontSize = Math.min(
    MAX_FONT_SIZE,
    height * FONT_TO_HEIGHT_RATIO,
    width * FONT_TO_WIDTH_RATIO,
  );
  useAnnouncement(announcement);

  return (
    <HeroPanel style={styles.panel}>
      <View style={styles.frame} onLayout={handleLayout}>
        <View style={styles.content}>
          {prompt && (
            <AppText
              weight="bold"
              size={isWide ? 26 : 17}
              color={colors.heroTextSecondary}
              align="center"
            >
              {prompt}
            </AppText>
          )}
          <View testID="game-number">
            <AppText
              variant="result"
              size={fitFontSize(text, width, Math.floor(maxFontSize))}
              isFixedSize
              color={colors.heroText}
              align="center"
            >
              {text}
            </AppText>
          </View>
        </View>
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: spacing.lg },
  frame: { flexGrow: 1, minHeight: 56, justifyContent: "center" },
  // Out of the flow, so that the font size does not change the frame that it is fitted to.
  content: { position: "absolute", left: 0, right: 0 },
});
