import { StyleSheet, View } from "react-native";

import { palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

/** A player's name, filled with `tone` and followed by `prompt` while `isActive`. */
export function PlayerBanner({ name, icon, tone, isActive, prompt }) {
  const { isWide } = useLayout();
  const { fill, shade, onFill } = palettes[isActive ? tone : "neutral"];

  return (
    <View
      accessible
      aria-selected={isActive}
      testID={isActive ? "active-player" : undefined}
      style={[
        styles.banner,
        isWide ? styles.wideBanner : styles.compactBanner,
        { backgroundColor: fill, borderColor: isActive ? shade : palettes.neutral.border },
      ]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={isWide ? 26 : 18} color={onFill} />
      <AppText variant="heading" size={isWide ? 21 : 16} color={onFill}>
        {name}
      </AppText>
      {isActive && prompt && (
        <AppText weight="bold" color={onFill} align="right" style={styles.prompt}>
          {prompt}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.button,
    borderWidth: 2,
    borderBottomWidth: 5,
  },
  wideBanner: { minHeight: 60, gap: spacing.md, paddingHorizontal: 20 },
  compactBanner: { minHeight: 46, justifyContent: "center", gap: 6 },
  prompt: { flex: 1 },
});
