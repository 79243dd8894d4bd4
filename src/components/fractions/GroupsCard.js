import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TERMS, computeFractionGcd, reduceFraction } from "../../domain/fractions/reducedFraction";
import { palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";

const TERM_TONES = { numerator: "yellow", denominator: "blue" };

/** Draws both terms of `fraction` as groups of its GCD. The group counts are the reduced terms. */
export function GroupsCard({ fraction }) {
  const { t } = useTranslation("fractions");
  const { isWide } = useLayout();
  const gcd = computeFractionGcd(fraction);
  const groupCounts = reduceFraction(fraction);
  const maxGroupCount = Math.max(groupCounts.numerator, groupCounts.denominator);

  function renderTerm(term) {
    const palette = palettes[TERM_TONES[term]];
    const groupStyle = { backgroundColor: palette.tint, borderColor: palette.border };
    const equality = `${fraction[term]} = ${groupCounts[term]} × ${gcd}`;

    return (
      <View
        key={term}
        accessible
        aria-label={equality}
        style={isWide ? styles.termRow : styles.termColumn}
      >
        <AppText variant="number" size={18} style={isWide && styles.equalityColumn}>
          {equality}
        </AppText>
        <View style={styles.groups}>
          {Array.from({ length: maxGroupCount }, (_, index) => (
            <View key={index} style={styles.slot}>
              {index < groupCounts[term] && (
                <View style={[styles.group, groupStyle]}>
                  <AppText variant="number" size={16} isFixedSize color={palette.text}>
                    {gcd}
                  </AppText>
                </View>
              )}
            </View>
          ))}
        </View>
      </View>
    );
  }

  return <Card title={t("groupsTitle", { gcd })}>{TERMS.map(renderTerm)}</Card>;
}

const styles = StyleSheet.create({
  termColumn: { gap: spacing.xs },
  termRow: { flexDirection: "row", alignItems: "center" },
  equalityColumn: { width: 160 },
  groups: { flexGrow: 1, flexDirection: "row", gap: 2 },
  slot: { flex: 1 },
  group: {
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
});
