const { version } = require("./package.json");

const BACKGROUND_COLOR = "#FFF8E7";
const ICON_BACKGROUND_COLOR = "#17463A";
const APPLICATION_ID = "org.crible.app";

module.exports = {
  name: "Crible",
  slug: "crible",
  scheme: "crible",
  version,
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleDevelopmentRegion: "fr", CFBundleLocalizations: ["fr", "en"] },
  },
  android: {
    package: APPLICATION_ID,
    // Storage contains pupils' names, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  experiments: { reactCompiler: true },
};
