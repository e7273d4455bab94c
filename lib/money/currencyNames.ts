import currencyNames from "@/assets/currencyNames.json"
import type { Language } from "@/lib/i18n/languages"

const NAMES_BY_LANGUAGE: Record<Language, Record<string, string>> = currencyNames

export function getCurrencyName(code: string, language: Language): string {
  return NAMES_BY_LANGUAGE[language][code] ?? code
}

export function formatCurrencyLabel(code: string, language: Language): string {
  return `${code} · ${getCurrencyName(code, language)}`
}
