import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import type { AndroidConfig, InfoPlist } from "expo/config-plugins";

import { dependencies } from "./package.json";

interface Introspection {
  autolinkedModules: string[];
  modResults: {
    ios: { infoPlist: InfoPlist; entitlements: object };
    android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  };
}

const LIBRARY_PERMISSION_PATTERN = /(?<=<uses-permission\s[^>]*android:name=")[^"]+/g;

/** Runs every config plugin as `expo prebuild` does, without writing the native projects. */
function introspectConfig(): Introspection {
  const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, args, { cwd: __dirname, encoding: "utf8" });
  return (JSON.parse(output) as { _internal: Introspection })._internal;
}

/** Gradle merges a library's manifest into the app's. Introspection does not. */
function readLibraryPermissions(packageName: string): string[] {
  const directory = path.join(__dirname, "../../node_modules", packageName);
  const manifestPath = path.join(directory, "android/src/main/AndroidManifest.xml");
  if (!existsSync(manifestPath)) return [];
  return readFileSync(manifestPath, "utf8").match(LIBRARY_PERMISSION_PATTERN) ?? [];
}

const { autolinkedModules, modResults } = introspectConfig();
const { infoPlist, entitlements } = modResults.ios;
const { manifest } = modResults.android.manifest;

function listAndroidPermissions(): string[] {
  const libraries = [...autolinkedModules, ...Object.keys(dependencies)];
  const permissions = new Set(libraries.flatMap(readLibraryPermissions));
  for (const { $: attributes } of manifest["uses-permission"] ?? []) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  return [...permissions].map((name) => name.replace("android.permission.", "")).sort();
}

describe("iOS", () => {
  const purposeTexts = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  it("has a purpose text for exactly the permissions in use", () => {
    expect(purposeTexts.map(([key]) => key).sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  it.each(purposeTexts)("replaces the library's default text of %s", (_, text) => {
    expect(text).toMatch(/^Toposcope /);
  });

  it("has only the background modes that track recording needs", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location", "fetch", "processing"]);
  });

  it("supports Live Activities", () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  it("has only the App Group entitlement of the Live Activity", () => {
    expect(entitlements).toEqual({
      "com.apple.security.application-groups": ["group.app.toposcope"],
    });
  });

  it("allows no cleartext traffic", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  });
});

describe("Android", () => {
  it("has exactly the permissions in use", () => {
    expect(listAndroidPermissions()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("allows no cleartext traffic", () => {
    expect(manifest.application?.[0]?.$).not.toHaveProperty("android:usesCleartextTraffic");
  });
});

describe("the development client", () => {
  it("is not linked", () => {
    expect(autolinkedModules.filter((name) => name.startsWith("expo-dev-"))).toEqual([]);
  });

  it("leaves no URL scheme or Bonjour service", () => {
    expect(JSON.stringify(modResults)).not.toMatch(/exp\+toposcope|_expo\._tcp/);
  });
});
