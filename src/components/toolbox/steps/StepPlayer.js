import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../helpers/theme";
import { useLayout } from "../../../hooks/useLayout";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { ProgressBar } from "../../ProgressBar";
import { StepBoard } from "./StepBoard";

/** Reveals `lines` one at a time, then `conclusion`. */
export function StepPlayer({ lines, conclusion, diagram }) {
  const { t } = useTranslation("steps");
  const { isWide, isShort } = useLayout();
  const [revealedCount, setRevealedCount] = useState(0);
  const totalCount = lines.length + 1;
  const hasProgress = isWide || isShort;

  const revealNext = () => setRevealedCount((count) => Math.min(count + 1, totalCount));
  const hideLatest = () => setRevealedCount((count) => Math.max(count - 1, 0));
  const isResultNext = revealedCount >= lines.length;

  return (
    <>
      <StepBoard
        lines={lines}
        conclusion={conclusion}
        diagram={diagram}
        revealedCount={revealedCount}
        onPress={revealNext}
      />
      <View style={styles.footer}>
        <Button
          isIconOnly
          icon="refresh"
          label={t("common:actions.restart")}
          disabled={revealedCount === 0}
          onPress={() => setRevealedCount(0)}
        />
        <Button
          isIconOnly
          icon="arrow-back"
          label={t("projector.previous")}
          disabled={revealedCount === 0}
          onPress={hideLatest}
        />
        {hasProgress && (
          <View style={styles.progress}>
            <AppText variant="label">
              {t("projector.progress", { revealedCount, totalCount })}
            </AppText>
            <ProgressBar ratio={revealedCount / totalCount} tone="blue" />
          </View>
        )}
        <Button
          label={t(isResultNext ? "projector.showResult" : "projector.next")}
          icon={isResultNext ? "eye" : "arrow-forward"}
          tone={isResultNext ? "green" : "blue"}
          disabled={revealedCount === totalCount}
          onPress={revealNext}
          style={hasProgress ? styles.fixedAction : styles.growingAction}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
  fixedAction: { minWidth: 260 },
  growingAction: { flex: 1 },
});
