import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getParity } from "../../domain/collatz/sequence";
import { spacing } from "../../helpers/theme";
import { useFormat } from "../../hooks/useFormat";
import { Icon } from "../Icon";
import { NumberTile } from "../NumberTile";
import { PARITY_TONES } from "./parityTones";

/** Consecutive `terms` joined by arrows and coloured by parity. `null` is a term to find. */
export function TermChain({ terms, size, arrowColor }) {
  const { t } = useTranslation("collatz");
  const { formatInteger } = useFormat();
  const label = terms.map((term) => term ?? t("terms.unknown")).join(t("terms.separator"));

  return (
    <View accessible aria-label={label} style={styles.chain}>
      {terms.map((term, index) => (
        <View key={index} style={styles.link}>
          {index > 0 && <Icon name="arrow-forward" size={size * 0.4} color={arrowColor} />}
          <NumberTile
            label={term === null ? "?" : formatInteger(term)}
            tone={term === null ? "neutral" : PARITY_TONES[getParity(term)]}
            size={size}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  link: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
