import type { TFunction } from "i18next"

import { createDateFormatter } from "@/lib/dates/dateFormatter"
import type { IsoDate } from "@/lib/dates/isoDate"
import { formatRelativeDate } from "@/lib/dates/relativeDate"
import { createMoneyFormatter } from "@/lib/money/moneyFormatter"

import type { AppLocale } from "./appLocale"
import type { Formatter } from "./formatterContext"
import { createNumberFormatter } from "./numberFormatter"
import { formatByteCount } from "./units"

export function createFormatter(appLocale: AppLocale, today: IsoDate, t: TFunction): Formatter {
  const { locale, deviceLocale } = appLocale
  const dateFormatter = createDateFormatter(locale, deviceLocale.uses24HourClock)
  const dateContext = { ...dateFormatter, today, t }
  return {
    ...appLocale,
    ...dateFormatter,
    ...createMoneyFormatter(locale, deviceLocale),
    ...createNumberFormatter(locale, deviceLocale),
    formatByteCount: byteCount => formatByteCount(byteCount, t),
    formatRelativeDate: date => formatRelativeDate(date, dateContext),
  }
}
