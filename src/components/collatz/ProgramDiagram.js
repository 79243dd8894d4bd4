import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computeNextTerm } from "../../domain/collatz/sequence";
import { palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { PARITY_TONES } from "./parityTones";
import { TermChain } from "./TermChain";

const EXAMPLE_TERMS = { even: 18, odd: 9 };

/** The two rules of the program with an example each, for questions that have no chart. */
export function ProgramDiagram() {
  const { t } = useTranslation("collatz");
  const { isWide } = useLayout();

  return (
    <Card title={t("program.title")} style={styles.card}>
      <View style={styles.branches}>
        {Object.entries(EXAMPLE_TERMS).map(([parity, term]) => {
          const { tint, text } = palettes[PARITY_TONES[parity]];
          return (
            <View key={parity} style={[styles.branch, { backgroundColor: tint }]}>
              <AppText weight="bold" size={isWide ? 19 : 15} color={text} align="center">
                {t(`program.${parity}.condition`)}
              </AppText>
              <AppText variant="title" size={isWide ? 34 : 18} color={text} align="center">
                {t(`program.${parity}.rule`)}
              </AppText>
              <TermChain
                terms={[term, computeNextTerm(term)]}
                size={isWide ? 56 : 36}
                arrowColor={text}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  branches: { flexGrow: 1, flexDirection: "row", gap: spacing.md },
  branch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
});
