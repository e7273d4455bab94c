import { getCalendars, getLocales } from "expo-localization"

import type { DeviceLocale } from "@/lib/services/coreServices"

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales()
  const [locale] = locales
  const [calendar] = getCalendars()
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator ?? ".",
    groupingSeparator: locale.digitGroupingSeparator ?? ",",
    uses24HourClock: calendar.uses24hourClock ?? false,
    // The library counts weekdays from 1.
    weekStart: (calendar.firstWeekday ?? 1) - 1,
  }
}
