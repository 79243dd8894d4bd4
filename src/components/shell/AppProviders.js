import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { use, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { Provider, useSelector } from "react-redux";

import { ServicesContext } from "../../context/ServicesContext";
import { selectLanguage } from "../../context/settingsSlice";
import { loadStore } from "../../context/store";
import { fontAssets } from "../../helpers/fontAssets";
import { createI18n } from "../../helpers/i18n";
import { spacing } from "../../helpers/theme";
import { StorageMonitor } from "./StorageMonitor";
import { Toast } from "./Toast";

// The toast library always mounts a bottom container, whose safe-area padding intercepts touches.
const OFF_SCREEN_OFFSET = -1000;

function LanguageProvider({ children }) {
  const language = useSelector(selectLanguage);
  return <I18nextProvider i18n={createI18n(language)}>{children}</I18nextProvider>;
}

/** Loads fonts and stored data behind the splash screen, then provides them to `children`. */
export function AppProviders({ children }) {
  const { storage } = use(ServicesContext);
  const insets = useSafeAreaInsets();
  const [store, setStore] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadStore(storage).then(setStore);
  }, [storage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  // The toast container uses React Native's SafeAreaView, which applies no inset on Android.
  const toastOffset = spacing.sm + (Platform.OS === "android" ? insets.top : 0);

  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <LanguageProvider>
          <ToastProvider
            placement="top"
            duration={3000}
            offsetTop={toastOffset}
            offsetBottom={OFF_SCREEN_OFFSET}
            renderToast={({ message, type }) => <Toast message={message} type={type} />}
          >
            <StatusBar style="dark" />
            <StorageMonitor />
            {children}
          </ToastProvider>
        </LanguageProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
