import type { TFunction } from "i18next"

import { createDateFormatter, type DateStyle } from "@/lib/dates/dateFormatter"
import { getEventMinuteOfDay, type EventTime } from "@/lib/dates/eventTime"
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

  function formatDateAndTime(eventTime: EventTime, dateStyle?: DateStyle): string {
    const date = dateStyle
      ? dateFormatter.formatDate(eventTime.eventDate, dateStyle)
      : formatRelativeDate(eventTime.eventDate, dateContext)
    const time = dateFormatter.formatTime(getEventMinuteOfDay(eventTime))
    return t("common.dateAndTime", { date, time })
  }

  return {
    ...appLocale,
    ...dateFormatter,
    ...createMoneyFormatter(locale, deviceLocale),
    ...createNumberFormatter(locale, deviceLocale),
    formatByteCount: byteCount => formatByteCount(byteCount, t),
    formatDateAndTime,
    formatRelativeDate: date => formatRelativeDate(date, dateContext),
  }
}
