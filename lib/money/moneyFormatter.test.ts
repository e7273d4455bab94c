import { expect, it } from "vitest"

import { GERMANY_LOCALE, US_LOCALE } from "@/test/fakes/coreServices"

import { createMoneyFormatter } from "./moneyFormatter"

it.each([
  ["+$1,973.00", "en-US", US_LOCALE, 197300, "USD"],
  ["−¥2,140", "en-US", US_LOCALE, -2140, "JPY"],
  ["$0.00", "en-US", US_LOCALE, 0, "USD"],
  ["−3.456,70\u00a0€", "de-DE", GERMANY_LOCALE, -345670, "EUR"],
  ["−$3.456,70", "en-US", GERMANY_LOCALE, -345670, "USD"],
])("formats %s in %s", (expected, locale, separators, amountMinor, currency) => {
  expect(
    createMoneyFormatter(locale, separators).formatSignedMoney({ amountMinor, currency }),
  ).toBe(expected)
})
