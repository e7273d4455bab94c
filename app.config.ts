import type { ExpoConfig } from "expo/config"

import { FALLBACK_LANGUAGE, LANGUAGES } from "./lib/i18n/languages.ts"
import { USAGE_DESCRIPTIONS } from "./lib/i18n/usageDescriptions.ts"
import { COLORS_BY_SCHEME } from "./lib/theme/colors.ts"

const APPLICATION_ID = "app.sheaf.memos"
const FONT_DIRECTORY = "./node_modules/@expo-google-fonts/inter"
const FONT_DEFINITIONS = [
  { weight: 400, path: `${FONT_DIRECTORY}/400Regular/Inter_400Regular.ttf` },
  { weight: 600, path: `${FONT_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf` },
  { weight: 700, path: `${FONT_DIRECTORY}/700Bold/Inter_700Bold.ttf` },
]

const PURPOSES = USAGE_DESCRIPTIONS[FALLBACK_LANGUAGE]
const MICROPHONE_PURPOSE = PURPOSES.NSMicrophoneUsageDescription

// Without a key, Android shows the offline map.
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY as string | undefined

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
  locales: Object.fromEntries(
    LANGUAGES.map(language => [language, { ios: USAGE_DESCRIPTIONS[language] }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: PURPOSES.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: light.brand,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Added by the project template or by libraries, and never used.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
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
    [
      "expo-image-picker",
      {
        cameraPermission: PURPOSES.NSCameraUsageDescription,
        photosPermission: PURPOSES.NSPhotoLibraryUsageDescription,
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    ["expo-audio", { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE_PURPOSE,
        speechRecognitionPermission: PURPOSES.NSSpeechRecognitionUsageDescription,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PURPOSES.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: light["brand-edge"],
        enableRemoteNotifications: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: PURPOSES.NSFaceIDUsageDescription }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    ["expo-localization", { supportedLocales: [...LANGUAGES] }],
    "expo-sqlite",
    "@react-native-community/datetimepicker",
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  experiments: { reactCompiler: true },
}

export default config
