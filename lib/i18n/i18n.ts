import "intl-pluralrules"

import { createInstance, type i18n as I18n } from "i18next"

import type { AppLocale } from "./appLocale"
import { CATALOGS } from "./catalogs"
import { FALLBACK_LANGUAGE, LANGUAGES } from "./languages"
import type { Catalog } from "./locales/en"
import { createNumberFormatter } from "./numberFormatter"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalog }
  }
}

export function createI18n(): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    load: "languageOnly",
    resources: Object.fromEntries(
      LANGUAGES.map(language => [language, { translation: CATALOGS[language] }]),
    ),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as "&amp;".
    interpolation: { escapeValue: false },
  })
  return i18n
}

/** Takes effect synchronously, because every catalog is bundled. */
export function applyAppLocale(i18n: I18n, { locale, deviceLocale }: AppLocale): void {
  const { formatNumber } = createNumberFormatter(locale, deviceLocale)
  i18n.services.formatter?.add("number", (value: number) => formatNumber(value))
  // `changeLanguage` renders every translated component again, even for the same value.
  if (i18n.language !== locale) void i18n.changeLanguage(locale)
}
