import { StyleSheet } from "react-native";

import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { HeroPanel } from "../HeroPanel";

/** The HeroPanel that holds the equation. It takes the free height of its column. */
export function ExercisePanel({ children }) {
  const { isWide } = useLayout();
  return <HeroPanel style={[styles.panel, !isWide && styles.compactPanel]}>{children}</HeroPanel>;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 4 },
  compactPanel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs },
});
