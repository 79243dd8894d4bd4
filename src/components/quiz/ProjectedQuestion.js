import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { useQuestionText } from "../../hooks/useQuestionText";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";
import { HighlightedText } from "../HighlightedText";
import { ScrollArea } from "../ScrollArea";
import { ProjectedChoice } from "./ProjectedChoice";

const MIN_PROJECTED_SIZE = 36;
const REFERENCE_WINDOW = { longSide: 1180, shortSide: 820 };

/** In a wide window, text is fitted to the window so that the whole question shows at once. */
function getMetrics({ width, height, isWide, isShort }, isAnswerShown) {
  if (!isWide) {
    return {
      promptSize: isShort ? 23 : 26,
      explanationSize: 17,
      choiceSize: isShort ? 18 : 21,
      badgeSize: isShort ? 36 : 48,
      choicePadding: isShort ? spacing.xs : spacing.md,
      gap: isShort ? 6 : spacing.sm,
      isFixedSize: false,
    };
  }
  const scale = Math.min(
    Math.max(width, height) / REFERENCE_WINDOW.longSide,
    Math.min(width, height) / REFERENCE_WINDOW.shortSide,
  );
  const scaleText = (size) => Math.max(MIN_PROJECTED_SIZE, Math.round(size * scale));
  return {
    promptSize: scaleText(isAnswerShown ? 44 : 52),
    explanationSize: scaleText(36),
    choiceSize: scaleText(40),
    badgeSize: Math.round(88 * scale),
    choicePadding: Math.round(16 * scale),
    gap: Math.round(16 * scale),
    isFixedSize: true,
  };
}

/**
 * A question and its four choices, filling the free height. `isAnswerShown` marks the correct choice
 * and adds the explanation. `renderChoiceAccessory(choiceIndex)` is shown at the end of each choice.
 */
export function ProjectedQuestion({ question, isAnswerShown = false, renderChoiceAccessory }) {
  const layout = useLayout();
  const scrollRef = useRef(null);
  const getQuestionText = useQuestionText();
  const { prompt, spokenPrompt, choices, explanation } = getQuestionText(question);
  const metrics = getMetrics(layout, isAnswerShown);
  const { gap, isFixedSize } = metrics;
  const hasTwoColumns = layout.isWide && layout.isLandscape;
  const choiceRows = hasTwoColumns
    ? [
        [0, 1],
        [2, 3],
      ]
    : [[0], [1], [2], [3]];
  useAnnouncement(isAnswerShown ? explanation : spokenPrompt);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [question]);

  function getChoiceStatus(choiceIndex) {
    if (!isAnswerShown) return "unrevealed";
    return choiceIndex === question.correctIndex ? "correct" : "incorrect";
  }

  return (
    <ScrollArea ref={scrollRef} contentStyle={[{ gap }, layout.isShort && styles.row]}>
      <HeroPanel style={[styles.panel, layout.isShort && styles.column]}>
        <HighlightedText
          text={prompt.replace(". ", ".\n")}
          role="heading"
          variant="result"
          size={metrics.promptSize}
          color={colors.heroText}
          align="center"
          isFixedSize={isFixedSize}
        />
        {isAnswerShown && (
          <AppText
            variant="heading"
            weight="bold"
            size={metrics.explanationSize}
            color={colors.heroTextSecondary}
            align="center"
            isFixedSize={isFixedSize}
          >
            {explanation}
          </AppText>
        )}
      </HeroPanel>
      <View style={[styles.choices, { gap }, layout.isShort && styles.column]}>
        {choiceRows.map((choiceIndexes) => (
          <View key={choiceIndexes[0]} style={[styles.row, { gap }]}>
            {choiceIndexes.map((choiceIndex) => (
              <View key={choiceIndex} style={styles.column}>
                <ProjectedChoice
                  choiceIndex={choiceIndex}
                  text={choices[choiceIndex]}
                  status={getChoiceStatus(choiceIndex)}
                  metrics={metrics}
                >
                  {renderChoiceAccessory?.(choiceIndex)}
                </ProjectedChoice>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 6, justifyContent: "center" },
  choices: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: "row" },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
