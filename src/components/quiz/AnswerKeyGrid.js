import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CHOICE_LETTERS } from "../../domain/quiz/questionBank";
import { colors, spacing } from "../../helpers/theme";
import { useElementSize } from "../../hooks/useElementSize";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { HeroPanel } from "../HeroPanel";
import { ScrollArea } from "../ScrollArea";
import { ChoiceBadge } from "./ChoiceBadge";

const PANEL_PADDING = spacing.lg;
const MIN_BADGE_SIZE = 28;
const MAX_BADGE_SIZE = 150;
// Below 100, so that a rounding error in the layout never wraps the last column.
const ROW_WIDTH_PERCENT = 99.9;

/** Returns rows of five or of ten, whichever gives the larger badges in `width` × `height`. */
function fitGrid(cellCount, { width, height }) {
  const [narrowGrid, wideGrid] = [5, 10].map((columnCount) => {
    const cellWidth = (width - 2 * PANEL_PADDING) / columnCount;
    const cellHeight = (height - 2 * PANEL_PADDING) / Math.ceil(cellCount / columnCount);
    const fittedSize = Math.floor(Math.min(cellWidth * 0.8, cellHeight * 0.55, MAX_BADGE_SIZE));
    return { columnCount, badgeSize: Math.max(MIN_BADGE_SIZE, fittedSize) };
  });
  return wideGrid.badgeSize > narrowGrid.badgeSize ? wideGrid : narrowGrid;
}

/** The number and the correct letter of each of `questions`, fitted to the free height. */
export function AnswerKeyGrid({ questions }) {
  const { t } = useTranslation("quiz");
  const { width, height } = useLayout();
  const [size, handleLayout] = useElementSize({ width: width * 0.9, height: height * 0.7 });
  const { columnCount, badgeSize } = fitGrid(questions.length, size);

  return (
    <ScrollArea onLayout={handleLayout}>
      <HeroPanel style={styles.panel}>
        {questions.map(({ id, correctIndex }, index) => (
          <View
            key={id}
            accessible
            aria-label={t("answerKey.entry", {
              number: index + 1,
              letter: CHOICE_LETTERS[correctIndex],
            })}
            style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}
          >
            <AppText variant="number" size={badgeSize * 0.45} color={colors.heroText} isFixedSize>
              {index + 1}
            </AppText>
            <ChoiceBadge choiceIndex={correctIndex} size={badgeSize} />
          </View>
        ))}
      </HeroPanel>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "space-evenly",
    padding: PANEL_PADDING,
    gap: 0,
  },
  cell: { alignItems: "center" },
});
