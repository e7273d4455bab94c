import { getLocales } from "expo-localization"
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition"
import { Platform } from "react-native"

/** Before Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33

type SpeechLocale =
  | { availability: "available" | "modelMissing"; localeTag: string }
  | { availability: "unsupportedDevice" | "unsupportedLanguage" }

/** Returns the tag among `localeTags` that fits the device's locale best. */
function findLocaleTag(localeTags: string[]): string | undefined {
  const [{ languageCode, regionCode }] = getLocales()
  // Android names Mandarin "cmn", as in "cmn-Hans-CN".
  const languageTags = localeTags.filter(
    tag => tag.replace(/^cmn-/, "zh-").split("-")[0] === languageCode,
  )
  const exactTag = languageTags.find(tag => tag.split("-").at(-1) === regionCode)
  // iOS confirms on-device support for the device's locale only, and may send others to a server.
  return Platform.OS === "ios" ? exactTag : (exactTag ?? languageTags[0])
}

/** Finds the locale in which this device recognizes speech without the network. */
export async function resolveSpeechLocale(): Promise<SpeechLocale> {
  const isOutdated = Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL
  if (isOutdated || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
    return { availability: "unsupportedDevice" }
  }
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({})
  const installedTag = findLocaleTag(installedLocales)
  if (installedTag) return { availability: "available", localeTag: installedTag }
  const supportedTag = findLocaleTag(locales)
  if (supportedTag) return { availability: "modelMissing", localeTag: supportedTag }
  return { availability: "unsupportedLanguage" }
}
