import { View } from "react-native";

import { AppText } from "../AppText";

/** What was wrong, above the `reason`. Without `color`, the texts have the colours of a Card. */
export function Explanation({ title, reason, color }) {
  return (
    <View accessible>
      <AppText weight="extraBold" color={color}>
        {title}
      </AppText>
      <AppText variant="secondary" size={16} color={color}>
        {reason}
      </AppText>
    </View>
  );
}
