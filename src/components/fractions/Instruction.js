import { StyleSheet, View } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";

/** What to do now. The `hint` is left out on a phone unless `isHintEssential`. */
export function Instruction({ title, hint, isHintEssential = false }) {
  const { isWide } = useLayout();

  return (
    <View style={styles.texts}>
      <AppText variant="heading" role="heading" size={isWide ? 21 : 17}>
        {title}
      </AppText>
      {hint && (isWide || isHintEssential) && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
