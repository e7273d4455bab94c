import { expect, it } from "vitest"

import { LANGUAGES } from "@/lib/i18n/languages"

import { CURRENCIES } from "./currencies"
import { formatCurrencyLabel, getCurrencyName } from "./currencyNames"

it.each([
  ["en", "JPY · Japanese yen"],
  ["fr", "JPY · Yen japonais"],
  ["ja", "JPY · 日本円"],
] as const)("labels a currency in %s", (language, expected) => {
  expect(formatCurrencyLabel("JPY", language)).toBe(expected)
})

it.each(LANGUAGES)("has a name for every currency in %s", language => {
  expect(CURRENCIES.filter(({ code }) => getCurrencyName(code, language) === code)).toEqual([])
})
