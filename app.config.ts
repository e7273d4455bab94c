import type { ExpoConfig } from "expo/config"

import { COLORS_BY_SCHEME } from "./lib/theme/colors.ts"

const APPLICATION_ID = "app.sheaf.memos"
const FONT_DIRECTORY = "./node_modules/@expo-google-fonts/inter"
const FONT_DEFINITIONS = [
  { weight: 400, path: `${FONT_DIRECTORY}/400Regular/Inter_400Regular.ttf` },
  { weight: 600, path: `${FONT_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf` },
  { weight: 700, path: `${FONT_DIRECTORY}/700Bold/Inter_700Bold.ttf` },
]

const MICROPHONE_PURPOSE =
  "Sheaf uses the microphone to record audio and video for a memo, and to take dictation."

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        "Sheaf saves a photo or video to your library when you choose that in the share sheet.",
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
        cameraPermission: "Sheaf uses the camera to add photos, videos and receipts to a memo.",
        photosPermission: "Sheaf adds the photos and videos that you pick to a memo.",
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    ["expo-audio", { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE_PURPOSE,
        speechRecognitionPermission: "Sheaf turns your speech into text on this phone.",
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Sheaf uses your location when you ask it to add your current place to a memo or show it on the map.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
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
    ["expo-local-authentication", { faceIDPermission: "Sheaf uses Face ID to unlock your memos." }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    "expo-localization",
    "expo-sqlite",
    "@react-native-community/datetimepicker",
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  experiments: { reactCompiler: true },
}

export default config
