import { Asset } from "expo-asset";
import { Platform } from "react-native";

/**
 * Prepares the browser preview, and returns `{ scenarioName, language }`: from the query string in a
 * browser, and from EXPO_PUBLIC_SCENARIO on a device.
 */
export function setUpPreview() {
  if (Platform.OS !== "web") return { scenarioName: process.env.EXPO_PUBLIC_SCENARIO };

  // Without this, the Lottie player downloads its WebAssembly module from a CDN.
  const wasmAsset = Asset.fromModule(
    require("../node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm"),
  );
  require("@lottiefiles/dotlottie-react").setWasmUrl(wasmAsset.uri);

  const parameters = new URLSearchParams(window.location.search);
  return { scenarioName: parameters.get("scenario"), language: parameters.get("language") };
}
