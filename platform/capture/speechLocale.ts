import { getLocales } from "expo-localization"
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition"
import { Platform } from "react-native"

import { findOnDeviceLocale } from "@/modules/speech-locales"

/** Before Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33

type SpeechLocale =
  | { availability: "available" | "modelMissing"; localeTag: string }
  | { availability: "unsupportedDevice" | "unsupportedLanguage" }

/** Returns the `localeTags` of the device's language, starting with that of its region. */
function listMatchingTags(localeTags: string[]): string[] {
  const [{ languageCode, regionCode }] = getLocales()
  // Android names Mandarin "cmn", as in "cmn-Hans-CN".
  const languageTags = localeTags.filter(
    tag => tag.replace(/^cmn-/, "zh-").split("-")[0] === languageCode,
  )
  const regionTags = languageTags.filter(tag => tag.split("-").at(-1) === regionCode)
  return [...new Set([...regionTags, ...languageTags])]
}

/**
 * For a locale without on-device support, the library silently sends audio to Apple's servers.
 * Its own check covers only the default locale, which need not be the requested one.
 */
async function resolveIosLocale(): Promise<SpeechLocale> {
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({})
  const localeTag = await findOnDeviceLocale(listMatchingTags(locales))
  return localeTag
    ? { availability: "available", localeTag }
    : { availability: "unsupportedLanguage" }
}

async function resolveAndroidLocale(apiLevel: number): Promise<SpeechLocale> {
  if (
    apiLevel < MIN_ANDROID_API_LEVEL ||
    !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
  ) {
    return { availability: "unsupportedDevice" }
  }
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({})
  const [installedTag] = listMatchingTags(installedLocales)
  if (installedTag) return { availability: "available", localeTag: installedTag }
  const [supportedTag] = listMatchingTags(locales)
  if (supportedTag) return { availability: "modelMissing", localeTag: supportedTag }
  return { availability: "unsupportedLanguage" }
}

/** Finds the locale in which this device recognizes speech without the network. */
export function resolveSpeechLocale(): Promise<SpeechLocale> {
  return Platform.OS === "android" ? resolveAndroidLocale(Platform.Version) : resolveIosLocale()
}
