import { execFileSync } from "node:child_process";

function readNativeConfig() {
  const expoCliPath = require.resolve("expo/bin/cli");
  const output = execFileSync(
    process.execPath,
    [expoCliPath, "config", "--type", "introspect", "--json"],
    {
      env: { ...process.env, EXPO_OFFLINE: "1" },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

const { manifest, infoPlist } = readNativeConfig();

test("Android requests only permissions that never prompt", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  expect(permissions.sort()).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
});

test("Android backup is disabled", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS declares no permission prompt", () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});
