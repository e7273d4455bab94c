import type { ExpoConfig } from "expo/config"

import { COLORS_BY_SCHEME } from "./lib/theme/colors.ts"

const APPLICATION_ID = "app.sheaf.memos"
const FONT_DIRECTORY = "./node_modules/@expo-google-fonts/inter"
const FONT_DEFINITIONS = [
  { weight: 400, path: `${FONT_DIRECTORY}/400Regular/Inter_400Regular.ttf` },
  { weight: 600, path: `${FONT_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf` },
  { weight: 700, path: `${FONT_DIRECTORY}/700Bold/Inter_700Bold.ttf` },
]

const { light, dark } = COLORS_BY_SCHEME

const config: ExpoConfig = {
  name: "Sheaf",
  slug: "sheaf",
  scheme: "sheaf",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: light.brand,
    },
    // Added by the project template or by libraries, and never used.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-font",
      {
        ios: { fonts: FONT_DEFINITIONS.map(definition => definition.path) },
        android: { fonts: [{ fontFamily: "Inter", fontDefinitions: FONT_DEFINITIONS }] },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    "expo-localization",
    "expo-sqlite",
    "@react-native-community/datetimepicker",
  ],
  experiments: { reactCompiler: true },
}

export default config
