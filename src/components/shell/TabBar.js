import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, colors, palettes, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

/** The tabs in display order, by route name. */
export const TABS = {
  "(activities)": { labelKey: "tabs.activities", icon: "school", tone: "green" },
  toolbox: { labelKey: "tabs.toolbox", icon: "calculator", tone: "blue" },
  games: { labelKey: "tabs.games", icon: "game-controller", tone: "purple" },
  settings: { labelKey: "tabs.settings", icon: "settings", tone: "yellow" },
};

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { labelKey, icon, tone } = TABS[routeName];
  const palette = palettes[tone];
  const color = isSelected ? palette.text : colors.textSecondary;

  return (
    <Pressable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tab,
        isShort && styles.shortTab,
        pressed && styles.pressedTab,
      ]}
    >
      <View
        style={[
          styles.indicator,
          isSelected && { backgroundColor: palette.tint, borderColor: palette.border },
        ]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
      </View>
      <AppText size={13} weight="bold" color={color}>
        {t(labelKey)}
      </AppText>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { isShort } = useLayout();

  function handlePress(route) {
    // On the selected tab, this event makes its stack return to the root screen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route !== state.routes[state.index]) navigation.navigate(route.name, route.params);
  }

  const paddingStyle = {
    paddingTop: isShort ? 0 : 6,
    paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs),
  };

  return (
    <View role="tablist" style={[styles.bar, paddingStyle]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          onPress={() => handlePress(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 150,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  shortTab: { flexDirection: "row", gap: spacing.xs },
  pressedTab: { opacity: 0.6 },
  indicator: {
    width: 54,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: colors.transparent,
  },
});
