import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { ServicesContext } from "./context/ServicesContext";

// AppProviders hides the splash screen once fonts and stored data are loaded.
SplashScreen.preventAutoHideAsync();

const routeContext = require.context("./app");

/** Mounts the router with `services`: `{ storage, pickResultsFile, playSound }`. */
export function Root({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
