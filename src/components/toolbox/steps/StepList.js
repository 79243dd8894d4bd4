import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { summarizeList } from "../../../domain/arithmetic/summarizeList";
import { colors, spacing } from "../../../helpers/theme";
import { ExpandButton } from "../ExpandButton";

const STEP_LIMITS = { maxCount: 14, headCount: 4, tailCount: 3 };

/** Rows separated by rules. The middle of a long list of `steps` is collapsed behind a button. */
export function StepList({ steps, renderStep }) {
  const { t } = useTranslation("toolbox");
  const [isExpanded, setIsExpanded] = useState(false);
  const { head, omitted, tail } = summarizeList(steps, STEP_LIMITS);

  const renderRow = (step, index) => (
    <View key={index} style={[styles.row, index > 0 && styles.ruledRow]}>
      {renderStep(step)}
    </View>
  );

  return (
    <View>
      {head.map(renderRow)}
      {omitted.length > 0 && (
        <ExpandButton
          label={t(isExpanded ? "hideLines" : "showLines", { lineCount: omitted.length })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
          style={styles.toggle}
        />
      )}
      {(isExpanded ? [...omitted, ...tail] : tail).map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  ruledRow: { borderTopWidth: 1, borderColor: colors.border },
  toggle: { marginVertical: spacing.xs },
});
