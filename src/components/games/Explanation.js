import { View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";

/** What was wrong, above the `reason`. Without `color`, the texts have the colours of a Card. */
export function Explanation({ title, reason, color }) {
  const { isWide } = useLayout();

  return (
    <View accessible>
      <AppText weight="extraBold" size={isWide ? 20 : 17} color={color}>
        {title}
      </AppText>
      <AppText variant="secondary" size={isWide ? 18 : 15} color={color}>
        {reason}
      </AppText>
    </View>
  );
}
