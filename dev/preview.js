import { Asset } from "expo-asset";
import { Platform } from "react-native";

const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press that becomes a drag; a browser still sends a click when the drag ends. */
function cancelClicksAfterDrags() {
  let downEvent = null;
  document.addEventListener("pointerdown", (event) => (downEvent = event), { capture: true });

  function handleClick(event) {
    // `detail` is 0 for a click that comes from the keyboard.
    if (event.detail === 0 || downEvent === null) return;
    const distance = Math.hypot(
      event.clientX - downEvent.clientX,
      event.clientY - downEvent.clientY,
    );
    if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }
  document.addEventListener("click", handleClick, { capture: true });
}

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
  cancelClicksAfterDrags();

  const parameters = new URLSearchParams(window.location.search);
  return { scenarioName: parameters.get("scenario"), language: parameters.get("language") };
}
