import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { useLayout } from "../../hooks/useLayout";
import { GuardedButton } from "../GuardedButton";
import { SplitLayout } from "../SplitLayout";

/**
 * The body of an end screen: `summary` and `details` above a fixed footer.
 * The exit button goes back unless `onExit` is given.
 */
export function EndLayout({ summary, details, tone, exitLabel, onExit, onPlayAgain }) {
  const { t } = useTranslation();
  const { isWide, isLandscape } = useLayout();
  const goBack = useGoBack();
  const isRow = isWide || isLandscape;
  const buttonStyle = isRow && styles.rowButton;

  return (
    <>
      <SplitLayout isSplit={isLandscape} start={summary} end={details} />
      <View style={isRow ? styles.footerRow : styles.footerColumn}>
        <GuardedButton
          label={t("actions.playAgain")}
          icon="refresh"
          tone={tone}
          style={buttonStyle}
          onPress={onPlayAgain}
        />
        <GuardedButton label={exitLabel} style={buttonStyle} onPress={onExit ?? goBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footerRow: { flexDirection: "row-reverse", gap: 20 },
  footerColumn: { gap: spacing.sm },
  rowButton: { flex: 1 },
});
