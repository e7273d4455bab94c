export const LANGUAGES = ["de", "en", "es", "fr", "ja"] as const

export type Language = (typeof LANGUAGES)[number]

export const FALLBACK_LANGUAGE = "en"

/** Each name is in its own language, so that users find theirs whatever the app shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: "Deutsch",
  en: "English",
  es: "Español",
  fr: "Français",
  ja: "日本語",
}

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(language => language === code)
}
