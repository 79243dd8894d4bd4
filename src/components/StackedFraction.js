import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors } from "../helpers/theme";
import { AppText } from "./AppText";

/** `numerator` and `denominator` are formatted text. */
export function StackedFraction({ numerator, denominator, size = 36, color = colors.textPrimary }) {
  const { t } = useTranslation();
  const textProps = { variant: "result", size, color, align: "center" };

  return (
    <View accessible aria-label={t("fraction", { numerator, denominator })} style={styles.fraction}>
      <AppText {...textProps}>{numerator}</AppText>
      <View style={[styles.bar, { height: Math.max(2, size / 10), backgroundColor: color }]} />
      <AppText {...textProps}>{denominator}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ fraction: { flexShrink: 1 }, bar: { borderRadius: 2 } });
