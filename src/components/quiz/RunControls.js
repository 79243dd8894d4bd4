import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../Button";
import { ConfirmDialog } from "../ConfirmDialog";
import { GuardedButton } from "../GuardedButton";

/** Previous, Finish now and Next. On the last question, Next becomes the way to the answer key. */
export function RunControls({ session, onShowQuestion, onFinish }) {
  const { t } = useTranslation("quiz");
  const { isWide, isShort } = useLayout();
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const { questionIds, currentQuestionIndex, shownQuestionCount } = session;
  const isLastQuestion = currentQuestionIndex === questionIds.length - 1;
  const isSingleRow = isWide || isShort;
  const forwardStyle = isSingleRow ? styles.trailingButton : styles.flexibleButton;

  const finishButton = (
    <Button
      label={t("finish.action")}
      icon="flag-outline"
      disabled={isLastQuestion}
      style={styles.finishButton}
      onPress={() => setIsConfirmingFinish(true)}
    />
  );

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Button
          label={t("run.previous")}
          icon={isSingleRow ? undefined : "arrow-back"}
          isIconOnly={!isSingleRow}
          disabled={currentQuestionIndex === 0}
          onPress={() => onShowQuestion(currentQuestionIndex - 1)}
        />
        {isSingleRow && finishButton}
        {isLastQuestion ? (
          <GuardedButton
            label={t("run.showAnswerKey")}
            icon="key"
            tone="yellow"
            style={forwardStyle}
            onPress={onFinish}
          />
        ) : (
          <Button
            label={t("run.next")}
            icon="arrow-forward"
            tone="green"
            style={forwardStyle}
            onPress={() => onShowQuestion(currentQuestionIndex + 1)}
          />
        )}
      </View>
      {!isSingleRow && finishButton}
      {isConfirmingFinish && (
        <ConfirmDialog
          title={t("finish.title")}
          message={t("finish.message", { count: shownQuestionCount })}
          cancelLabel={t("common:actions.continue")}
          confirmLabel={t("finish.confirm")}
          tone="green"
          onConfirm={onFinish}
          onCancel={() => setIsConfirmingFinish(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md },
  finishButton: { flexShrink: 1 },
  trailingButton: { minWidth: 260, marginLeft: "auto" },
  flexibleButton: { flex: 1 },
});
