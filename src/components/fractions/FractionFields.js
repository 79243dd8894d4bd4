import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { Keypad } from "../Keypad";
import { NumberField } from "../NumberField";

/** The stacked fields and the keypad of `entry`, the result of `useFractionEntry`. */
export function FractionFields({ entry: { fields, pressKey }, onSubmit }) {
  const { t } = useTranslation("fractions");
  const { isWide, isLandscape } = useLayout();
  const isRow = isWide && !isLandscape;
  const fieldProps = { errorMessage: t("termError"), onSubmit };

  return (
    <View style={[styles.container, isWide && styles.wideContainer, isRow && styles.row]}>
      <View style={[styles.fields, isRow && styles.rowItem]}>
        <NumberField {...fields.numerator} {...fieldProps} label={t("terms.numerator")} />
        <View style={styles.bar} />
        <NumberField {...fields.denominator} {...fieldProps} label={t("terms.denominator")} />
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
  fields: { justifyContent: "center", gap: spacing.xs },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.textPrimary },
});
