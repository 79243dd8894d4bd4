import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, palettes, spacing } from "../../helpers/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

const STEP_NAMES = ["factorize", "cancel", "answer"];
const STEP_INDEXES = { numerator: 0, denominator: 0, cancellation: 1, answer: 2, solved: 3 };

function getStepAppearance(index, currentIndex) {
  if (index < currentIndex) return { icon: "checkmark-circle", color: palettes.green.onHero };
  if (index === currentIndex) return { icon: "radio-button-on", color: palettes.yellow.onHero };
  return { icon: "ellipse-outline", color: colors.heroTextSecondary };
}

/** The three steps of the method, on a HeroPanel, with the step of `phase` highlighted. */
export function PhaseIndicator({ phase }) {
  const { t } = useTranslation("fractions");

  return (
    <View style={styles.row}>
      {STEP_NAMES.map((name, index) => {
        const { icon, color } = getStepAppearance(index, STEP_INDEXES[phase]);
        return (
          <View key={name} style={styles.step}>
            <Icon name={icon} size={20} color={color} />
            <AppText weight="extraBold" color={color}>
              {t(`steps.${name}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.xxl },
  step: { flexDirection: "row", alignItems: "center", gap: 6 },
});
