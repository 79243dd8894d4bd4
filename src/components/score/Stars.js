import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { colors, palettes, spacing } from "../../helpers/theme";
import { Icon } from "../Icon";

const SIZE_RATIOS = [0.8, 1, 0.8];
const POP_INTERVAL_MS = 180;

/** Three stars on a HeroPanel, of which the first `starCount` are lit. */
export function Stars({ starCount, size }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t("score.stars", { count: starCount })}
      style={styles.row}
    >
      {SIZE_RATIOS.map((sizeRatio, index) => (
        <Animated.View key={index} entering={ZoomIn.delay((index + 1) * POP_INTERVAL_MS)}>
          <Icon
            name="star"
            size={size * sizeRatio}
            color={index < starCount ? palettes.yellow.fill : colors.heroOutline}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
});
