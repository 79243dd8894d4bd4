import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { createEntryAnimation } from "../../../helpers/motion";
import { colors, palettes, radii, spacing } from "../../../helpers/theme";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useElementSize } from "../../../hooks/useElementSize";
import { useLayout } from "../../../hooks/useLayout";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { HeroPanel } from "../../HeroPanel";
import { Icon } from "../../Icon";
import { fitTextSize } from "../textMetrics";
import { Equality } from "./Equality";
import { removeHighlights } from "./lineFormat";
import { StepDiagram } from "./StepDiagram";
import { StepLine } from "./StepLine";

// Equalities shrink from `max` to `min` to fit on one row; notes are set at `min`.
const WIDE_FONT_SIZES = { min: 36, max: 48 };
const COMPACT_FONT_SIZES = { min: 18, max: 25 };
const LINE_INSET = 4 * spacing.md + 4;
const CONCLUSION_INSET = 2 * (spacing.md + spacing.xl) + 4;

function Instruction({ fontSizes }) {
  const { t } = useTranslation("steps");

  return (
    <View style={styles.instruction}>
      <Icon name="easel" size={fontSizes.max * 3} color={palettes.blue.fill} />
      <AppText variant="heading" size={fontSizes.max} align="center">
        {t("projector.hiddenResult")}
      </AppText>
      <AppText variant="secondary" size={fontSizes.min} align="center">
        {t("projector.instruction")}
      </AppText>
    </View>
  );
}

const BoardLine = memo(function BoardLine({ line, isLatest, size, noteSize }) {
  const spokenText = [line.equality, line.note].filter(Boolean).join(". ");
  useAnnouncement(isLatest && removeHighlights(spokenText));

  return (
    <Animated.View
      entering={createEntryAnimation(0)}
      style={[styles.line, isLatest && styles.latestLine]}
    >
      <StepLine {...line} size={size} noteSize={noteSize} />
    </Animated.View>
  );
});

function Conclusion({ expressions, sentence, width, fontSizes }) {
  useAnnouncement([...expressions, sentence].filter(Boolean).join(". "));
  const size = fitTextSize(expressions, width, fontSizes);
  const textProps = { align: "center", isFixedSize: true };

  return (
    <HeroPanel testID="conclusion" style={styles.conclusion}>
      {expressions.map((text) => (
        <Equality
          key={text}
          {...textProps}
          text={text}
          size={size}
          color={palettes.yellow.onHero}
        />
      ))}
      {sentence && (
        <AppText
          {...textProps}
          variant="heading"
          size={expressions.length > 0 ? fontSizes.min : fontSizes.max}
          color={colors.heroText}
        >
          {sentence}
        </AppText>
      )}
    </HeroPanel>
  );
}

/**
 * Shows the first `revealedCount` of `lines` followed by `conclusion`, and scrolls to the latest.
 * `diagram` is optional. A tap anywhere calls `onPress`; screen readers use the Next button.
 */
export function StepBoard({ lines, conclusion, diagram, revealedCount, onPress }) {
  const { isWide, isLandscape, fontScale } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [{ width }, handleLayout] = useElementSize({ width: 340 });
  const fontSizes = isWide ? WIDE_FONT_SIZES : COMPACT_FONT_SIZES;
  const equalities = lines.flatMap(({ equality }) => equality ?? []);
  const size = fitTextSize(equalities, (width - LINE_INSET) / fontScale, fontSizes);
  // A phone's board would shrink the Venn diagram's labels below a legible size.
  const hasDiagram = diagram !== undefined && (isWide || diagram.kind === "tree");
  const scrollToLatest = () => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });

  return (
    <Card style={[styles.board, isLandscape && styles.landscapeBoard]}>
      {hasDiagram && (
        <StepDiagram diagram={diagram} revealedCount={revealedCount} onPress={onPress} />
      )}
      <View style={styles.linePane} onLayout={handleLayout}>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.scrollContent}
          onContentSizeChange={scrollToLatest}
          onLayout={scrollToLatest}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            testID="step-board"
            onPress={onPress}
            style={styles.lines}
          >
            {revealedCount === 0 && <Instruction fontSizes={fontSizes} />}
            {lines.slice(0, revealedCount).map((line, index) => (
              <BoardLine
                key={index}
                line={line}
                isLatest={index === revealedCount - 1}
                size={size}
                noteSize={fontSizes.min}
              />
            ))}
            {revealedCount > lines.length && (
              <Conclusion {...conclusion} fontSizes={fontSizes} width={width - CONCLUSION_INSET} />
            )}
          </Pressable>
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The background shows only in the gap, as a rule between the diagram and the lines.
  board: { flex: 1, padding: 0, gap: 2, backgroundColor: colors.border, overflow: "hidden" },
  landscapeBoard: { flexDirection: "row" },
  linePane: { flex: 4, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  lines: { flexGrow: 1, padding: spacing.md },
  line: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.cell },
  instruction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  latestLine: { backgroundColor: palettes.blue.tint },
  conclusion: { alignItems: "center", marginTop: spacing.sm },
});
