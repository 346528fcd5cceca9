import type { ExpoConfig } from "expo/config";

import { description, version } from "./package.json";

const PAPER = "#EAE6DB";

const config: ExpoConfig = {
  name: "Andén",
  slug: "anden",
  scheme: "anden",
  description,
  version,
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: "app.anden.course",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.anden.course",
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive_icon.png",
      monochromeImage: "./assets/images/adaptive_icon.png",
      backgroundColor: "#9A543E",
    },
    // Expo's template and the libraries' manifests ask for these; the app uses none of them.
    blockedPermissions: [
      "ACCESS_NETWORK_STATE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-asset",
    "expo-font",
    "expo-status-bar",
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: "./assets/images/splash_dark.png", backgroundColor: "#1C1917" },
      },
    ],
    "./dev/withDebugNetwork.js",
  ],
  experiments: { reactCompiler: true },
};

export default config;
