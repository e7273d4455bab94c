import "intl-pluralrules"

import { createInstance, type i18n as I18n } from "i18next"

import { en, type Catalog } from "./locales/en"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalog }
  }
}

export function createI18n(): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: "en",
    fallbackLng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as "&amp;".
    interpolation: { escapeValue: false },
  })
  return i18n
}
