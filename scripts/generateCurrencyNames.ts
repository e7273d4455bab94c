// Writes the name of each currency in each language from Node's ICU data (Unicode CLDR), because
// Hermes has no Intl.DisplayNames.
import { writeFileSync } from "node:fs"

import { LANGUAGES, type Language } from "@/lib/i18n/languages"
import { CURRENCIES } from "@/lib/money/currencies"
import { capitalizeFirstLetter } from "@/lib/text/capitalization"

/** English display names are in title case, and the unit of an amount is in sentence case. */
function getEnglishName(currency: string): string {
  const parts = new Intl.NumberFormat("en", {
    style: "currency",
    currency,
    currencyDisplay: "name",
    maximumFractionDigits: 0,
  }).formatToParts(1)
  return parts.find(part => part.type === "currency")?.value ?? currency
}

function createNameTable(language: Language): Record<string, string> {
  const displayNames = new Intl.DisplayNames(language, { type: "currency", fallback: "none" })
  return Object.fromEntries(
    CURRENCIES.map(({ code }) => {
      const translatedName = language === "en" ? undefined : displayNames.of(code)
      return [code, capitalizeFirstLetter(translatedName ?? getEnglishName(code))]
    }),
  )
}

const tables = Object.fromEntries(LANGUAGES.map(language => [language, createNameTable(language)]))
writeFileSync("assets/currencyNames.json", `${JSON.stringify(tables, null, 2)}\n`)
