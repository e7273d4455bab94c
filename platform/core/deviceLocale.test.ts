import { expect, it, vi } from "vitest"

import { getDeviceLocale } from "./deviceLocale"

vi.mock("expo-localization", () => ({
  getLocales: () => [
    {
      languageCode: "en",
      regionCode: "DE",
      currencyCode: "EUR",
      decimalSeparator: ",",
      digitGroupingSeparator: ".",
    },
    { languageCode: "ja" },
  ],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}))

it("takes the number format from the region, whatever the language", () => {
  expect(getDeviceLocale()).toMatchObject({
    languageCodes: ["en", "ja"],
    currencyCode: "EUR",
    decimalSeparator: ",",
  })
})

it("converts the first weekday to a zero-based index", () => {
  expect(getDeviceLocale().weekStart).toBe(1)
})
