import { StyleSheet, View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";

/** What was wrong, above the `reason`. Without `color`, the texts have the colours of a Card. */
export function Explanation({ title, reason, color }) {
  const { isWide } = useLayout();

  return (
    <View accessible style={styles.explanation}>
      <AppText weight="extraBold" size={isWide ? 18 : 16} color={color}>
        {title}
      </AppText>
      <AppText variant="secondary" size={isWide ? 17 : 15} color={color}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ explanation: { flexShrink: 1, minWidth: "42%" } });
