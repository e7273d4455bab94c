import type { DeviceLocale } from "@/lib/services/coreServices"

import { FALLBACK_LANGUAGE, isLanguage, type Language } from "./languages"

export interface AppLocale {
  language: Language
  /** The language that applies without a setting. */
  systemLanguage: Language
  /** A BCP 47 tag of the app's language and the phone's region. */
  locale: string
  deviceLocale: DeviceLocale
}

/** A `languageSetting` that is null or unsupported follows the phone's languages. */
export function resolveAppLocale(
  languageSetting: string | null,
  deviceLocale: DeviceLocale,
): AppLocale {
  const systemLanguage = deviceLocale.languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE
  const language = isLanguage(languageSetting) ? languageSetting : systemLanguage
  const locale = [language, deviceLocale.regionCode].filter(Boolean).join("-")
  return { language, systemLanguage, locale, deviceLocale }
}
