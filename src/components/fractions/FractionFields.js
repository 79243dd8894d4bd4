import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Keypad } from "../Keypad";
import { NumberField } from "../NumberField";
import { StackedFraction } from "../StackedFraction";

/** The stacked fields and the keypad of `entry`, from `useFractionEntry`, that reduce `fraction`. */
export function FractionFields({ fraction, entry: { fields, pressKey }, onSubmit }) {
  const { t } = useTranslation("fractions");
  const { isWide, isLandscape } = useLayout();
  const isRow = isWide && !isLandscape;
  // On a phone, the system keyboard scrolls the question out of view.
  const isQuestionRepeated = useIsKeyboardVisible() && !isWide && !isLandscape;
  const fieldProps = { errorMessage: t("termError"), onSubmit };

  return (
    <View style={[styles.container, isWide && styles.wideContainer, isRow && styles.row]}>
      <View style={[styles.equation, isRow && styles.rowItem]}>
        {isQuestionRepeated && (
          <>
            <StackedFraction {...fraction} size={24} />
            <AppText variant="number" size={24}>
              =
            </AppText>
          </>
        )}
        <View style={styles.fields}>
          <NumberField {...fields.numerator} {...fieldProps} label={t("terms.numerator")} />
          <View style={styles.bar} />
          <NumberField {...fields.denominator} {...fieldProps} label={t("terms.denominator")} />
        </View>
      </View>
      <Keypad onKeyPress={pressKey} style={isRow && styles.rowItem} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  wideContainer: { flexGrow: 1 },
  row: { flexDirection: "row", gap: spacing.xl },
  rowItem: { flex: 1 },
  equation: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fields: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.textPrimary },
});
