import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listDivisionSteps } from "../../../domain/arithmetic/factorization";
import { colors, getPrimeTone, spacing } from "../../../helpers/theme";
import { useFormat } from "../../../hooks/useFormat";
import { AppText } from "../../AppText";
import { NumberTile } from "../../NumberTile";
import { RowCard } from "../CardRow";

const ROW_HEIGHT = 44;
const MAX_SMALL_INTEGER = 999_999;

/** The quotients at left and the primes at right, as written in French schools. */
export function RepeatedDivisionCard({ n }) {
  const { t } = useTranslation("toolbox");
  const { formatInteger } = useFormat();
  const divisionSteps = listDivisionSteps(n);
  const isSmall = n <= MAX_SMALL_INTEGER;
  const textProps = { variant: "number", size: isSmall ? 24 : 18, align: "right" };

  return (
    <RowCard
      title={t("factorization.division")}
      preferredWidth={isSmall ? 240 : 320}
      entryIndex={0}
    >
      <View
        accessible
        role="img"
        aria-label={divisionSteps.map((step) => t("factorization.divisionLabel", step)).join(" ")}
        style={styles.columns}
      >
        <View testID="quotients" style={styles.quotients}>
          {[n, ...divisionSteps.map(({ quotient }) => quotient)].map((quotient) => (
            <View key={quotient} style={styles.row}>
              <AppText {...textProps}>{formatInteger(quotient)}</AppText>
            </View>
          ))}
        </View>
        <View testID="primes" style={styles.primes}>
          {divisionSteps.map(({ dividend, prime }) => (
            <View key={dividend} style={styles.row}>
              <NumberTile
                label={formatInteger(prime)}
                tone={getPrimeTone(prime)}
                isFilled
                size={isSmall ? 40 : 36}
              />
            </View>
          ))}
        </View>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", justifyContent: "center", marginVertical: "auto" },
  quotients: { paddingRight: spacing.md },
  primes: {
    alignItems: "flex-start",
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colors.textPrimary,
  },
  row: { height: ROW_HEIGHT, justifyContent: "center" },
});
