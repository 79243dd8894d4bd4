import { StyleSheet, View } from "react-native";

import { palettes, radii } from "../../../helpers/theme";
import { useLayout } from "../../../hooks/useLayout";
import { TOOL_ILLUSTRATIONS } from "./toolIllustrations";

const FRAME_SIZE = { width: 250, height: 184 };

function getScale({ isWide, width }) {
  if (!isWide) return 1;
  return width >= 820 ? 1.7 : 1.2;
}

/** The picture of a tool's empty state; a phone in landscape has no room for it. */
export function FramedIllustration({ toolId }) {
  const layout = useLayout();
  if (layout.isShort) return null;

  const { Illustration, tone } = TOOL_ILLUSTRATIONS[toolId];
  const scale = getScale(layout);
  const frameStyle = {
    width: FRAME_SIZE.width * scale,
    height: FRAME_SIZE.height * scale,
    backgroundColor: palettes[tone].tint,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      <View style={{ transform: [{ scale }] }}>
        <Illustration />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: radii.card },
});
