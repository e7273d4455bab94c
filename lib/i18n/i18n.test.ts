import { expect, it } from "vitest"

import { GERMANY_LOCALE, US_LOCALE } from "@/test/fakes/coreServices"

import { resolveAppLocale } from "./appLocale"
import { applyAppLocale, createI18n } from "./i18n"

function createTranslator(language: string, deviceLocale = GERMANY_LOCALE) {
  const i18n = createI18n()
  applyAppLocale(i18n, resolveAppLocale(language, deviceLocale))
  return i18n.t
}

it.each([
  ["de", 1, "1 Memo"],
  ["de", 0, "0 Memos"],
  ["es", 0, "0 notas"],
  ["es", 1_000_000, "1.000.000 de notas"],
  ["fr", 0, "0 note"],
  ["fr", 2, "2 notes"],
  ["fr", 1_000_000, "1.000.000 de notes"],
  ["ja", 1, "1件のメモ"],
])("selects the plural form of %s for %d", (language, count, expected) => {
  expect(createTranslator(language)("memos.memoCount", { count })).toBe(expected)
})

it.each([
  ["en", GERMANY_LOCALE, "1.234,5 km"],
  ["de", US_LOCALE, "1,234.5 km"],
])("formats numbers in %s messages with the phone's separators", (language, locale, expected) => {
  const t = createTranslator(language, locale)

  expect(t("map.distances.kilometers", { value: 1234.5 })).toBe(expected)
})
