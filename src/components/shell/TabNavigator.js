import { Tabs } from "expo-router/js-tabs";

import { renderWithErrorBoundary } from "./ScreenErrorBoundary";
import { TABS, TabBar } from "./TabBar";

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
