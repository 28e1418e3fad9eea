import type { ExpoConfig } from "expo/config";
import { createRunOncePlugin, withEntitlementsPlist } from "expo/config-plugins";

const PURPOSE_TEXTS = {
  backgroundLocation:
    "Toposcope records your track while the screen is off, and only during a recording that you started.",
  camera:
    "Toposcope uses the camera to label the summits you point at. Nothing it sees leaves your phone.",
  location: "Toposcope uses your location to show you on the map and name the peaks around you.",
  motion: "Toposcope uses motion sensors to know which way you are pointing your phone.",
};

/** Permissions that the Expo template and libraries declare, and that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

interface AppVariant {
  name: string;
  applicationId: string;
  /** The path of packages/app/assets from the Expo project's root. */
  assetDirectory: string;
  /** Allows HTTP to the local network on iOS. Android allows it in debug builds only. */
  allowsLocalCleartext: boolean;
}

/** expo-notifications and expo-widgets always add this entitlement. Every notification is local. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
}

/**
 * Expo applies the plugin of expo-dev-client whenever it resolves, and npm hoists it from dev/.
 * This empty plugin of the same name runs instead.
 */
const skipDevClientPlugin = createRunOncePlugin<void>((config) => config, "expo-dev-client");

export function createAppConfig(variant: AppVariant): ExpoConfig {
  const { name, applicationId, assetDirectory, allowsLocalCleartext } = variant;

  return removePushEntitlement({
    name,
    slug: "toposcope",
    scheme: "toposcope",
    version: "0.2.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsLocalNetworking: allowsLocalCleartext },
        // The config plugin of react-native-background-geolocation sets nothing on iOS.
        TSLocationManagerLicense: process.env.BACKGROUND_GEOLOCATION_IOS_LICENSE,
        UIBackgroundModes: ["location", "fetch", "processing"],
        BGTaskSchedulerPermittedIdentifiers: [
          "com.transistorsoft.fetch",
          "com.transistorsoft.customtask",
        ],
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: "#15803d",
      },
      // Without it, Android 12 and later deliver motion samples too slowly for the Finder.
      permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        "expo-camera",
        {
          cameraPermission: PURPOSE_TEXTS.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: PURPOSE_TEXTS.location,
          locationAlwaysAndWhenInUsePermission: PURPOSE_TEXTS.backgroundLocation,
          locationAlwaysPermission: false,
          isAndroidBackgroundLocationEnabled: true,
          motionUsagePermission: PURPOSE_TEXTS.motion,
        },
      ],
      ["expo-notifications", { icon: `${assetDirectory}/adaptive-icon.png`, color: "#15803d" }],
      ["expo-router", { sitemap: false }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-sensors", { motionPermission: PURPOSE_TEXTS.motion }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-light.png`,
          imageWidth: 160,
          backgroundColor: "#ffffff",
          dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: "#0b1220" },
        },
      ],
      [
        "expo-widgets",
        { bundleIdentifier: `${applicationId}.widgets`, groupIdentifier: `group.${applicationId}` },
      ],
      [
        "react-native-background-geolocation",
        { license: process.env.BACKGROUND_GEOLOCATION_ANDROID_LICENSE },
      ],
    ],
  });
}

export default skipDevClientPlugin(
  createAppConfig({
    name: "Toposcope",
    applicationId: "app.toposcope",
    assetDirectory: "./assets",
    allowsLocalCleartext: false,
  }),
);
