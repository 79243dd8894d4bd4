import { AppProviders } from "../components/shell/AppProviders";
import { StackNavigator } from "../components/shell/StackNavigator";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <AppProviders>
      <StackNavigator />
    </AppProviders>
  );
}
